import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {SCREEN_MARGIN} from '../../styles/metrics';

interface Props {
    /** Null on Get ready. */
    stepIndex: number | null;
    stepCount: number;
}

export function StepProgressBar({stepIndex, stepCount}: Props): ReactElement {
    const styles = useStyles();
    const reachedCount = stepIndex === null ? 0 : stepIndex + 1;
    return (
        <View
            accessible
            role="progressbar"
            aria-label="Steps"
            aria-valuemin={0}
            aria-valuemax={stepCount}
            aria-valuenow={reachedCount}
            style={styles.bar}>
            {Array.from({length: stepCount}, (_, index) => (
                <View key={index} style={[styles.segment, index < reachedCount && styles.reachedSegment]} />
            ))}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    bar: {flexDirection: 'row', gap: 4, marginHorizontal: SCREEN_MARGIN, marginTop: 4},
    segment: {flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.border},
    reachedSegment: {backgroundColor: colors.primary},
}));
