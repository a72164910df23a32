import {type ReactElement, useCallback, useState} from 'react';
import {type LayoutRectangle, StyleSheet, useWindowDimensions, View} from 'react-native';
import {TIMER_BAR_HEIGHT, TimerBar} from '../../components/timers/TimerBar';
import {type Challenge, type Step} from '../../entities/challenge';
import {type Cook, getCurrentStep, getStepIndex} from '../../entities/cook';
import {type StepNote} from '../../entities/stepNote';
import {getStepTimerId} from '../../entities/timer';
import {useDependencies} from '../../hooks/useDependencies';
import {SCREEN_MARGIN} from '../../styles/metrics';
import {MAX_FONT_SCALE} from '../../styles/typography';
import {GetReadyPage} from './GetReadyPage';
import {NextStepLine} from './NextStepLine';
import {chooseStepLayout, DEFAULT_LAYOUT, type StepLayout} from './stepLayout';
import {StepPage} from './StepPage';

interface Props {
    cook: Cook;
    challenge: Challenge;
    isGettingReady: boolean;
    /** Of the current step. */
    newestNote: StepNote | undefined;
    /** `stepIndex` is null for Get ready. */
    onStepChange: (stepIndex: number | null) => void;
    /** Must keep its identity between renders. */
    onOpenSheet: (sheetName: 'overview' | 'picture' | 'notes' | 'timers' | 'customTimer') => void;
}

/** Get ready and the steps, with the rows below them. It divides the height between a step and those rows. */
export function StepPager({
    cook,
    challenge,
    isGettingReady,
    newestNote,
    onStepChange,
    onOpenSheet,
}: Props): ReactElement {
    const {Pager} = useDependencies();
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const [area, setArea] = useState<LayoutRectangle>();
    const [heightsByStepId, setHeightsByStepId] = useState<Record<string, number>>({});
    const saveInstructionsHeight = useCallback(
        (stepId: string, height: number) => setHeightsByStepId(heights => ({...heights, [stepId]: height})),
        [],
    );

    function getLayout(step: Step): StepLayout {
        const instructionsHeight = heightsByStepId[step.id];
        if (area === undefined || instructionsHeight === undefined) {
            return DEFAULT_LAYOUT;
        }
        return chooseStepLayout({
            availableHeight: area.height - TIMER_BAR_HEIGHT,
            contentWidth: area.width - 2 * SCREEN_MARGIN,
            instructionsHeight,
            fontScale,
            hasPicture: step.image !== null,
            hasTimer: step.timer_seconds !== null,
        });
    }

    const currentStepIndex = getStepIndex(cook, challenge);
    const currentStep = getCurrentStep(cook, challenge);
    const currentLayout = getLayout(currentStep);
    const isStepTimerInView = !isGettingReady && currentLayout.timer !== 'scrolling';
    const pages = [
        <GetReadyPage
            key="getReady"
            cookId={cook.id}
            servings={cook.servings}
            challenge={challenge}
            isCurrent={isGettingReady}
        />,
        ...challenge.steps.map((step, stepIndex) => (
            <StepPage
                key={`step/${step.id}`}
                cookId={cook.id}
                servings={cook.servings}
                challenge={challenge}
                step={step}
                stepIndex={stepIndex}
                layout={getLayout(step)}
                note={step === currentStep ? newestNote : undefined}
                onInstructionsLayout={saveInstructionsHeight}
                onOpenSheet={onOpenSheet}
            />
        )),
    ];

    return (
        <View onLayout={event => setArea(event.nativeEvent.layout)} style={styles.area}>
            <Pager
                pageIndex={isGettingReady ? 0 : currentStepIndex + 1}
                onPageChange={pageIndex => onStepChange(pageIndex === 0 ? null : pageIndex - 1)}>
                {pages}
            </Pager>
            <TimerBar
                omittedTimerId={isStepTimerInView ? getStepTimerId(cook.id, currentStep.id) : undefined}
                onTimerPress={() => onOpenSheet('timers')}
                onShowAll={() => onOpenSheet('timers')}
                onAddTimer={isGettingReady ? undefined : () => onOpenSheet('customTimer')}
            />
            {!isGettingReady && currentLayout.hasNextLine && (
                <NextStepLine
                    nextStep={challenge.steps[currentStepIndex + 1]}
                    onPress={() => onOpenSheet('overview')}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    area: {flex: 1},
});
