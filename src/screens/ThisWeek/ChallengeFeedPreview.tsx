import {type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Section} from '../../components/Section';
import {SectionButton} from '../../components/SectionButton';
import {ChallengeFeedLink} from '../../components/submissions/ChallengeFeedLink';
import {DishPicture} from '../../components/submissions/DishPicture';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useChallengeFeedPreview} from '../../hooks/useChallengeFeedPreview';
import {useDependencies} from '../../hooks/useDependencies';
import {SCREEN_MARGIN} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';

interface Props {
    challengeId: string;
}

/** Has no loading or error state, because the screen is complete without it. */
export function ChallengeFeedPreview({challengeId}: Props): ReactElement | null {
    const {router} = useDependencies();
    const submissions = useChallengeFeedPreview(challengeId);
    if (submissions === undefined) {
        return null;
    }
    // The whole list can still have submissions: the user's own, or older ones.
    if (submissions.length === 0) {
        return <ChallengeFeedLink challengeId={challengeId} submissions={submissions} />;
    }
    const action = (
        <SectionButton
            label="See all"
            accessibilityLabel="See all dishes"
            onPress={() => router.push({name: 'Feed/Challenge', challengeId})}
        />
    );
    return (
        <Section title="How it went for others" action={action}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.list}
                contentContainerStyle={styles.listContent}>
                {submissions.map(({id, display_name, photos}) => (
                    <Touchable
                        key={id}
                        aria-label={`${display_name}'s dish`}
                        onPress={() => router.push({name: 'Submission/Detail', submissionId: id})}
                        style={styles.tile}>
                        <DishPicture challengeId={challengeId} photo={photos[0]} style={styles.picture} />
                        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                            {display_name}
                        </Text>
                    </Touchable>
                ))}
            </ScrollView>
        </Section>
    );
}

const styles = StyleSheet.create({
    list: {marginHorizontal: -SCREEN_MARGIN},
    listContent: {gap: 8, paddingHorizontal: SCREEN_MARGIN},
    tile: {width: 104, gap: 4},
    picture: {aspectRatio: 1, borderRadius: 16},
});
