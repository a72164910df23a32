import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Picture} from '../../components/Picture';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StreakCelebration} from '../../components/streak/StreakCelebration';
import {Text} from '../../components/Text';
import {type Challenge} from '../../entities/challenge';
import {useDependencies} from '../../hooks/useDependencies';
import {useTopBar} from '../../hooks/useTopBar';
import {CARD_RADIUS} from '../../styles/metrics';

interface Props {
    recipe: Challenge;
}

/** Replaces the steps once the cook is completed. */
export function CookSummary({recipe}: Props): ReactElement {
    const {router} = useDependencies();
    useTopBar({title: 'Finished'});
    return (
        <ScrollScreen footer={<Button label="Done" onPress={() => router.openTab('ThisWeek')} />}>
            <View style={styles.heading}>
                <Text variant="title" style={styles.text}>
                    Nicely cooked
                </Text>
                <Text color="mutedText" style={styles.text}>
                    {recipe.title}
                </Text>
            </View>
            <StreakCelebration />
            <Picture url={recipe.hero_image_url} style={styles.picture} />
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    heading: {gap: 4, paddingVertical: 12},
    text: {textAlign: 'center'},
    picture: {aspectRatio: 4 / 3, borderRadius: CARD_RADIUS},
});
