import {makeStyles} from '@rneui/themed';
import {type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {IconLabel} from '../../components/IconLabel';
import {Picture} from '../../components/Picture';
import {Text} from '../../components/Text';
import {
    type ChallengeSummary,
    DIFFICULTY_LABELS,
    formatCookingTimes,
    shouldStartDayBefore,
} from '../../entities/challenge';
import {formatWeekEnd} from '../../entities/release';
import {useHeroAspectRatio} from '../../hooks/useHeroAspectRatio';
import {useAppSelector} from '../../hooks/useStore';
import {selectCalendarUpdatedAtMs, selectCurrentWeekDate} from '../../store/calendar/calendarSlice';
import {type ColorName} from '../../styles/colors';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';

interface Props {
    challenge: ChallengeSummary;
    /** Shown on the picture. */
    badge: {icon: IconName; text: string; color: ColorName};
    subtitle: string;
    /** Lowers the picture, so that more of what follows the card is in view. */
    isCompact?: boolean;
    /** The buttons. */
    children: ReactNode;
}

/** What the challenge's card shows in every state. */
export function ChallengeCardLayout({challenge, badge, subtitle, isCompact, children}: Props): ReactElement {
    const styles = useStyles();
    const aspectRatio = useHeroAspectRatio(isCompact);
    const nowMs = useAppSelector(selectCalendarUpdatedAtMs);
    const isCurrentWeek = useAppSelector(selectCurrentWeekDate) === challenge.week_date;
    return (
        <Card hasPadding={false}>
            <Picture url={challenge.hero_image_url} style={{aspectRatio}} />
            <View style={styles.badge}>
                <Icon name={badge.icon} size={14} color={badge.color} />
                <Text
                    variant="captionBold"
                    color={badge.color}
                    maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                    style={styles.badgeText}>
                    {badge.text}
                </Text>
            </View>
            <View style={styles.body}>
                <View style={styles.heading}>
                    <Text variant="title">{challenge.title}</Text>
                    <Text color="mutedText">{subtitle}</Text>
                </View>
                <View style={styles.details}>
                    <IconLabel icon="gauge-simple" text={DIFFICULTY_LABELS[challenge.difficulty]} />
                    <IconLabel icon="bowl-food" text={`Serves ${challenge.servings}`} />
                    {isCurrentWeek && <IconLabel icon="hourglass-half" text={`Ends ${formatWeekEnd(nowMs)}`} />}
                    <IconLabel icon="clock" text={formatCookingTimes(challenge)} />
                    {shouldStartDayBefore(challenge) && <IconLabel icon="moon" text="Start the day before" />}
                </View>
                <ButtonRow minButtonWidth={150}>{children}</ButtonRow>
            </View>
        </Card>
    );
}

const useStyles = makeStyles(({colors}) => ({
    badge: {
        position: 'absolute',
        top: 12,
        left: 12,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        maxWidth: '92%',
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: 18,
        backgroundColor: colors.surface,
    },
    badgeText: {flexShrink: 1},
    body: {gap: 12, padding: 16},
    heading: {gap: 4},
    details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 8},
}));
