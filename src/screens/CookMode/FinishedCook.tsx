import {type ReactElement, useState} from 'react';
import {StreakCelebration} from '../../components/streak/StreakCelebration';
import {TimerBar} from '../../components/timers/TimerBar';
import {TimersSheet} from '../../components/timers/TimersSheet';
import {type Challenge} from '../../entities/challenge';
import {useTopBar} from '../../hooks/useTopBar';
import {NewSubmissionForm} from '../Submit/NewSubmissionForm';

interface Props {
    cookId: string;
    challenge: Challenge;
}

/** The form that replaces the steps once the cook is completed, below the timers of the user's other cooks. */
export function FinishedCook({cookId, challenge}: Props): ReactElement {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    useTopBar({title: 'Nicely cooked'});
    return (
        <>
            <TimerBar onTimerPress={() => setIsSheetOpen(true)} onShowAll={() => setIsSheetOpen(true)} />
            <NewSubmissionForm cookId={cookId} challenge={challenge} header={<StreakCelebration />} />
            {isSheetOpen && <TimersSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
