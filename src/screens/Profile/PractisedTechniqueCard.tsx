import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Picture} from '../../components/Picture';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {type PractisedTechnique} from '../../entities/technique';
import {useDependencies} from '../../hooks/useDependencies';

interface Props {
    entry: PractisedTechnique;
}

export function PractisedTechniqueCard({entry: {technique, challenge, cookCount}}: Props): ReactElement {
    const {router} = useDependencies();
    return (
        <Card hasPadding={false}>
            <Touchable
                onPress={() => router.push({name: 'Recipe/Detail', challengeId: challenge.id})}
                style={styles.content}>
                <View style={styles.header}>
                    <Picture url={challenge.hero_image_url} style={styles.picture} />
                    <View style={styles.labels}>
                        <Text variant="heading" role="none">
                            {technique.name}
                        </Text>
                        <Text variant="caption" color="mutedText">
                            {challenge.title}
                        </Text>
                        <Text variant="captionBold" color="success">
                            Practised {cookCount === 1 ? 'once' : `${cookCount} times`}
                        </Text>
                    </View>
                </View>
                <Text>{technique.explanation}</Text>
            </Touchable>
        </Card>
    );
}

const styles = StyleSheet.create({
    content: {gap: 8, padding: 12},
    header: {flexDirection: 'row', alignItems: 'center', gap: 12},
    picture: {width: 72, height: 72, borderRadius: 12},
    labels: {flex: 1},
});
