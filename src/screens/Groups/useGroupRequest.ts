import {type SerializedError} from '@reduxjs/toolkit';
import {useRef, useState} from 'react';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {type ConfirmationDialog} from '../../platform/dialogs';
import {type RequestError} from '../../services/errors';
import {selectIsOnline} from '../../store/connection/connectionSlice';

export interface MutationResult<Data> {
    data?: Data;
    error?: RequestError | SerializedError;
}

interface RequestOptions {
    /** Shown first. Cancelling it sends nothing. */
    confirmation?: ConfirmationDialog;
    /** Shown when the server refuses with `failed-precondition`. */
    preconditionMessage?: string;
}

interface GroupRequestSender {
    isPending: boolean;
    /** Resolves to undefined when the request was not sent or has failed. */
    sendRequest<Data>(mutate: () => Promise<MutationResult<Data>>, options?: RequestOptions): Promise<Data | undefined>;
}

function getErrorMessage(code: string | undefined, preconditionMessage: string | undefined): string {
    if (code === 'failed-precondition' && preconditionMessage !== undefined) {
        return preconditionMessage;
    }
    return code === 'permission-denied'
        ? "Only the group's owner can do that"
        : "We didn't hear back. Check your connection and try again.";
}

/** Sends one request at a time, and none while offline. A failure goes to `onError`, or else to a dialog. */
export function useGroupRequest(onError?: (message: string) => void): GroupRequestSender {
    const {dialogs} = useDependencies();
    const isOnline = useAppSelector(selectIsOnline);
    const [isPending, setIsPending] = useState(false);
    // The second press of a double tap can precede the render that disables the button.
    const isLockedRef = useRef(false);
    const reportError = onError ?? (message => dialogs.showMessage({title: "That didn't work", message}));

    async function sendRequest<Data>(
        mutate: () => Promise<MutationResult<Data>>,
        {confirmation, preconditionMessage}: RequestOptions = {},
    ): Promise<Data | undefined> {
        if (isLockedRef.current) {
            return undefined;
        }
        if (!isOnline) {
            reportError("This needs a connection. Try again when you're back online.");
            return undefined;
        }
        isLockedRef.current = true;
        try {
            if (confirmation !== undefined && !(await dialogs.requestConfirmation(confirmation))) {
                return undefined;
            }
            setIsPending(true);
            const {data, error} = await mutate();
            if (error !== undefined) {
                reportError(getErrorMessage(error.code, preconditionMessage));
            }
            return data;
        } finally {
            isLockedRef.current = false;
            setIsPending(false);
        }
    }

    return {isPending, sendRequest};
}
