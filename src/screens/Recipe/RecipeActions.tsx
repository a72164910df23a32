import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {type Challenge} from '../../entities/challenge';
import {type Cook, getStepIndex} from '../../entities/cook';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {confirmRestart} from '../../store/cooks/cookConfirmations';
import {selectActiveCook} from '../../store/cooks/cooksSlice';
import {startCook} from '../../store/cooks/cookThunks';

interface Props {
    challenge: Challenge;
    servings: number;
}

export function RecipeActions({challenge, servings}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const {router} = useDependencies();
    const cook = useAppSelector(state => selectActiveCook(state, challenge.id));

    function openCookMode(): void {
        const cookId = dispatch(startCook(challenge.id, servings));
        router.push({name: 'CookMode/Steps', cookId});
    }

    async function restartCook(activeCook: Cook): Promise<void> {
        if (await dispatch(confirmRestart(activeCook))) {
            openCookMode();
        }
    }

    if (cook === undefined) {
        return <Button label="Start" onPress={openCookMode} />;
    }
    return (
        <View style={styles.row}>
            <Button label="Start over" variant="secondary" onPress={() => restartCook(cook)} style={styles.restart} />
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
