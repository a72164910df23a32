import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';

interface Props {
    stepIndex: number;
    stepCount: number;
    onStepChange: (stepIndex: number) => void;
    onFinish: () => void;
}

export function StepButtons({stepIndex, stepCount, onStepChange, onFinish}: Props): ReactElement {
    return (
        <View style={styles.row}>
            <Button
                label="Back"
                variant="secondary"
                isDisabled={stepIndex === 0}
                onPress={() => onStepChange(stepIndex - 1)}
                style={styles.back}
            />
            {stepIndex < stepCount - 1 ? (
                <Button label="Next" onPress={() => onStepChange(stepIndex + 1)} style={styles.forward} />
            ) : (
                <Button label="Finish" icon="check" onPress={onFinish} style={styles.forward} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 8},
    back: {flexGrow: 1},
    forward: {flexGrow: 3},
});
