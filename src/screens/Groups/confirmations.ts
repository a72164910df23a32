import {type Group, type Member} from '../../entities/group';
import {type ConfirmationDialog} from '../../platform/dialogs';

const DIALOG_DEFAULTS = {cancelLabel: 'Cancel', isDestructive: true};
const LEAVE_WARNING = "Your posts leave the group with you, and you'll need an invite code to come back.";

export const REGENERATE_CONFIRMATION: ConfirmationDialog = {
    ...DIALOG_DEFAULTS,
    title: 'Make a new code?',
    message: "Invitations you've already sent will stop working. Everyone in the group stays in it.",
    confirmLabel: 'Regenerate',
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
        message: "Their posts leave the group too. The code changes, so invitations you've already sent stop working.",
        confirmLabel: 'Remove',
    };
}

export function buildTransferConfirmation(member: Member): ConfirmationDialog {
    return {
        ...DIALOG_DEFAULTS,
        title: `Make ${member.display_name} the owner?`,
        message: "You'll stay as a member. Only they will be able to see the code, remove people or delete the group.",
        confirmLabel: 'Make owner',
    };
}

export function buildTransferAndLeaveConfirmation(member: Member): ConfirmationDialog {
    return {
        ...DIALOG_DEFAULTS,
        title: `Make ${member.display_name} the owner and leave?`,
        message: LEAVE_WARNING,
        confirmLabel: 'Transfer and leave',
    };
}
