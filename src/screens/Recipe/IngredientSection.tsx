import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IngredientChecklist} from '../../components/challenges/IngredientChecklist';
import {ListCard} from '../../components/ListCard';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {UnitsToggle} from '../../components/UnitsToggle';
import {type Challenge} from '../../entities/challenge';
import {getIngredientLines} from '../../entities/ingredientLine';
import {useProfile} from '../../hooks/useProfile';
import {useAppDispatch} from '../../hooks/useStore';
import {changeServings} from '../../store/cooks/cookThunks';
import {ServingsStepper} from './ServingsStepper';
import {ShoppingListButton} from './ShoppingListButton';
import {SwapRow} from './SwapRow';

interface Props {
    challenge: Challenge;
    servings: number;
}

/** The ingredients for `servings` in the user's units, and their swaps. */
export function IngredientSection({challenge, servings}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const [profile, updateProfile] = useProfile();
    const lines = getIngredientLines(challenge, {servings, units: profile.units});

    return (
        <>
            <Section
                title="Ingredients"
                action={<ShoppingListButton challenge={challenge} servings={servings} lines={lines} />}>
                <View style={styles.controls}>
                    <View style={styles.units}>
                        <UnitsToggle units={profile.units} onChange={units => updateProfile({units})} />
                    </View>
                    <ServingsStepper
                        servings={servings}
                        onChange={value => dispatch(changeServings(challenge.id, value))}
                    />
                </View>
                {servings !== challenge.servings && (
                    <Text variant="caption" color="mutedText">
                        Timers and pan sizes are written for {challenge.servings}, so go by the signs in each step.
                    </Text>
                )}
                <IngredientChecklist challengeId={challenge.id} lines={lines} />
            </Section>
            {challenge.swaps.length > 0 && (
                <Section title="Swaps">
                    <ListCard>
                        {challenge.swaps.map((swap, swapIndex) => (
                            <SwapRow key={swapIndex} swap={swap} lines={lines} />
                        ))}
                    </ListCard>
                </Section>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    controls: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    units: {flexGrow: 1},
});
