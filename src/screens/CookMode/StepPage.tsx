import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {StepTimer} from '../../components/timers/StepTimer';
import {type Challenge, type Step} from '../../entities/challenge';
import {getStepIngredientLines} from '../../entities/ingredientLine';
import {type StepNote} from '../../entities/stepNote';
import {defineStepTimer} from '../../entities/timer';
import {useProfile} from '../../hooks/useProfile';
import {SCREEN_MARGIN} from '../../styles/metrics';
import {StepAmounts} from './StepAmounts';
import {STEP_GAP, type StepLayout} from './stepLayout';
import {StepNotePreview} from './StepNotePreview';
import {StepPicture} from './StepPicture';
import {StepScrollView} from './StepScrollView';

interface Props {
    cookId: string;
    servings: number;
    challenge: Challenge;
    step: Step;
    stepIndex: number;
    layout: StepLayout;
    note: StepNote | undefined;
    onInstructionsLayout: (stepId: string, height: number) => void;
    onOpenSheet: (sheetName: 'picture' | 'notes') => void;
}

const TIMER_BOTTOM_MARGIN = 4;

function StepPageContent({
    cookId,
    servings,
    challenge,
    step,
    stepIndex,
    layout,
    note,
    onInstructionsLayout,
    onOpenSheet,
}: Props): ReactElement {
    const [{units}] = useProfile();
    const lines = getStepIngredientLines(challenge, step, {servings, units});
    const timerDefinition = defineStepTimer(cookId, stepIndex, step);
    const timer = timerDefinition && (
        <View style={styles.timer}>
            <StepTimer definition={timerDefinition} isCompact={layout.timer !== 'full'} />
        </View>
    );
    return (
        <View style={styles.page}>
            <StepScrollView>
                <View
                    testID="StepInstructions"
                    onLayout={event => onInstructionsLayout(step.id, event.nativeEvent.layout.height)}
                    style={styles.instructions}>
                    <Text variant="step">{step.text}</Text>
                    {lines.length > 0 && <StepAmounts lines={lines} />}
                </View>
                {layout.timer === 'scrolling' && timer}
                {step.image && (
                    <StepPicture image={step.image} size={layout.picture} onPress={() => onOpenSheet('picture')} />
                )}
                {layout.hasNote && note && <StepNotePreview note={note} onPress={() => onOpenSheet('notes')} />}
            </StepScrollView>
            {layout.timer !== 'scrolling' && timer}
        </View>
    );
}

/** The pager mounts every step, so the props hold nothing that a step change replaces, such as the cook. */
export const StepPage = memo(StepPageContent);

const styles = StyleSheet.create({
    page: {flex: 1, gap: STEP_GAP - TIMER_BOTTOM_MARGIN, paddingHorizontal: SCREEN_MARGIN},
    instructions: {gap: STEP_GAP},
    timer: {marginBottom: TIMER_BOTTOM_MARGIN},
});
