import {type ReactElement} from 'react';
import {useDependencies} from '../hooks/useDependencies';
import {Button} from './Button';

/** The next step of an empty state that cooking will fill. */
export function ThisWeekButton(): ReactElement {
    const {router} = useDependencies();
    return <Button label="Go to This Week" variant="secondary" onPress={() => router.openTab('ThisWeek')} />;
}
