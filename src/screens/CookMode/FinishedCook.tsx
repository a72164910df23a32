import {type ReactElement, useState} from 'react';
import {useBlockTaps} from '../../components/TapGuard';
import {TimerBar} from '../../components/timers/TimerBar';
import {TimersSheet} from '../../components/timers/TimersSheet';
import {type Challenge} from '../../entities/challenge';
import {useTopBar} from '../../hooks/useTopBar';
import {NewSubmissionForm} from '../Submit/NewSubmissionForm';
import {FinishSummary} from './FinishSummary';

interface Props {
    cookId: string;
    challenge: Challenge;
}

/** Replaces the steps of a completed cook: its summary and then the form, below the timers of the other cooks. */
export function FinishedCook({cookId, challenge}: Props): ReactElement {
    const blockTaps = useBlockTaps();
    const [isFormOpen, setIsFormOpen] = useState(false);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    useTopBar({title: 'Nicely cooked'});

    function openForm(): void {
        blockTaps();
        setIsFormOpen(true);
    }

    return (
        <>
            <TimerBar onTimerPress={() => setIsSheetOpen(true)} onShowAll={() => setIsSheetOpen(true)} />
            {isFormOpen ? (
                <NewSubmissionForm cookId={cookId} challenge={challenge} />
            ) : (
                <FinishSummary challenge={challenge} onContinue={openForm} />
            )}
            {isSheetOpen && <TimersSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
