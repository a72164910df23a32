import {type ReactElement, useCallback} from 'react';
import {IconLabel} from '../../components/IconLabel';
import {listMessageItems} from '../../components/messages/messageItems';
import {MessagePagingStatus} from '../../components/messages/MessagePagingStatus';
import {MessageRow} from '../../components/messages/MessageRow';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {getReaderAudienceIds} from '../../entities/audience';
import {type Comment} from '../../entities/comment';
import {getAuthor} from '../../entities/profile';
import {type Submission} from '../../entities/submission';
import {useDependencies} from '../../hooks/useDependencies';
import {type SubscribeWithLimit, usePagedSubscription} from '../../hooks/usePagedSubscription';
import {useProfile} from '../../hooks/useProfile';
import {useAppSelector} from '../../hooks/useStore';
import {watchComments} from '../../services/comments';
import {selectBlockedUserIds} from '../../store/moderation/moderationSlice';
import {selectReader} from '../../store/user/userSlice';
import {selectJobsOfKind} from '../../store/writeQueue/writeQueueSlice';
import {useHasPrivateComments} from './useHasPrivateComments';

interface Props {
    submission: Submission;
    onEdit: (body: string) => void;
}

const COMMENT_PAGE_SIZE = 30;

/** The latest comments, oldest first. */
export function CommentSection({submission, onEdit}: Props): ReactElement {
    const {firebase} = useDependencies();
    const [profile] = useProfile();
    const reader = useAppSelector(selectReader);
    const commentJobs = useAppSelector(state => selectJobsOfKind(state, 'comment'));
    const deletionJobs = useAppSelector(state => selectJobsOfKind(state, 'comment_deletion'));
    const blockedUserIds = useAppSelector(selectBlockedUserIds);
    const submissionId = submission.id;
    const isAuthor = submission.user_id === profile.id;

    const subscribe = useCallback<SubscribeWithLimit<Comment>>(
        (maxCommentCount, observer) => {
            const audienceIds = isAuthor ? null : getReaderAudienceIds(reader?.group_ids ?? []);
            return watchComments(firebase, {submissionId, audienceIds, maxCommentCount}, observer);
        },
        [firebase, submissionId, isAuthor, reader],
    );
    const {items: comments, ...subscription} = usePagedSubscription(subscribe, COMMENT_PAGE_SIZE);
    const isComplete = comments !== undefined && subscription.loadMore === undefined && !subscription.isLoadingMore;
    const hasPrivateComments = useHasPrivateComments(submission, isComplete ? comments : undefined) && !isAuthor;

    const items = listMessageItems({
        serverMessages: comments ?? [],
        queuedItems: commentJobs
            .filter(job => job.write.submission_id === submissionId)
            .map(job => ({message: {...job.write.comment, ...getAuthor(profile)}, job})),
        deletedIds: deletionJobs.map(job => job.write.comment.id),
        blockedUserIds,
    }).reverse();

    return (
        <Section title="Comments">
            <MessagePagingStatus pluralNoun="comments" isLoaded={comments !== undefined} subscription={subscription} />
            {hasPrivateComments && (
                <IconLabel icon="lock" color="mutedText" text="Some comments are private to a group." />
            )}
            {isComplete && !hasPrivateComments && items.length === 0 && <Text color="mutedText">No comments yet.</Text>}
            {items.map(item => (
                <MessageRow
                    key={item.message.id}
                    item={item}
                    noun="comment"
                    deletion={{kind: 'comment_deletion', submission_id: submissionId, comment: item.message}}
                    onEdit={onEdit}
                />
            ))}
        </Section>
    );
}
