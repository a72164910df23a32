import {formatCount} from '../../entities/text';
import {type ConfirmationDialog} from '../../platform/dialogs';

/** What exists only on the phone. */
export interface UnsentCounts {
    postCount: number;
    draftCount: number;
    /** The queued writes other than posts. */
    changeCount: number;
}

const SIGN_OUT_NOTICE = 'Timers and reminders on this phone will stop.';

export const DELETE_ACCOUNT_CONFIRMATION: ConfirmationDialog = {
    title: 'Delete your account?',
    message: "Your posts, photos and streak will be gone for good, and you'll be signed out on every phone.",
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
};

export function buildSignOutConfirmation({postCount, draftCount, changeCount}: UnsentCounts): ConfirmationDialog {
    const lossLines = [
        postCount > 0 && `• ${formatCount(postCount, 'post')} waiting to upload`,
        draftCount > 0 && `• ${formatCount(draftCount, 'draft')} you haven't posted`,
        changeCount > 0 && `• ${formatCount(changeCount, 'change')} to your cooks, notes or settings`,
    ].filter(line => line !== false);

    if (lossLines.length === 0) {
        return {title: 'Sign out?', message: SIGN_OUT_NOTICE, confirmLabel: 'Sign out', cancelLabel: 'Cancel'};
    }
    return {
        title: "Sign out and lose what's unsent?",
        message: `${lossLines.join('\n')}\n\n${SIGN_OUT_NOTICE}`,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
    };
}
