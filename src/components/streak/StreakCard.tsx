import {type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {selectDisplayedStreak, selectIsCurrentWeekCounted} from '../../store/streak/streakSelectors';
import {Card} from '../Card';
import {IconTile} from '../IconTile';
import {Text} from '../Text';
import {RecentWeeks} from './RecentWeeks';
import {formatStreakHint, formatStreakTitle} from './streakText';

interface Props {
    /** Shown below the recent weeks. */
    children?: ReactNode;
}

/** The signed-in user's streak. */
export function StreakCard({children}: Props): ReactElement {
    const weekCount = useAppSelector(selectDisplayedStreak);
    const isCurrentWeekCounted = useAppSelector(selectIsCurrentWeekCounted);
    return (
        <Card>
            <View style={styles.header}>
                <IconTile icon="fire" />
                <View style={styles.labels}>
                    <Text variant="bodyBold">{formatStreakTitle(weekCount)}</Text>
                    <Text variant="caption" color="mutedText">
                        {formatStreakHint(weekCount, isCurrentWeekCounted)}
                    </Text>
                </View>
            </View>
            <RecentWeeks />
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', gap: 12},
    labels: {flex: 1},
});
