import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AvatarStack} from '../../components/AvatarStack';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatBusiestStep, formatPresenceCounts, type PresenceSummary} from '../../entities/presence';

interface Props {
    /** Undefined until the first snapshot. */
    summary: PresenceSummary | undefined;
    onPress: () => void;
}

const MAX_AVATAR_COUNT = 3;

/** With less width than this at the default text size, the labels move below the avatars. */
const MIN_LABEL_WIDTH = 120;

export function CookingNowCard({summary, onPress}: Props): ReactElement {
    const styles = useStyles();
    const {fontScale} = useWindowDimensions();

    if (!summary?.totalCount) {
        const subtitle = summary === undefined ? 'Looking for other cooks…' : 'Nobody else right now';
        return (
            <ListCard>
                <ListRow title="Who's cooking now" subtitle={subtitle} leading={<IconTile icon="user-group" />} />
            </ListCard>
        );
    }
    const busiestStepText = formatBusiestStep(
        summary.groupMemberCount > 0 ? summary.people.slice(0, summary.groupMemberCount) : summary.people,
    );
    return (
        <Card hasPadding={false}>
            <Touchable onPress={() => onPress()} style={styles.row}>
                <AvatarStack people={summary.people.slice(0, MAX_AVATAR_COUNT)} />
                <View style={[styles.labels, {flexBasis: MIN_LABEL_WIDTH * fontScale}]}>
                    <Text variant="bodyBold">{formatPresenceCounts(summary)}</Text>
                    {busiestStepText !== null && (
                        <View style={styles.status}>
                            <View style={styles.liveIndicator} />
                            <Text variant="caption" color="mutedText" style={styles.statusText}>
                                {busiestStepText}
                            </Text>
                        </View>
                    )}
                </View>
            </Touchable>
        </Card>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, padding: 16},
    labels: {flexGrow: 1, flexShrink: 1},
    status: {flexDirection: 'row', alignItems: 'center', gap: 6},
    liveIndicator: {width: 8, height: 8, borderRadius: 4, backgroundColor: colors.success},
    statusText: {flex: 1},
}));
