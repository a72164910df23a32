import {type Group, type Member} from '../../entities/group';
import {type Author} from '../../entities/profile';
import {type ConfirmationDialog} from '../../platform/dialogs';

const DIALOG_DEFAULTS = {cancelLabel: 'Cancel', isDestructive: true};
const RETENTION_NOTE = "Nothing is deleted: a comment stays visible to its post's author.";
const LEAVE_WARNING = `Your posts leave with you, and the group can no longer read your comments. ${RETENTION_NOTE}`;
const NEW_CODE_WARNING = "The code changes, so invitations you've already sent stop working.";

export const REGENERATE_CONFIRMATION: ConfirmationDialog = {
    ...DIALOG_DEFAULTS,
    title: 'Make a new code?',
    message: "Invitations you've already sent will stop working. Everyone in the group stays in it.",
    confirmLabel: 'Regenerate',
};

export const CANCEL_COOK_TIME_CONFIRMATION: ConfirmationDialog = {
    ...DIALOG_DEFAULTS,
    title: 'Call it off?',
    message: "Members find out when they next open Sautéday. Anyone who doesn't may still get their reminder.",
    confirmLabel: 'Call it off',
    cancelLabel: 'Keep it',
};

export function buildLeaveConfirmation(group: Group): ConfirmationDialog {
    return {...DIALOG_DEFAULTS, title: `Leave “${group.name}”?`, message: LEAVE_WARNING, confirmLabel: 'Leave'};
}

export function buildDeleteConfirmation(group: Group): ConfirmationDialog {
    return {
        ...DIALOG_DEFAULTS,
        title: `Delete “${group.name}”?`,
        message: "It will be gone for everyone, and this can't be undone. Posts shared only here become private.",
        confirmLabel: 'Delete',
    };
}

export function buildRemoveConfirmation(member: Member): ConfirmationDialog {
    return {
        ...DIALOG_DEFAULTS,
        title: `Remove ${member.display_name}?`,
        message: `Their posts leave too, and the group can no longer read their comments. ${RETENTION_NOTE} ${NEW_CODE_WARNING}`,
        confirmLabel: 'Remove',
    };
}

export function buildTransferConfirmation(member: Member): ConfirmationDialog {
    return {
        ...DIALOG_DEFAULTS,
        title: `Make ${member.display_name} the owner?`,
        message: `You'll stay as a member. Only they will be able to invite or remove people, or delete the group. ${NEW_CODE_WARNING}`,
        confirmLabel: 'Make owner',
    };
}

export function buildTransferAndLeaveConfirmation(member: Member): ConfirmationDialog {
    return {
        ...DIALOG_DEFAULTS,
        title: `Make ${member.display_name} the owner and leave?`,
        message: `${LEAVE_WARNING} ${NEW_CODE_WARNING}`,
        confirmLabel: 'Transfer and leave',
    };
}

export function buildDeclineConfirmation(requester: Author): ConfirmationDialog {
    return {
        ...DIALOG_DEFAULTS,
        title: `Decline ${requester.display_name}?`,
        message: "They won't be able to ask again, but they can still join if you invite them.",
        confirmLabel: 'Decline',
    };
}

export function buildSubmissionRemovalConfirmation(group: Group, author: Author): ConfirmationDialog {
    return {
        ...DIALOG_DEFAULTS,
        title: `Take this post out of “${group.name}”?`,
        message: `The group will no longer see it. ${author.display_name} keeps the post and stays a member.`,
        confirmLabel: 'Take it out',
    };
}
