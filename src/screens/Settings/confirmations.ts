import {type ConfirmationDialog} from '../../platform/dialogs';

const SIGN_OUT_NOTICE = 'Timers and reminders on this phone will stop.';

export const DELETE_ACCOUNT_CONFIRMATION: ConfirmationDialog = {
    title: 'Delete your account?',
    message: "Your posts, photos and streak will be gone for good, and you'll be signed out on every phone.",
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
};

export const DELETE_SUSPENDED_ACCOUNT_CONFIRMATION: ConfirmationDialog = {
    ...DELETE_ACCOUNT_CONFIRMATION,
    message: "Your posts, photos and streak will be gone for good, and you won't be able to start a new account.",
};

export function buildSignOutConfirmation(losses: string[]): ConfirmationDialog {
    if (losses.length === 0) {
        return {title: 'Sign out?', message: SIGN_OUT_NOTICE, confirmLabel: 'Sign out', cancelLabel: 'Cancel'};
    }
    return {
        title: "Sign out and lose what's unsent?",
        message: `${losses.map(loss => `• ${loss}`).join('\n')}\n\n${SIGN_OUT_NOTICE}`,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
    };
}
