import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsSubmissionHidden} from '../../store/submissions/submissionSelectors';
import {CONTROL_RADIUS} from '../../styles/metrics';
import {Button} from '../Button';
import {Text} from '../Text';

interface Props {
    submissionId: string;
}

/** Tells the author that staff have hidden their submission. Renders nothing for any other submission. */
export function HiddenNotice({submissionId}: Props): ReactElement | null {
    const styles = useStyles();
    const {router} = useDependencies();
    const isHidden = useAppSelector(state => selectIsSubmissionHidden(state, submissionId));
    if (!isHidden) {
        return null;
    }
    return (
        <View style={styles.notice}>
            <Text variant="bodyBold">Our team hid this post</Text>
            <Text variant="caption">
                It breaks our guidelines, so only you can see it. Editing it won't bring it back.
            </Text>
            <Button
                label="See guidelines"
                variant="text"
                onPress={() => router.push({name: 'Settings/Guidelines'})}
                style={styles.button}
            />
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    notice: {
        gap: 2,
        paddingHorizontal: 16,
        paddingTop: 12,
        borderRadius: CONTROL_RADIUS,
        backgroundColor: colors.softPrimary,
    },
    // The margin cancels the button's padding, so that its label lines up with the text.
    button: {alignSelf: 'flex-start', marginLeft: -10},
}));
