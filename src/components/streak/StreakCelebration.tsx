import {makeStyles} from '@rneui/themed';
import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import {formatStreakTitle} from '../../entities/streak';
import {useAppSelector} from '../../hooks/useStore';
import {
    selectDisplayedStreak,
    selectIsCurrentWeekCounted,
    selectStreakRecord,
} from '../../store/streak/streakSelectors';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {RecentWeeks} from './RecentWeeks';

const BADGE_SIZE = 52;

/** The streak just after a Finish. Reanimated skips the animation when the system reduces motion. */
export function StreakCelebration(): ReactElement {
    const styles = useStyles();
    const weekCount = useAppSelector(selectDisplayedStreak);
    const {best_streak} = useAppSelector(selectStreakRecord);
    // False when Finish was pressed before Friday midnight and confirmed after it.
    const isCurrentWeekCounted = useAppSelector(selectIsCurrentWeekCounted);
    const badgeScale = useSharedValue(0.3);
    const badgeStyle = useAnimatedStyle(() => ({transform: [{scale: badgeScale.value}]}));
    const isBestStreak = weekCount > 1 && weekCount === best_streak;

    useEffect(() => badgeScale.set(withSpring(1, {duration: 500, dampingRatio: 0.5})), [badgeScale]);

    return (
        <Card aria-live="polite">
            <View style={styles.header}>
                <Animated.View style={[styles.badge, badgeStyle]}>
                    <Icon name="fire" size={26} color="onAccent" />
                </Animated.View>
                <View style={styles.labels}>
                    <Text variant="heading">{formatStreakTitle(weekCount)}</Text>
                    <Text variant="caption" color="mutedText">
                        {isBestStreak && 'Your best yet. '}
                        Cook {isCurrentWeekCounted ? 'next week' : 'again by Friday'} to make it {weekCount + 1}.
                    </Text>
                </View>
            </View>
            <RecentWeeks />
        </Card>
    );
}

const useStyles = makeStyles(({colors}) => ({
    header: {flexDirection: 'row', alignItems: 'center', gap: 12},
    badge: {
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: BADGE_SIZE / 2,
        backgroundColor: colors.accent,
    },
    labels: {flex: 1},
}));
