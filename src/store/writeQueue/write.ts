import {type UnsentComment} from '../../entities/comment';
import {type Cook} from '../../entities/cook';
import {type NotificationPrefsChanges} from '../../entities/notificationPrefs';
import {type Author, type ProfileChanges} from '../../entities/profile';
import {type ReactionChange} from '../../entities/reaction';
import {type UnsentReport} from '../../entities/report';
import {type UnsentStepNote} from '../../entities/stepNote';
import {type SubmissionContent} from '../../entities/submission';

export interface StepNoteWrite {
    kind: 'step_note' | 'step_note_deletion';
    challenge_id: string;
    note: UnsentStepNote;
}

export interface CommentWrite {
    kind: 'comment' | 'comment_deletion';
    submission_id: string;
    comment: UnsentComment;
}

/** Creates or edits the post of the draft `cook_id`. */
export interface DraftWrite {
    kind: 'submission';
    cook_id: string;
    content: SubmissionContent;
}

export type SubmissionWrite =
    | DraftWrite
    | {kind: 'submission_deletion'; cook_id: string}
    // These two undo a discarded draft that may have reached the server: a new post, and an edit.
    | {kind: 'submission_withdrawal'; cook_id: string; sent_photo_keys: string[]}
    | {kind: 'submission_revert'; cook_id: string; changes: Partial<SubmissionContent>};

/** A change that must reach the server, however long the phone is offline. */
export type Write =
    | {kind: 'profile'; changes: ProfileChanges}
    | {kind: 'notification_prefs'; changes: NotificationPrefsChanges}
    | {kind: 'cook'; cook: Cook}
    | {kind: 'reaction'; change: ReactionChange}
    | {kind: 'report'; report: UnsentReport}
    | {kind: 'block'; user: Author; is_blocked: boolean}
    | StepNoteWrite
    | CommentWrite
    | SubmissionWrite;

/** Writes that have the same key are sent one at a time, in order. Writes that have different keys are independent. */
export function getOrderingKey(write: Write): string {
    switch (write.kind) {
        case 'profile':
        case 'notification_prefs':
            return write.kind;
        case 'cook':
            return `cook/${write.cook.id}`;
        case 'submission':
        case 'submission_deletion':
        case 'submission_withdrawal':
        case 'submission_revert':
            return `cook/${write.cook_id}`;
        // A note has its own key, so a refused one never blocks its cook or the post.
        case 'step_note':
        case 'step_note_deletion':
            return `step_note/${write.note.id}`;
        // One key keeps the order of a conversation, because the server sets each comment's time.
        case 'comment':
            return `comments/${write.submission_id}`;
        case 'comment_deletion':
            return `comment_deletion/${write.comment.id}`;
        case 'reaction':
            return `reaction/${write.change.submission_id}/${write.change.kind}`;
        case 'report':
            return `report/${write.report.submission_id}`;
        case 'block':
            return `block/${write.user.user_id}`;
    }
}

/** Returns one write that has the effect of both, or null when each must be sent. Both have the same ordering key. */
export function mergeWrites(earlierWrite: Write, laterWrite: Write): Write | null {
    if (earlierWrite.kind === 'profile' && laterWrite.kind === 'profile') {
        return {kind: 'profile', changes: {...earlierWrite.changes, ...laterWrite.changes}};
    }
    if (earlierWrite.kind === 'notification_prefs' && laterWrite.kind === 'notification_prefs') {
        return {kind: 'notification_prefs', changes: {...earlierWrite.changes, ...laterWrite.changes}};
    }
    if (earlierWrite.kind === 'cook' && laterWrite.kind === 'cook') {
        return laterWrite;
    }
    return ['reaction', 'block', 'step_note_deletion'].includes(laterWrite.kind) ? laterWrite : null;
}
