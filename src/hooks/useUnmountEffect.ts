import {useEffect, useEffectEvent} from 'react';

/** Calls the `onUnmount` of the component's last render. */
export function useUnmountEffect(onUnmount: () => void): void {
    const handleUnmount = useEffectEvent(onUnmount);
    useEffect(() => () => handleUnmount(), []);
}
