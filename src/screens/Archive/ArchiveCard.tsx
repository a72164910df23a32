import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {IconLabel} from '../../components/IconLabel';
import {Picture} from '../../components/Picture';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatArchiveDate} from '../../entities/archive';
import {type ChallengeSummary, DIFFICULTY_LABELS} from '../../entities/challenge';
import {formatDuration} from '../../entities/timeText';
import {useDependencies} from '../../hooks/useDependencies';

interface Props {
    challenge: ChallengeSummary;
    isCooked: boolean;
}

export function ArchiveCard({challenge, isCooked}: Props): ReactElement {
    const styles = useStyles();
    const {router} = useDependencies();

    function openChallenge(): void {
        router.push({name: 'Recipe/Detail', challengeId: challenge.id});
    }

    return (
        <Touchable onPress={openChallenge} style={styles.fill}>
            <Card hasPadding={false} style={styles.fill}>
                <Picture url={challenge.hero_image_url} style={styles.picture} />
                <View style={styles.body}>
                    <Text variant="caption" color="mutedText">
                        {formatArchiveDate(challenge.week_date)}
                    </Text>
                    <Text variant="heading" style={styles.title}>
                        {challenge.title}
                    </Text>
                    {challenge.technique !== null && (
                        <Text variant="caption" color="primary">
                            {challenge.technique.name}
                        </Text>
                    )}
                    <Text variant="captionBold" style={styles.difficulty}>
                        {DIFFICULTY_LABELS[challenge.difficulty]}
                    </Text>
                    <Text variant="caption" color="mutedText">
                        Active {formatDuration(challenge.active_minutes * 60)}
                    </Text>
                    <Text variant="caption" color="mutedText">
                        Total {formatDuration(challenge.total_minutes * 60)}
                    </Text>
                </View>
                {isCooked && (
                    <View style={styles.badge}>
                        <IconLabel icon="circle-check" text="Cooked" color="success" />
                    </View>
                )}
            </Card>
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    fill: {flexGrow: 1},
    picture: {aspectRatio: 4 / 3},
    body: {flexGrow: 1, padding: 12},
    title: {fontSize: 18, lineHeight: 23},
    difficulty: {marginTop: 'auto', paddingTop: 8},
    badge: {
        position: 'absolute',
        top: 8,
        left: 8,
        paddingHorizontal: 8,
        paddingVertical: 4,
        borderRadius: 14,
        backgroundColor: colors.surface,
    },
}));
