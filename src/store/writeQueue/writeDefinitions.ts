import {formatCount} from '../../entities/text';
import {RefusalError} from '../../services/errors';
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

const WRITE_DEFINITIONS: {[Kind in WriteKind]: WriteDefinition<Kind>} = {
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

/** Keeps a stored job whose kind is not in `WRITE_DEFINITIONS`, for the version of the app that can send it. */
const unknownWrite: WriteDefinition<WriteKind> = {
    getOrderingKey: () => 'unknown',
    sendWrite: write => () => Promise.reject(new RefusalError(`kind ${write.kind} has no definition`, 'unknown_kind')),
    refusalPolicy: 'block',
    failureMessage: "One of your changes hasn't been sent",
    getRefusalReason: () => 'It needs a newer version of Sautéday.',
    describeUnsent: writes => [`${formatCount(writes.length, 'change')} made with another version of Sautéday`],
};

export function getWriteDefinition(write: Write): WriteDefinition<WriteKind> {
    return (WRITE_DEFINITIONS[write.kind] ?? unknownWrite) as WriteDefinition<WriteKind>;
}

export function getOrderingKey(write: Write): string {
    return getWriteDefinition(write).getOrderingKey(write);
}
