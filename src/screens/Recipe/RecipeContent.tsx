import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IngredientChecklist} from '../../components/challenges/IngredientChecklist';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {ListCard} from '../../components/ListCard';
import {Picture} from '../../components/Picture';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {UnitsToggle} from '../../components/UnitsToggle';
import {type Challenge, DIFFICULTY_LABELS, formatCookingTimes} from '../../entities/challenge';
import {getIngredientLines} from '../../entities/ingredientLine';
import {useProfile} from '../../hooks/useProfile';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTopBar} from '../../hooks/useTopBar';
import {selectServings} from '../../store/challenges/challengeSelectors';
import {changeServings} from '../../store/cooks/cookThunks';
import {LastReflection} from './LastReflection';
import {RecipeActions} from './RecipeActions';
import {ServingsStepper} from './ServingsStepper';
import {StepRow} from './StepRow';
import {useShareShoppingList} from './useShareShoppingList';

interface Props {
    recipe: Challenge;
}

export function RecipeContent({recipe}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const [profile, updateProfile] = useProfile();
    const servings = useAppSelector(state => selectServings(state, recipe));
    const lines = getIngredientLines(recipe, {servings, units: profile.units});
    const shareShoppingList = useShareShoppingList(recipe, servings, lines);
    useTopBar({button: {icon: 'share', label: 'Share shopping list', onPress: shareShoppingList}});

    return (
        <ScrollScreen
            header={<Picture url={recipe.hero_image_url} style={styles.picture} />}
            footer={<RecipeActions recipe={recipe} servings={servings} />}>
            <View style={styles.heading}>
                <Text variant="title">{recipe.title}</Text>
                <Text variant="caption" color="mutedText">
                    {DIFFICULTY_LABELS[recipe.difficulty]} · {formatCookingTimes(recipe)}
                </Text>
            </View>

            <View style={styles.controls}>
                <View style={styles.units}>
                    <UnitsToggle units={profile.units} onChange={units => updateProfile({units})} />
                </View>
                <ServingsStepper servings={servings} onChange={value => dispatch(changeServings(recipe.id, value))} />
            </View>
            {servings !== recipe.servings && (
                <Text variant="caption" color="mutedText">
                    Timers and pan sizes are written for {recipe.servings}, so go by the signs in each step.
                </Text>
            )}
            <Section title="Ingredients">
                <IngredientChecklist challengeId={recipe.id} lines={lines} />
            </Section>
            {recipe.equipment.length > 0 && (
                <Section title="Equipment">
                    <ChipGroup>
                        {recipe.equipment.map(({id, name}) => (
                            <Chip key={id}>{name}</Chip>
                        ))}
                    </ChipGroup>
                </Section>
            )}
            {/* It arrives after the recipe, so it sits below every control that it would otherwise move. */}
            <LastReflection challengeId={recipe.id} />
            <Section title="Steps">
                <ListCard>
                    {recipe.steps.map((step, stepIndex) => (
                        <StepRow key={step.id} step={step} stepIndex={stepIndex} />
                    ))}
                </ListCard>
            </Section>
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    picture: {aspectRatio: 5 / 2, marginBottom: 8},
    heading: {gap: 4},
    controls: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    units: {flexGrow: 1},
});
