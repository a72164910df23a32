import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {useBlockTaps} from '../../components/TapGuard';
import {SCREEN_MARGIN} from '../../styles/metrics';

interface Props {
    isGettingReady: boolean;
    stepIndex: number;
    stepCount: number;
    /** `stepIndex` is null for Get ready. */
    onStepChange: (stepIndex: number | null) => void;
    onFinish: () => void;
}

const MIN_BOTTOM_PADDING = 12;

export function StepButtons({isGettingReady, stepIndex, stepCount, onStepChange, onFinish}: Props): ReactElement {
    const blockTaps = useBlockTaps();
    const rowStyle = [styles.row, {paddingBottom: Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING)}];

    function moveToStep(targetIndex: number | null): void {
        blockTaps();
        onStepChange(targetIndex);
    }

    function requestFinish(): void {
        blockTaps();
        onFinish();
    }

    if (isGettingReady) {
        return (
            <View style={rowStyle}>
                <Button
                    label={`Go to step ${stepIndex + 1}`}
                    onPress={() => moveToStep(stepIndex)}
                    style={styles.forward}
                />
            </View>
        );
    }
    return (
        <View style={rowStyle}>
            <Button
                label="Back"
                variant="secondary"
                onPress={() => moveToStep(stepIndex === 0 ? null : stepIndex - 1)}
                style={styles.back}
            />
            {stepIndex < stepCount - 1 ? (
                <Button label="Next" onPress={() => moveToStep(stepIndex + 1)} style={styles.forward} />
            ) : (
                <Button label="Finish" icon="check" onPress={requestFinish} style={styles.forward} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 2},
    back: {flexGrow: 1},
    forward: {flexGrow: 5, flexBasis: 80},
});
