import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Submission} from '../../entities/submission';
import {formatCount} from '../../entities/text';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectCommentCount} from '../../store/submissions/submissionSelectors';
import {MIN_TOUCH_SIZE} from '../../styles/metrics';
import {Card} from '../Card';
import {IconLabel} from '../IconLabel';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {DishPicture} from './DishPicture';
import {PhotoBadge} from './PhotoBadge';
import {ReactionBar} from './ReactionBar';
import {SubmissionAuthor} from './SubmissionAuthor';
import {TagLinks} from './TagLinks';

interface Props {
    submission: Submission;
}

export function SubmissionCard({submission}: Props): ReactElement {
    const {router} = useDependencies();
    const {id, challenge_id, challenge_title, photos, reflection, tags} = submission;
    const commentCount = useAppSelector(state => selectCommentCount(state, submission));

    function openDetail(): void {
        router.push({name: 'Submission/Detail', submissionId: id});
    }

    return (
        <Card hasPadding={false}>
            <SubmissionAuthor submission={submission} />
            <Touchable onPress={openDetail}>
                <View>
                    <DishPicture challengeId={challenge_id} photo={photos[0]} style={styles.photo} />
                    {photos.length > 1 && <PhotoBadge icon="images" text={formatCount(photos.length, 'photo')} />}
                </View>
                <View style={styles.summary}>
                    <Text variant="heading">{challenge_title}</Text>
                    <Text numberOfLines={3}>{reflection}</Text>
                </View>
            </Touchable>
            <View style={styles.actions}>
                <TagLinks tags={tags} />
                <ReactionBar submission={submission}>
                    <Touchable
                        aria-label={formatCount(commentCount, 'comment')}
                        onPress={openDetail}
                        style={styles.comments}>
                        <IconLabel icon="comment" color="mutedText" text={String(commentCount)} />
                    </Touchable>
                </ReactionBar>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    photo: {aspectRatio: 4 / 3},
    summary: {gap: 4, paddingHorizontal: 16, paddingTop: 12},
    actions: {paddingLeft: 16, paddingRight: 8, paddingBottom: 8},
    comments: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
        marginLeft: 'auto',
    },
});
