import {createContext, use} from 'react';

export const ComponentIdContext = createContext('');

/** Returns the navigator's id of the screen that contains the calling component. */
export function useComponentId(): string {
    return use(ComponentIdContext);
}
