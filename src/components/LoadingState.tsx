import {type ReactElement} from 'react';
import {useAppSelector} from '../hooks/useStore';
import {selectIsOnline} from '../store/connection/connectionSlice';
import {ErrorState} from './ErrorState';

interface Props {
    /** What is being loaded, as the object of a sentence: "this profile". */
    subject: string;
    hasFailed: boolean;
    onRetry: () => void;
    skeleton: ReactElement;
}

/** Replaces content that has not arrived: `skeleton` while it can, and otherwise the reason why it cannot. */
export function LoadingState({subject, hasFailed, onRetry, skeleton}: Props): ReactElement {
    const isOnline = useAppSelector(selectIsOnline);
    return hasFailed || !isOnline ? <ErrorState subject={subject} onRetry={onRetry} /> : skeleton;
}
