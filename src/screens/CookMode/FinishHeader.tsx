import {type ReactElement} from 'react';
import {StreakCelebration} from '../../components/streak/StreakCelebration';
import {useTopBar} from '../../hooks/useTopBar';

/** Tops the form that replaces the steps once the cook is completed. */
export function FinishHeader(): ReactElement {
    useTopBar({title: 'Nicely cooked'});
    return <StreakCelebration />;
}
