import {type Cook} from '../../entities/cook';
import {type ProfileChanges} from '../../entities/profile';

/** A change that must reach the server, however long the phone is offline. */
export type Write = {kind: 'profile'; changes: ProfileChanges} | {kind: 'cook'; cook: Cook};

/** Writes that have the same key are sent one at a time, in order. Writes that have different keys are independent. */
export function getOrderingKey(write: Write): string {
    switch (write.kind) {
        case 'profile':
            return write.kind;
        case 'cook':
            return `cook/${write.cook.id}`;
    }
}

/** Returns one write that has the effect of both, or null when each must be sent. Both have the same ordering key. */
export function mergeWrites(earlierWrite: Write, laterWrite: Write): Write | null {
    if (earlierWrite.kind === 'profile' && laterWrite.kind === 'profile') {
        return {kind: 'profile', changes: {...earlierWrite.changes, ...laterWrite.changes}};
    }
    if (earlierWrite.kind === 'cook' && laterWrite.kind === 'cook') {
        return laterWrite;
    }
    return null;
}
