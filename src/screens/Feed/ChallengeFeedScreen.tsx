import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FeedList} from '../../components/submissions/FeedList';
import {Text} from '../../components/Text';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useAppSelector} from '../../hooks/useStore';
import {selectChallengeSummary} from '../../store/challenges/challengesSlice';

interface Props {
    challengeId: string;
}

export function ChallengeFeedScreen({challengeId}: Props): ReactElement {
    const closeScreen = useCloseScreen();
    const challenge = useAppSelector(state => selectChallengeSummary(state, challengeId));
    const header = challenge && (
        <View style={styles.header}>
            <Text variant="title">{challenge.title}</Text>
            {challenge.technique !== null && (
                <Text color="mutedText">We asked: {challenge.technique.reflection_question}</Text>
            )}
        </View>
    );
    const emptyState = (
        <EmptyState icon="camera" title="No dishes yet" message="Cook it and be the first to post.">
            <Button label="Go back" variant="secondary" onPress={closeScreen} />
        </EmptyState>
    );
    return <FeedList filter={{challengeId}} header={header} emptyState={emptyState} />;
}

const styles = StyleSheet.create({
    header: {gap: 4},
});
