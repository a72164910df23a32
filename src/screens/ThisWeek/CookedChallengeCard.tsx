import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {type ChallengeSummary} from '../../entities/challenge';
import {type CompletedCook} from '../../entities/cook';
import {formatPastDay} from '../../entities/release';
import {type Submission} from '../../entities/submission';
import {formatCount} from '../../entities/text';
import {useDependencies} from '../../hooks/useDependencies';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useAppSelector} from '../../hooks/useStore';
import {type Route} from '../../navigation/routes';
import {selectCalendarUpdatedAtMs} from '../../store/calendar/calendarSlice';
import {selectDraftStatus} from '../../store/drafts/draftSelectors';
import {selectQueuedCookIds} from '../../store/history/historySlice';
import {getOwnSubmission} from '../../store/submissions/submissionsApi';
import {selectVisibleSubmission} from '../../store/submissions/submissionSelectors';
import {ChallengeCardLayout} from './ChallengeCardLayout';

interface Props {
    challenge: ChallengeSummary;
    cook: CompletedCook;
    onCookAgain: () => void;
}

interface NextAction {
    subtitle: string;
    label: string;
    route: Route;
}

/** Returns "6 reactions · 3 comments on your dish", without a count of 0. */
function formatResponses({reaction_counts, comment_count}: Submission): string {
    const reactionCount = Object.values(reaction_counts).reduce((sum, count) => sum + count, 0);
    const countTexts = [
        ...(reactionCount > 0 ? [formatCount(reactionCount, 'reaction')] : []),
        ...(comment_count > 0 ? [formatCount(comment_count, 'comment')] : []),
    ];
    return countTexts.length === 0 ? 'Your dish is posted.' : `${countTexts.join(' · ')} on your dish`;
}

function useNextAction({id, challenge_id}: CompletedCook): NextAction {
    const submission = useAppSelector(state => selectVisibleSubmission(state, id));
    const draftStatus = useAppSelector(state => selectDraftStatus(state, id));
    const hasDraft = draftStatus !== undefined;
    const isCookQueued = useAppSelector(state => selectQueuedCookIds(state).includes(id));
    const query = useLiveQuery(getOwnSubmission, {cookId: id, challengeId: challenge_id});
    const formRoute: Route = {name: 'Submit/Form', cookId: id, challengeId: challenge_id};

    if (draftStatus === 'conflict') {
        return {subtitle: 'Your dish has two versions.', label: 'Choose one', route: formRoute};
    }
    if (submission !== undefined && submission.visibility !== 'private') {
        return {
            subtitle: formatResponses(submission),
            label: 'See your post',
            route: {name: 'Submission/Detail', submissionId: id},
        };
    }
    // Until the server replies, a cook that it holds may have a submission.
    const isSubmissionKnown = submission !== undefined || query.currentData !== undefined || isCookQueued || hasDraft;
    if (draftStatus === 'queued' || !isSubmissionKnown) {
        return {subtitle: 'Nicely done.', label: 'Your history', route: {name: 'Profile/History'}};
    }
    if (submission !== undefined) {
        return {
            subtitle: 'Only you can see your dish.',
            label: 'Post your dish',
            route: {name: 'Submit/Edit', submissionId: id, isSharing: true},
        };
    }
    return {subtitle: 'Show the others how it went.', label: 'Post your dish', route: formRoute};
}

export function CookedChallengeCard({challenge, cook, onCookAgain}: Props): ReactElement {
    const {router} = useDependencies();
    const dayText = formatPastDay(cook.completed_at, useAppSelector(selectCalendarUpdatedAtMs));
    const {subtitle, label, route} = useNextAction(cook);
    return (
        <ChallengeCardLayout
            challenge={challenge}
            badge={{icon: 'circle-check', text: `You cooked it ${dayText}`, color: 'success'}}
            subtitle={subtitle}
            isCompact>
            <Button label={label} onPress={() => router.push(route)} />
            <Button label="Cook again" variant="secondary" onPress={onCookAgain} />
        </ChallengeCardLayout>
    );
}
