import {type ReactElement, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Footer} from '../../components/Footer';
import {PresenceSheet} from '../../components/presence/PresenceSheet';
import {usePresence} from '../../components/presence/usePresence';
import {CookTimerBar} from '../../components/timers/CookTimerBar';
import {CustomTimerSheet} from '../../components/timers/CustomTimerSheet';
import {type Challenge} from '../../entities/challenge';
import {type Cook, formatCookProgress, getCurrentStep, getStepIndex} from '../../entities/cook';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch} from '../../hooks/useStore';
import {useTopBar} from '../../hooks/useTopBar';
import {moveCookToStep} from '../../store/cooks/cookThunks';
import {usePrefetchStepNotesQuery} from '../../store/stepNotes/stepNotesApi';
import {SCREEN_MARGIN} from '../../styles/metrics';
import {IngredientsSheet} from './IngredientsSheet';
import {PresenceStrip} from './PresenceStrip';
import {StepButtons} from './StepButtons';
import {StepNotesHandle} from './StepNotesHandle';
import {StepNotesSheet} from './StepNotesSheet';
import {StepPage} from './StepPage';
import {StepProgressBar} from './StepProgressBar';
import {useConfirmFinish} from './useConfirmFinish';
import {useKeepAwake} from './useKeepAwake';
import {usePublishPosition} from './usePublishPosition';
import {useStepNotes} from './useStepNotes';

interface Props {
    cook: Cook;
    challenge: Challenge;
}

export function CookSteps({cook, challenge}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const {Pager} = useDependencies();
    const [openSheet, setOpenSheet] = useState<'ingredients' | 'customTimer' | 'notes' | 'presence' | null>(null);
    const confirmFinish = useConfirmFinish(cook);
    const currentStepIndex = getStepIndex(cook, challenge);
    const currentStep = getCurrentStep(cook, challenge);

    const stepReference = {challengeId: challenge.id, stepId: currentStep.id};
    const noteList = useStepNotes(stepReference);
    const presence = usePresence(challenge.id, currentStepIndex);

    useKeepAwake();
    usePublishPosition(challenge.id, currentStepIndex);
    usePrefetchStepNotesQuery(challenge.steps.map(({id}) => ({challengeId: challenge.id, stepId: id})));
    // A screen reader's focus stays on Next, so it would not read the new step.
    useEffect(() => AccessibilityInfo.announceForAccessibility(currentStep.text), [currentStep.text]);
    useTopBar({
        title: formatCookProgress(cook, challenge),
        // The top bar stays pressable above a sheet, and replacing that sheet would lose its typed text.
        button: {
            icon: 'ingredients',
            label: 'All ingredients',
            onPress: () => setOpenSheet(openSheet ?? 'ingredients'),
        },
    });

    function moveToStep(stepIndex: number): void {
        dispatch(moveCookToStep(cook.id, stepIndex));
    }

    function closeSheet(): void {
        setOpenSheet(null);
    }

    return (
        <>
            <StepProgressBar stepIndex={currentStepIndex} stepCount={challenge.steps.length} />
            <PresenceStrip presence={presence} onPress={() => setOpenSheet('presence')} />
            <Pager pageIndex={currentStepIndex} onPageChange={moveToStep}>
                {challenge.steps.map((step, stepIndex) => (
                    <StepPage key={step.id} cook={cook} challenge={challenge} step={step} stepIndex={stepIndex} />
                ))}
            </Pager>
            <View style={styles.timerBar}>
                <CookTimerBar
                    cookId={cook.id}
                    currentStepId={currentStep.id}
                    onAddTimer={() => setOpenSheet('customTimer')}
                />
            </View>
            <StepNotesHandle list={noteList} onOpen={() => setOpenSheet('notes')} />
            <Footer hasDivider={false}>
                <StepButtons
                    stepIndex={currentStepIndex}
                    stepCount={challenge.steps.length}
                    onStepChange={moveToStep}
                    onFinish={confirmFinish}
                />
            </Footer>
            {openSheet === 'ingredients' && (
                <IngredientsSheet challenge={challenge} servings={cook.servings} onClose={closeSheet} />
            )}
            {openSheet === 'notes' && (
                <StepNotesSheet
                    cookId={cook.id}
                    step={stepReference}
                    stepIndex={currentStepIndex}
                    list={noteList}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'presence' && (
                <PresenceSheet summary={presence.currentData} stepIndex={currentStepIndex} onClose={closeSheet} />
            )}
            {openSheet === 'customTimer' && (
                <CustomTimerSheet cookId={cook.id} stepIndex={currentStepIndex} onClose={closeSheet} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    timerBar: {paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8},
});
