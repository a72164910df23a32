import {type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {REACTION_KINDS} from '../../entities/reaction';
import {type Submission} from '../../entities/submission';
import {MIN_TOUCH_SIZE} from '../../styles/metrics';
import {ReactionButton} from './ReactionButton';

interface Props {
    submission: Submission;
    /** A control at the end of the row. */
    children?: ReactNode;
}

export function ReactionBar({submission, children}: Props): ReactElement {
    return (
        <View style={styles.bar}>
            {REACTION_KINDS.map(kind => (
                <ReactionButton key={kind} submission={submission} kind={kind} />
            ))}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        gap: 6,
        minHeight: MIN_TOUCH_SIZE,
    },
});
