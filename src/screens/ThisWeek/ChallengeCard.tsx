import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {IconLabel} from '../../components/IconLabel';
import {Picture} from '../../components/Picture';
import {Text} from '../../components/Text';
import {type ChallengeSummary, DIFFICULTY_LABELS, formatCookingTimes} from '../../entities/challenge';
import {formatWeekDate} from '../../entities/week';
import {ChallengeActions} from './ChallengeActions';

interface Props {
    challenge: ChallengeSummary;
}

export function ChallengeCard({challenge}: Props): ReactElement {
    const styles = useStyles();
    return (
        <Card hasPadding={false}>
            <Picture url={challenge.hero_image_url} style={styles.picture} />
            <View style={styles.weekBadge}>
                <Text variant="caption">Week of {formatWeekDate(challenge.week_date)}</Text>
            </View>
            <View style={styles.body}>
                <View style={styles.heading}>
                    <Text variant="title">{challenge.title}</Text>
                    <Text color="mutedText">{challenge.summary}</Text>
                </View>
                <View style={styles.details}>
                    <IconLabel icon="gauge-simple" text={DIFFICULTY_LABELS[challenge.difficulty]} />
                    <IconLabel icon="bowl-food" text={`Serves ${challenge.servings}`} />
                    <IconLabel icon="clock" text={formatCookingTimes(challenge)} />
                </View>
                <ChallengeActions challengeId={challenge.id} />
            </View>
        </Card>
    );
}

const useStyles = makeStyles(({colors}) => ({
    picture: {aspectRatio: 3 / 2},
    weekBadge: {
        position: 'absolute',
        top: 12,
        left: 12,
        maxWidth: '90%',
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: 18,
        backgroundColor: colors.surface,
    },
    body: {gap: 12, padding: 16},
    heading: {gap: 4},
    details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 8},
}));
