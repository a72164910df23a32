import {type ReactElement} from 'react';
import {PresenceSheet} from '../../components/presence/PresenceSheet';
import {usePresence} from '../../components/presence/usePresence';

interface Props {
    challengeId: string;
    /** Null on Get ready. */
    stepIndex: number | null;
    onClose: () => void;
}

/** Reads the presence itself, like `PresenceStrip`, so that a heartbeat does not render their parent and its steps. */
export function CookPresenceSheet({challengeId, stepIndex, onClose}: Props): ReactElement {
    const presence = usePresence(challengeId, stepIndex);
    return <PresenceSheet summary={presence.currentData} stepIndex={stepIndex ?? undefined} onClose={onClose} />;
}
