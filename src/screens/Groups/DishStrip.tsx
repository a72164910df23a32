import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {Picture} from '../../components/Picture';
import {SubmissionPhoto} from '../../components/submissions/SubmissionPhoto';
import {Text} from '../../components/Text';
import {useAppSelector} from '../../hooks/useStore';
import {selectCurrentChallenge} from '../../store/challenges/challengeSelectors';
import {selectLatestSubmissions} from '../../store/groups/groupSelectors';
import {selectHasGroupSummary} from '../../store/groups/groupsSlice';

interface Props {
    groupId: string;
}

const MAX_DISH_COUNT = 3;

/** The group's latest dishes. A group with none shows this week's challenge. */
export function DishStrip({groupId}: Props): ReactElement {
    const styles = useStyles();
    const hasSummary = useAppSelector(state => selectHasGroupSummary(state, groupId));
    const submissions = useAppSelector(state => selectLatestSubmissions(state, groupId));
    const challenge = useAppSelector(selectCurrentChallenge);

    if (!hasSummary) {
        return <Picture url={undefined} style={styles.strip} />;
    }
    if (submissions.length === 0) {
        return (
            <View style={styles.strip}>
                <Picture url={challenge?.hero_image_url} style={styles.challengePicture} />
                <View style={styles.emptyMessage}>
                    <Text variant="bodyBold">No dishes yet</Text>
                    <Text variant="caption">{challenge?.title ?? 'Yours'} could be the first.</Text>
                </View>
            </View>
        );
    }
    return (
        <View style={styles.strip}>
            {submissions.slice(0, MAX_DISH_COUNT).map(({id, photo}) => (
                <SubmissionPhoto key={id} objectKey={photo.thumbnail_key} style={styles.photo} />
            ))}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    strip: {flexDirection: 'row', gap: 2, minHeight: 104},
    photo: {flex: 1},
    challengePicture: {width: `${100 / MAX_DISH_COUNT}%`},
    emptyMessage: {flex: 1, justifyContent: 'center', padding: 16, backgroundColor: colors.softPrimary},
}));
