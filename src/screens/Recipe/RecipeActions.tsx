import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {type Challenge} from '../../entities/challenge';
import {getStepIndex} from '../../entities/cook';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectActiveCook} from '../../store/cooks/cooksSlice';
import {startCook, stopCook} from '../../store/cooks/cookThunks';

interface Props {
    challenge: Challenge;
    servings: number;
}

export function RecipeActions({challenge, servings}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const {dialogs, router} = useDependencies();
    const cook = useAppSelector(state => selectActiveCook(state, challenge.id));

    function openCookMode(): void {
        const cookId = dispatch(startCook(challenge.id, servings));
        router.push({name: 'CookMode/Steps', cookId});
    }

    async function confirmRestart(cookId: string): Promise<void> {
        const isConfirmed = await dialogs.requestConfirmation({
            title: 'Start over?',
            message: "You'll start from the beginning, and this recipe's timers will stop.",
            confirmLabel: 'Start over',
            cancelLabel: 'Cancel',
            isDestructive: true,
        });
        if (isConfirmed) {
            dispatch(stopCook(cookId));
            openCookMode();
        }
    }

    if (cook === undefined) {
        return <Button label="Start" onPress={openCookMode} />;
    }
    return (
        <View style={styles.row}>
            <Button
                label="Start over"
                variant="secondary"
                onPress={() => confirmRestart(cook.id)}
                style={styles.restart}
            />
            <Button
                label={`Resume step ${getStepIndex(cook, challenge) + 1}`}
                onPress={openCookMode}
                style={styles.resume}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 8},
    restart: {flex: 2},
    resume: {flex: 3},
});
