export type Unsubscribe = () => void;

/** Returns a function that calls each of `unsubscribes`. */
export function combineUnsubscribes(...unsubscribes: Unsubscribe[]): Unsubscribe {
    return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}

interface Emitter<Event> {
    subscribe(listener: (event: Event) => void): Unsubscribe;
    emit(event: Event): void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
    const listeners = new Set<(event: Event) => void>();
    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
        emit: event => [...listeners].forEach(listener => listener(event)),
    };
}
