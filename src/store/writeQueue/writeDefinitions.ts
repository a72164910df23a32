import {commentDeletionWrite, commentWrite} from '../comments/commentWrites';
import {cookWrite} from '../cooks/cookWrite';
import {draftDiscardWrite} from '../drafts/draftDiscardWrite';
import {submissionDeletionWrite} from '../drafts/submissionDeletionWrite';
import {submissionWrite} from '../drafts/submissionWrite';
import {blockWrite, reportWrite} from '../moderation/moderationWrites';
import {notificationPrefsWrite} from '../notifications/notificationPrefsWrite';
import {reactionWrite} from '../reactions/reactionWrite';
import {stepNoteDeletionWrite, stepNoteWrite} from '../stepNotes/stepNoteWrites';
import {followedTagWrite, profileWrite} from '../user/profileWrites';
import {type Write, type WriteDefinition, type WriteKind} from './write';

/** Signing out lists the unsent changes in this order. */
export const WRITE_DEFINITIONS: {[Kind in WriteKind]: WriteDefinition<Kind>} = {
    cook: cookWrite,
    submission: submissionWrite,
    submission_deletion: submissionDeletionWrite,
    draft_discard: draftDiscardWrite,
    step_note: stepNoteWrite,
    step_note_deletion: stepNoteDeletionWrite,
    comment: commentWrite,
    comment_deletion: commentDeletionWrite,
    reaction: reactionWrite,
    report: reportWrite,
    block: blockWrite,
    profile: profileWrite,
    followed_tag: followedTagWrite,
    notification_prefs: notificationPrefsWrite,
};

export function getWriteDefinition(write: Write): WriteDefinition<WriteKind> {
    return WRITE_DEFINITIONS[write.kind] as WriteDefinition<WriteKind>;
}

export function getOrderingKey(write: Write): string {
    return getWriteDefinition(write).getOrderingKey(write);
}
