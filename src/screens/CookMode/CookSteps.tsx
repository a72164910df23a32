import {type ReactElement, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useBlockTaps} from '../../components/TapGuard';
import {AlertAccessNotice} from '../../components/timers/AlertAccessNotice';
import {CustomTimerSheet} from '../../components/timers/CustomTimerSheet';
import {TimersSheet} from '../../components/timers/TimersSheet';
import {type Challenge} from '../../entities/challenge';
import {type Cook, formatCookProgress, getCurrentStep, getStepIndex} from '../../entities/cook';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTopBar} from '../../hooks/useTopBar';
import {useUnmountEffect} from '../../hooks/useUnmountEffect';
import {confirmFinish} from '../../store/cooks/cookConfirmations';
import {moveCookToStep} from '../../store/cooks/cookThunks';
import {getReadyClosed, getReadyOpened, selectIsGettingReady} from '../../store/cooks/getReadySlice';
import {usePrefetchStepNotesQuery} from '../../store/stepNotes/stepNotesApi';
import {SCREEN_MARGIN} from '../../styles/metrics';
import {CookPresenceSheet} from './CookPresenceSheet';
import {IngredientsSheet} from './IngredientsSheet';
import {PresenceStrip} from './PresenceStrip';
import {StepButtons} from './StepButtons';
import {StepNotesLink} from './StepNotesLink';
import {StepNotesSheet} from './StepNotesSheet';
import {StepOverviewSheet} from './StepOverviewSheet';
import {StepPager} from './StepPager';
import {StepPictureSheet} from './StepPictureSheet';
import {StepProgressBar} from './StepProgressBar';
import {useKeepAwake} from './useKeepAwake';
import {usePublishPosition} from './usePublishPosition';
import {useStepNotes} from './useStepNotes';

interface Props {
    cook: Cook;
    challenge: Challenge;
    onStop: () => void;
}

type SheetName = 'overview' | 'ingredients' | 'picture' | 'timers' | 'customTimer' | 'notes' | 'presence';

export function CookSteps({cook, challenge, onStop}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const blockTaps = useBlockTaps();
    const isGettingReady = useAppSelector(state => selectIsGettingReady(state, cook.id));
    const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
    const stepIndex = getStepIndex(cook, challenge);
    const visibleStepIndex = isGettingReady ? null : stepIndex;
    const step = getCurrentStep(cook, challenge);
    const stepReference = {challengeId: challenge.id, stepId: step.id};
    const noteList = useStepNotes(stepReference);
    const announcement = isGettingReady ? 'Get ready' : step.text;

    useKeepAwake();
    usePublishPosition(challenge.id, stepIndex);
    usePrefetchStepNotesQuery(challenge.steps.map(({id}) => ({challengeId: challenge.id, stepId: id})));
    // The button that opened this screen can be where Next is.
    useEffect(blockTaps, [blockTaps]);
    // A screen reader's focus stays on Next, so it would not read the new step.
    useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);
    useUnmountEffect(() => dispatch(getReadyClosed(cook.id)));
    useTopBar({
        title: isGettingReady ? 'Get ready' : formatCookProgress(cook, challenge),
        button: {icon: 'list', label: 'All steps', onPress: () => replaceSheet('overview')},
        secondaryButton: {icon: 'ingredients', label: 'All ingredients', onPress: () => replaceSheet('ingredients')},
    });

    function showStep(targetIndex: number | null): void {
        if (targetIndex === null) {
            dispatch(getReadyOpened(cook.id));
        } else {
            dispatch(moveCookToStep(cook.id, targetIndex));
        }
    }

    /** The top bar stays pressable above a sheet. Replacing the new timer's would lose what was typed in it. */
    function replaceSheet(sheetName: SheetName): void {
        setOpenSheet(openSheet === 'customTimer' ? openSheet : sheetName);
    }

    function closeSheet(): void {
        setOpenSheet(null);
    }

    return (
        <>
            <StepProgressBar stepIndex={visibleStepIndex} stepCount={challenge.steps.length} />
            <PresenceStrip
                challengeId={challenge.id}
                stepIndex={visibleStepIndex}
                onPress={() => setOpenSheet('presence')}>
                {!isGettingReady && <StepNotesLink list={noteList} onPress={() => setOpenSheet('notes')} />}
            </PresenceStrip>
            <View style={styles.notice}>
                <AlertAccessNotice />
            </View>
            <StepPager
                cook={cook}
                challenge={challenge}
                isGettingReady={isGettingReady}
                newestNote={
                    openSheet === 'notes' ? undefined : noteList.items.find(({job}) => job === undefined)?.message
                }
                onStepChange={showStep}
                onOpenSheet={setOpenSheet}
            />
            <StepButtons
                isGettingReady={isGettingReady}
                stepIndex={stepIndex}
                stepCount={challenge.steps.length}
                onStepChange={showStep}
                onFinish={() => dispatch(confirmFinish(cook))}
            />
            {openSheet === 'overview' && (
                <StepOverviewSheet
                    challenge={challenge}
                    servings={cook.servings}
                    currentStepIndex={visibleStepIndex}
                    onStepChange={showStep}
                    onStop={onStop}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'ingredients' && (
                <IngredientsSheet challenge={challenge} servings={cook.servings} onClose={closeSheet} />
            )}
            {openSheet === 'picture' && step.image && <StepPictureSheet image={step.image} onClose={closeSheet} />}
            {openSheet === 'notes' && (
                <StepNotesSheet
                    cookId={cook.id}
                    step={stepReference}
                    stepIndex={stepIndex}
                    list={noteList}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'presence' && (
                <CookPresenceSheet challengeId={challenge.id} stepIndex={visibleStepIndex} onClose={closeSheet} />
            )}
            {openSheet === 'timers' && (
                <TimersSheet onAddTimer={() => setOpenSheet('customTimer')} onClose={closeSheet} />
            )}
            {openSheet === 'customTimer' && (
                <CustomTimerSheet cookId={cook.id} stepIndex={stepIndex} onClose={closeSheet} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    notice: {paddingHorizontal: SCREEN_MARGIN},
});
