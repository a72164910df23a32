import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Picture} from '../../components/Picture';
import {Text} from '../../components/Text';
import {
    type Challenge,
    DIFFICULTY_LABELS,
    formatAllergens,
    formatCookingTimes,
    formatDiet,
    shouldStartDayBefore,
} from '../../entities/challenge';
import {useHeroAspectRatio} from '../../hooks/useHeroAspectRatio';
import {CARD_RADIUS} from '../../styles/metrics';

interface Props {
    challenge: Challenge;
}

/** The dish, and what decides whether and when to cook it. */
export function RecipeHeader({challenge}: Props): ReactElement {
    const aspectRatio = useHeroAspectRatio();
    const chips = [
        {text: shouldStartDayBefore(challenge) ? 'Start the day before' : null, icon: 'moon', color: 'text'} as const,
        {text: formatDiet(challenge), icon: 'leaf', color: 'success'} as const,
        {text: formatAllergens(challenge), icon: undefined, color: 'text'} as const,
    ].filter(({text}) => text !== null);
    return (
        <>
            <Picture url={challenge.hero_image_url} style={[styles.picture, {aspectRatio}]} />
            <View style={styles.heading}>
                <Text variant="title">{challenge.title}</Text>
                <Text variant="caption" color="mutedText">
                    {DIFFICULTY_LABELS[challenge.difficulty]} · {formatCookingTimes(challenge)}
                </Text>
            </View>
            {chips.length > 0 && (
                <ChipGroup>
                    {chips.map(({text, icon, color}) => (
                        <Chip key={text} icon={icon} color={color}>
                            {text}
                        </Chip>
                    ))}
                </ChipGroup>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    picture: {borderRadius: CARD_RADIUS},
    heading: {gap: 4},
});
