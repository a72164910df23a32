import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {DishPicture} from '../../components/submissions/DishPicture';
import {PhotoBadge} from '../../components/submissions/PhotoBadge';
import {Touchable} from '../../components/Touchable';
import {formatAudience} from '../../entities/audience';
import {type Submission} from '../../entities/submission';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectGroups} from '../../store/groups/groupsSlice';
import {TILE_RADIUS} from '../../styles/metrics';

interface Props {
    submission: Submission;
}

export function SubmissionTile({submission}: Props): ReactElement {
    const {router} = useDependencies();
    const audience = useAppSelector(state => formatAudience(submission, selectGroups(state)));

    return (
        <Touchable
            aria-label={`${submission.challenge_title}, ${audience}`}
            onPress={() => router.push({name: 'Submission/Detail', submissionId: submission.id})}>
            <DishPicture challengeId={submission.challenge_id} photo={submission.photos[0]} style={styles.picture} />
            {submission.audience_ids.length === 0 && (
                <PhotoBadge icon="lock" text={submission.hidden ? 'Hidden' : 'Private'} />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    picture: {aspectRatio: 1, borderRadius: TILE_RADIUS},
});
