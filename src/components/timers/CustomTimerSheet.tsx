import {type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {getValidationMessage} from '../../entities/text';
import {startTimer, type TimerDefinition} from '../../entities/timer';
import {
    type DurationInput,
    MAX_TIMER_LABEL_LENGTH,
    timerDurationSchema,
    timerLabelSchema,
} from '../../entities/timerInput';
import {formatDuration} from '../../entities/timeText';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch} from '../../hooks/useStore';
import {saveTimer} from '../../store/timers/timerThunks';
import {Button} from '../Button';
import {ErrorMessage} from '../ErrorMessage';
import {Sheet} from '../Sheet';
import {TextField} from '../TextField';
import {DurationFields} from './DurationFields';

interface Props {
    cookId: string;
    stepIndex: number;
    onClose: () => void;
}

export function CustomTimerSheet({cookId, stepIndex, onClose}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const {dialogs} = useDependencies();
    // One id for the sheet's lifetime, so a double tap starts one timer.
    const [timerId] = useState(() => generateUuid());
    const [durationInput, setDurationInput] = useState<DurationInput>({hours: '', minutes: '', seconds: ''});
    const [labelInput, setLabelInput] = useState('');
    const [isSubmitted, setIsSubmitted] = useState(false);
    const durationError = getValidationMessage(timerDurationSchema, durationInput);
    const labelError = getValidationMessage(timerLabelSchema, labelInput);

    function submitTimer(): void {
        setIsSubmitted(true);
        if (durationError !== null || labelError !== null) {
            return;
        }
        const durationSeconds = timerDurationSchema.parse(durationInput);
        const definition: TimerDefinition = {
            id: timerId,
            cook_id: cookId,
            step_id: null,
            step_index: stepIndex,
            label: timerLabelSchema.parse(labelInput) || formatDuration(durationSeconds),
            duration_seconds: durationSeconds,
        };
        if (dispatch(saveTimer(startTimer(definition, Date.now())))) {
            onClose();
        }
    }

    async function confirmClose(): Promise<void> {
        const isConfirmed =
            labelInput.trim() === '' ||
            (await dialogs.requestConfirmation({
                title: 'Discard this timer?',
                message: "It hasn't been started.",
                confirmLabel: 'Discard',
                cancelLabel: 'Keep editing',
                isDestructive: true,
            }));
        if (isConfirmed) {
            onClose();
        }
    }

    return (
        <Sheet title="New timer" onClose={confirmClose}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
                <DurationFields value={durationInput} onChange={setDurationInput} />
                {isSubmitted && durationError !== null && <ErrorMessage text={durationError} />}
                <TextField
                    label="Name (optional)"
                    value={labelInput}
                    onChangeText={setLabelInput}
                    placeholder="Warm the bread"
                    errorMessage={labelError}
                    lengthLimit={MAX_TIMER_LABEL_LENGTH}
                    returnKeyType="go"
                    onSubmitEditing={submitTimer}
                />
            </ScrollView>
            <Button label="Start" accessibilityLabel="Start new timer" icon="play" onPress={submitTimer} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    fields: {gap: 12, paddingTop: 4},
});
