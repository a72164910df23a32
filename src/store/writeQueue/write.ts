import {type UsageKind} from '../../entities/dailyLimit';
import {type Route} from '../../navigation/routes';
import {type RequestError} from '../../services/errors';
import {type CommentDeletionWrite, type CommentWrite} from '../comments/commentWrites';
import {type CookWrite} from '../cooks/cookWrite';
import {type DraftDiscardWrite} from '../drafts/draftDiscardWrite';
import {type SubmissionDeletionWrite} from '../drafts/submissionDeletionWrite';
import {type SubmissionWrite} from '../drafts/submissionWrite';
import {type BlockWrite, type ReportWrite} from '../moderation/moderationWrites';
import {type NotificationPrefsWrite} from '../notifications/notificationPrefsWrite';
import {type ReactionWrite} from '../reactions/reactionWrite';
import {type RootState} from '../rootReducer';
import {type StepNoteDeletionWrite, type StepNoteWrite} from '../stepNotes/stepNoteWrites';
import {type AppThunk} from '../types';
import {type FollowedTagWrite, type ProfileWrite} from '../user/profileWrites';

/** A change that must reach the server, however long the phone is offline. */
export type Write =
    | ProfileWrite
    | FollowedTagWrite
    | NotificationPrefsWrite
    | CookWrite
    | SubmissionWrite
    | SubmissionDeletionWrite
    | DraftDiscardWrite
    | StepNoteWrite
    | StepNoteDeletionWrite
    | CommentWrite
    | CommentDeletionWrite
    | ReactionWrite
    | ReportWrite
    | BlockWrite;

export type WriteKind = Write['kind'];
export type WriteOfKind<Kind extends WriteKind> = Extract<Write, {kind: Kind}>;

/**
 * What happens to a job that the server refuses.
 * - `block`: it stays until the user retries or discards it, and the later jobs of its ordering key wait.
 * - `skip`: it stays likewise, and the later jobs are sent.
 * - `discard`: it is removed, which reverts the change on screen.
 */
type RefusalPolicy = 'block' | 'skip' | 'discard';

export interface WriteDefinition<Kind extends WriteKind> {
    /** Writes that have the same key are sent one at a time, in order. Writes with different keys are independent. */
    getOrderingKey(write: WriteOfKind<Kind>): string;
    /** Returns one write that has the effect of two consecutive ones of an ordering key. Without it, each is sent. */
    mergeWrites?(earlierWrite: WriteOfKind<Kind>, laterWrite: WriteOfKind<Kind>): WriteOfKind<Kind>;
    /** Must be safe to repeat, because a request that timed out may have been committed. */
    sendWrite(write: WriteOfKind<Kind>): AppThunk<Promise<void>>;
    /** While this returns true, `write` is not sent. It may depend only on the queue's jobs. */
    selectIsDeferred?(state: RootState, write: WriteOfKind<Kind>): boolean;
    /** Returns the daily limit that the rules apply to `write`, or null. */
    getUsageKind?(write: WriteOfKind<Kind>): UsageKind | null;
    refusalPolicy: RefusalPolicy;
    /** What the banner says after a refusal. Null when the refusal is shown only beside the write's content. */
    failureMessage: string | null;
    /** True when the screen of `route` shows the refusal beside the write's content, in place of the banner. */
    isShownInline?(write: WriteOfKind<Kind>, error: RequestError, route: Route): boolean;
    /** Returns the user's words for a refusal that no retry can change, or null when `error` is not one. */
    getRefusalReason?(error: RequestError): string | null;
    /** Returns what signing out loses, in the user's words, one line for each loss. `writes` is never empty. */
    describeUnsent(writes: WriteOfKind<Kind>[], state: RootState): string[];
}
