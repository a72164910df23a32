import {memo, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {type Challenge} from '../../entities/challenge';
import {formatLineAmount, getIngredientLines} from '../../entities/ingredientLine';
import {useProfile} from '../../hooks/useProfile';
import {useAppDispatch} from '../../hooks/useStore';
import {playTimerSoundSample} from '../../store/timers/timerAlarm';
import {SCREEN_MARGIN} from '../../styles/metrics';
import {PreparationChecklist} from './PreparationChecklist';
import {ReadyTimeCard} from './ReadyTimeCard';

interface Props {
    cookId: string;
    servings: number;
    challenge: Challenge;
    isCurrent: boolean;
}

function GetReadyPageContent({cookId, servings, challenge, isCurrent}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const [{units}] = useProfile();
    const ingredientItems = getIngredientLines(challenge, {servings, units})
        .filter(line => line.preparation !== null)
        .map(line => ({
            id: `ingredient/${line.id}`,
            amount: formatLineAmount(line),
            text: `${line.name}, ${line.preparation}`,
        }));
    const equipmentItems = challenge.equipment.map(({id, name}) => ({id: `equipment/${id}`, amount: '', text: name}));
    return (
        <View style={styles.page}>
            <ScrollView contentContainerStyle={styles.content}>
                <ReadyTimeCard challenge={challenge} isInView={isCurrent} />
                <PreparationChecklist
                    title="Prepare"
                    cookId={cookId}
                    challengeId={challenge.id}
                    items={ingredientItems}
                />
                <PreparationChecklist
                    title="Get out"
                    cookId={cookId}
                    challengeId={challenge.id}
                    items={equipmentItems}
                />
            </ScrollView>
            <Button
                label="Hear the timer sound"
                variant="text"
                icon="volume-high"
                onPress={() => dispatch(playTimerSoundSample())}
            />
        </View>
    );
}

/** The page before the first step. */
export const GetReadyPage = memo(GetReadyPageContent);

const styles = StyleSheet.create({
    page: {flex: 1},
    content: {gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4},
});
