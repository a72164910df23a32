import {makeStyles} from '@rneui/themed';
import {type ReactElement, useRef} from 'react';
import {type LayoutChangeEvent, ScrollView} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useBlockTaps} from '../../components/TapGuard';
import {type Challenge} from '../../entities/challenge';
import {getStepIngredientLines} from '../../entities/ingredientLine';
import {useProfile} from '../../hooks/useProfile';
import {StepOverviewRow} from './StepOverviewRow';

interface Props {
    challenge: Challenge;
    servings: number;
    /** Null on Get ready. */
    currentStepIndex: number | null;
    onStepChange: (stepIndex: number | null) => void;
    onStop: () => void;
    onClose: () => void;
}

/** How much of the previous row shows above the current one, as a hint that the list scrolls. */
const PREVIOUS_ROW_VISIBLE_HEIGHT = 56;

/** Every step in full, to read ahead or to jump to. It opens at the current one. */
export function StepOverviewSheet({
    challenge,
    servings,
    currentStepIndex,
    onStepChange,
    onStop,
    onClose,
}: Props): ReactElement {
    const styles = useStyles();
    const [{units}] = useProfile();
    const blockTaps = useBlockTaps();
    const scrollViewRef = useRef<ScrollView>(null);

    function scrollToRow({nativeEvent: {layout}}: LayoutChangeEvent): void {
        scrollViewRef.current?.scrollTo({y: Math.max(0, layout.y - PREVIOUS_ROW_VISIBLE_HEIGHT), animated: false});
    }

    function selectStep(stepIndex: number | null): void {
        onStepChange(stepIndex);
        onClose();
    }

    function requestStop(): void {
        blockTaps();
        onStop();
    }

    return (
        <Sheet title="All steps" onClose={onClose}>
            <ScrollView ref={scrollViewRef} style={styles.list}>
                <StepOverviewRow
                    stepIndex={null}
                    text="Get ready"
                    lines={[]}
                    timerSeconds={null}
                    isCurrent={currentStepIndex === null}
                    onPress={() => selectStep(null)}
                />
                {challenge.steps.map((step, stepIndex) => (
                    <StepOverviewRow
                        key={step.id}
                        stepIndex={stepIndex}
                        text={step.text}
                        lines={getStepIngredientLines(challenge, step, {servings, units})}
                        timerSeconds={step.timer_seconds}
                        isCurrent={stepIndex === currentStepIndex}
                        onLayout={stepIndex === currentStepIndex ? scrollToRow : undefined}
                        onPress={() => selectStep(stepIndex)}
                    />
                ))}
            </ScrollView>
            <Button label="Stop cooking" variant="text" onPress={requestStop} />
        </Sheet>
    );
}

const useStyles = makeStyles(({colors}) => ({
    // The rows have their own horizontal padding.
    list: {marginHorizontal: -8, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border},
}));
