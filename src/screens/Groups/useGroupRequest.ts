import {type SerializedError} from '@reduxjs/toolkit';
import {useRef, useState} from 'react';
import {useDependencies} from '../../hooks/useDependencies';
import {useOfflineCause} from '../../hooks/useOfflineCause';
import {type ConfirmationDialog} from '../../platform/dialogs';
import {type RequestError} from '../../services/errors';

export interface MutationResult<Data> {
    data?: Data;
    error?: RequestError | SerializedError;
}

interface RequestOptions<Data> {
    /** Shown first. Cancelling it sends nothing. */
    confirmation?: ConfirmationDialog;
    /** Shown when the server refuses with `failed-precondition`. */
    preconditionMessage?: string;
    /** Returns the message for a result that is a refusal, and undefined for any other. */
    getRefusalMessage?: (data: Data) => string | undefined;
}

interface GroupRequestSender {
    isPending: boolean;
    /** Resolves to undefined when the request was not sent, has failed or was refused. */
    sendRequest<Data>(
        mutate: () => Promise<MutationResult<Data>>,
        options?: RequestOptions<Data>,
    ): Promise<Data | undefined>;
}

const SERVER_ERROR_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

function getErrorMessage(code: string | undefined, preconditionMessage = SERVER_ERROR_MESSAGE): string {
    switch (code) {
        case 'network':
            return "We didn't hear back. Check your connection and try again.";
        case 'failed-precondition':
            return preconditionMessage;
        case 'permission-denied':
            return "Only the group's owner can do that";
        case 'not-found':
            return 'This group has been deleted';
        default:
            return SERVER_ERROR_MESSAGE;
    }
}

/** Sends one request at a time, and none while offline. A failure goes to `onError`, or else to a dialog. */
export function useGroupRequest(onError?: (message: string) => void): GroupRequestSender {
    const {dialogs} = useDependencies();
    const offlineCause = useOfflineCause();
    const [isPending, setIsPending] = useState(false);
    // The second press of a double tap can precede the render that disables the button.
    const isLockedRef = useRef(false);

    function reportError(message: string, code?: string): void {
        if (onError !== undefined) {
            onError(message);
        } else {
            // The server may have carried out a request whose reply was lost.
            dialogs.showMessage({title: code === 'network' ? 'That may not have worked' : "That didn't work", message});
        }
    }

    async function sendRequest<Data>(
        mutate: () => Promise<MutationResult<Data>>,
        {confirmation, preconditionMessage, getRefusalMessage}: RequestOptions<Data> = {},
    ): Promise<Data | undefined> {
        if (isLockedRef.current) {
            return undefined;
        }
        if (offlineCause !== null) {
            reportError(`${offlineCause.title}. ${offlineCause.remedy} to do this.`);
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
                reportError(getErrorMessage(error.code, preconditionMessage), error.code);
            }
            const refusalMessage = data === undefined ? undefined : getRefusalMessage?.(data);
            if (refusalMessage !== undefined) {
                reportError(refusalMessage);
                return undefined;
            }
            return data;
        } finally {
            isLockedRef.current = false;
            setIsPending(false);
        }
    }

    return {isPending, sendRequest};
}
