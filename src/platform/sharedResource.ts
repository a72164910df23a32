import {type Unsubscribe} from './subscription';

/** A device feature that several callers need independently. It is enabled while at least one lease is held. */
export interface SharedResource {
    /** Returns an idempotent function that releases the lease. */
    acquireLease(): Unsubscribe;
}

/** Calls `setEnabled` with true for the first lease, and with false when the last one is released. */
export function createSharedResource(setEnabled: (isEnabled: boolean) => void): SharedResource {
    const leases = new Set<symbol>();
    return {
        acquireLease() {
            const lease = Symbol();
            leases.add(lease);
            if (leases.size === 1) {
                setEnabled(true);
            }
            return () => {
                if (leases.delete(lease) && leases.size === 0) {
                    setEnabled(false);
                }
            };
        },
    };
}
