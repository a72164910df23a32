import {DateTime} from 'luxon';
import {type ReactElement, useSyncExternalStore} from 'react';
import {SECOND_MS} from '../../../src/entities/time';
import {type Unsubscribe} from '../../../src/platform/subscription';

function subscribeToClock(listener: () => void): Unsubscribe {
    const intervalId = setInterval(listener, SECOND_MS);
    return () => clearInterval(intervalId);
}

export function StatusBar(): ReactElement {
    const time = useSyncExternalStore(subscribeToClock, () => DateTime.now().toFormat('H:mm'));
    return (
        <div aria-hidden className="status-bar">
            {time}
            <span className="status-icons" />
        </div>
    );
}
