import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {TechniqueCard} from '../../components/challenges/TechniqueCard';
import {Picture} from '../../components/Picture';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StreakCelebration} from '../../components/streak/StreakCelebration';
import {Text} from '../../components/Text';
import {type Challenge} from '../../entities/challenge';
import {CARD_RADIUS} from '../../styles/metrics';

interface Props {
    challenge: Challenge;
    onContinue: () => void;
}

export function FinishSummary({challenge, onContinue}: Props): ReactElement {
    return (
        <ScrollScreen footer={<Button label="Say how it went" onPress={onContinue} />}>
            <Picture url={challenge.hero_image_url} style={styles.picture} />
            <Text variant="title">{challenge.title}</Text>
            {challenge.technique !== null && <TechniqueCard label="You practised" technique={challenge.technique} />}
            <StreakCelebration />
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    // The picture takes the height that the other parts leave.
    picture: {flexGrow: 1, minHeight: 96, maxHeight: 400, borderRadius: CARD_RADIUS},
});
