import {type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {type Step} from '../../entities/challenge';
import {defineStepTimer, getStepTimerId, startTimer} from '../../entities/timer';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectHasFullAlertAccess} from '../../store/alerts/alertAccessSlice';
import {selectEndedTimers, selectTimerById} from '../../store/timers/timersSlice';
import {saveTimer} from '../../store/timers/timerThunks';
import {CONTROL_HEIGHT} from '../../styles/metrics';
import {Card} from '../Card';
import {TimerButton} from './TimerButton';
import {TimerControls} from './TimerControls';
import {TimerDial} from './TimerDial';
import {TimerReadout} from './TimerReadout';
import {useHasJustChanged} from './useHasJustChanged';
import {useUndoableRemoval} from './useUndoableRemoval';

interface Props {
    cookId: string;
    stepIndex: number;
    step: Step;
}

/** Below this window height, divided by the font scale, the dial would leave too little room for the step's text. */
const MIN_HEIGHT_FOR_DIAL = 760;

/** The approximate height that an ended timer's banner, or a notice, takes from the screen. */
const BANNER_ROW_HEIGHT = 96;
const DOUBLE_TAP_INTERVAL_MS = 400;

/** The timer of a challenge step. Renders nothing for a step that has none. */
export function StepTimer({cookId, stepIndex, step}: Props): ReactElement | null {
    const dispatch = useAppDispatch();
    const {height, fontScale} = useWindowDimensions();
    const timer = useAppSelector(state => selectTimerById(state, getStepTimerId(cookId, step.id)));
    const bannerHeight = useAppSelector(state => selectEndedTimers(state).length * BANNER_ROW_HEIGHT);
    const {removedTimer, removeWithUndo, restoreTimer} = useUndoableRemoval();
    const definition = timer ?? defineStepTimer(cookId, stepIndex, step);
    const hasAccessNotice = useAppSelector(state => !selectHasFullAlertAccess(state));
    const spareHeight = height / Math.max(1, fontScale) - MIN_HEIGHT_FOR_DIAL;
    const isCompact = spareHeight < bannerHeight + (hasAccessNotice ? BANNER_ROW_HEIGHT : 0);
    // Pause replaces Start, and Start replaces Dismiss, so the second tap of a double tap would undo the first.
    const isLocked = useHasJustChanged(timer === undefined, DOUBLE_TAP_INTERVAL_MS);

    // The banner has an ended timer's controls, so a small screen gives the card's height to the step.
    if (definition === null || (spareHeight < 0 && timer?.status === 'ended')) {
        return null;
    }
    return (
        <Card style={isCompact && styles.compactCard}>
            {isCompact ? <TimerReadout timer={definition} /> : <TimerDial timer={definition} />}
            <View style={[styles.buttons, !isCompact && styles.tallButtons, isLocked && styles.locked]}>
                {timer === undefined && removedTimer?.id === definition.id && (
                    <TimerButton
                        label="Undo"
                        accessibilityLabel="Undo reset"
                        variant="secondary"
                        icon="rotate-left"
                        onPress={() => restoreTimer(removedTimer)}
                    />
                )}
                {timer === undefined ? (
                    <TimerButton
                        label="Start timer"
                        accessibilityLabel={`Start timer: ${definition.label}`}
                        variant="primary"
                        icon="play"
                        onPress={() => dispatch(saveTimer(startTimer(definition, Date.now())))}
                    />
                ) : (
                    <TimerControls timer={timer} onRemove={removeWithUndo} />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    compactCard: {padding: 12, paddingTop: 8, gap: 8},
    buttons: {flexDirection: 'row', gap: 8},
    tallButtons: {minHeight: CONTROL_HEIGHT},
    locked: {pointerEvents: 'none'},
});
