export interface MessageDialog {
    title: string;
    message: string;
}

export interface ConfirmationDialog extends MessageDialog {
    confirmLabel: string;
    cancelLabel: string;
    isDestructive?: boolean;
}

export interface Dialogs {
    /** Resolves when the dialog closes. */
    showMessage(dialog: MessageDialog): Promise<void>;
    /** Resolves to false when the user cancels or dismisses the dialog. */
    requestConfirmation(dialog: ConfirmationDialog): Promise<boolean>;
}
