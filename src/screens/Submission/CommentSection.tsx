import {type ReactElement} from 'react';
import {IconLabel} from '../../components/IconLabel';
import {isMessageVisible, listMessageItems} from '../../components/messages/messageItems';
import {MessagePagingStatus} from '../../components/messages/MessagePagingStatus';
import {MessageRow} from '../../components/messages/MessageRow';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {getReaderAudienceIds} from '../../entities/audience';
import {getAuthor} from '../../entities/profile';
import {type Submission} from '../../entities/submission';
import {formatCount} from '../../entities/text';
import {useLiveList} from '../../hooks/useLiveList';
import {useProfile} from '../../hooks/useProfile';
import {useAppSelector} from '../../hooks/useStore';
import {commentEndpoints} from '../../store/comments/commentsApi';
import {selectDeletedMessageIds} from '../../store/messages/deletedMessagesSlice';
import {selectBlockedUserIds, selectReportedCommentIds} from '../../store/moderation/moderationSlice';
import {selectReader} from '../../store/user/userSlice';
import {selectJobsOfKind} from '../../store/writeQueue/writeQueueSlice';
import {useHasPrivateComments} from './useHasPrivateComments';

interface Props {
    submission: Submission;
    /** The key of the comment field's text draft. */
    draftKey: string;
}

/** The latest comments, oldest first. */
export function CommentSection({submission, draftKey}: Props): ReactElement {
    const [profile] = useProfile();
    const reader = useAppSelector(selectReader);
    const commentJobs = useAppSelector(state => selectJobsOfKind(state, 'comment'));
    const deletedIds = useAppSelector(selectDeletedMessageIds);
    const reportedIds = useAppSelector(selectReportedCommentIds);
    const blockedUserIds = useAppSelector(selectBlockedUserIds);
    const submissionId = submission.id;
    const isAuthor = submission.user_id === profile.id;

    const filter = {submissionId, audienceIds: isAuthor ? null : getReaderAudienceIds(reader?.group_ids ?? [])};
    const query = useLiveList(commentEndpoints, filter);
    const comments = query.currentData;
    const isComplete = comments !== undefined && query.nextPage === null;
    const hasPrivateComments = useHasPrivateComments(submission, isComplete ? comments : undefined) && !isAuthor;

    const items = listMessageItems({
        serverMessages: comments ?? [],
        queuedItems: commentJobs
            .filter(job => job.write.submission_id === submissionId)
            .map(job => ({message: {...job.write.comment, ...getAuthor(profile)}, job})),
        deletedIds,
        reportedIds,
        blockedUserIds,
    }).reverse();
    // The author keeps a row for each hidden comment, from which they can remove it.
    const listedItems = isAuthor ? items : items.filter(isMessageVisible);
    const hiddenCount = items.length - listedItems.length;

    return (
        <Section title="Comments">
            <MessagePagingStatus pluralNoun="comments" query={query} />
            {hasPrivateComments && (
                <IconLabel icon="lock" color="mutedText" text="Some comments are private to a group." />
            )}
            {isComplete && !hasPrivateComments && items.length === 0 && <Text color="mutedText">No comments yet.</Text>}
            {hiddenCount > 0 && (
                <IconLabel
                    icon="eye-slash"
                    color="mutedText"
                    text={`${formatCount(hiddenCount, 'comment')} hidden by your blocks or reports.`}
                />
            )}
            {listedItems.map(item => (
                <MessageRow
                    key={item.message.id}
                    item={item}
                    noun="comment"
                    reportTarget={{submission_id: submissionId, comment_id: item.message.id}}
                    isRemovable={isAuthor}
                    deletion={{
                        kind: 'comment_deletion',
                        submission_id: submissionId,
                        comment: item.message,
                        is_counted: item.job === undefined,
                        is_removal: item.message.user_id !== profile.id,
                    }}
                    draftKey={draftKey}
                />
            ))}
        </Section>
    );
}
