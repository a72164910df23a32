import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Text} from '../../components/Text';
import {StepTimer} from '../../components/timers/StepTimer';
import {type Challenge, type Step} from '../../entities/challenge';
import {type Cook} from '../../entities/cook';
import {getStepIngredientLines} from '../../entities/ingredientLine';
import {useProfile} from '../../hooks/useProfile';
import {SCREEN_MARGIN} from '../../styles/metrics';
import {StepScrollView} from './StepScrollView';

interface Props {
    cook: Cook;
    challenge: Challenge;
    step: Step;
    stepIndex: number;
}

/** One step. Its text and ingredients scroll when they do not fit, so that its timer stays in view. */
export function StepPage({cook, challenge, step, stepIndex}: Props): ReactElement {
    const [{units}] = useProfile();
    const lines = getStepIngredientLines(challenge, step, {servings: cook.servings, units});
    return (
        <View style={styles.page}>
            <StepScrollView>
                <Text variant="step">{step.text}</Text>
                {lines.length > 0 && (
                    <ChipGroup>
                        {lines.map(({id, amount, name, note}) => (
                            <Chip key={id}>
                                {amount !== '' && <Text variant="captionBold">{amount} </Text>}
                                {name}
                                {note !== null && `, ${note}`}
                            </Chip>
                        ))}
                    </ChipGroup>
                )}
            </StepScrollView>
            <StepTimer cookId={cook.id} stepIndex={stepIndex} step={step} />
        </View>
    );
}

const styles = StyleSheet.create({
    page: {flex: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN},
});
