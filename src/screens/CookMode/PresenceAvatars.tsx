import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {AVATAR_INTERVAL, AvatarStack, getAvatarStackWidth, STACKED_AVATAR_SIZE} from '../../components/AvatarStack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatGroupMemberNames, formatPresenceCounts, type PresenceSummary} from '../../entities/presence';
import {MIN_TOUCH_SIZE} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';

interface Props {
    summary: PresenceSummary;
    onPress: () => void;
}

const VISIBLE_AVATAR_COUNT = 3;

/** The parent lays these out in a row. The remaining avatars and "+n" scroll into view, and the counts do not move. */
export function PresenceAvatars({summary, onPress}: Props): ReactElement {
    const styles = useStyles();
    const memberNames = formatGroupMemberNames(summary);
    return (
        <>
            <ScrollView
                horizontal
                bounces={false}
                snapToInterval={AVATAR_INTERVAL}
                showsHorizontalScrollIndicator={false}
                style={styles.avatars}>
                <Touchable aria-label="See who's cooking" onPress={() => onPress()} style={styles.button}>
                    <AvatarStack people={summary.people} outlineColor="background" />
                    {summary.unlistedCount > 0 && (
                        <View style={styles.overflowBadge}>
                            <Text variant="captionBold" maxFontSizeMultiplier={1}>
                                +{summary.unlistedCount}
                            </Text>
                        </View>
                    )}
                </Touchable>
            </ScrollView>
            <Touchable onPress={() => onPress()} style={[styles.button, styles.counts]}>
                <View style={styles.labels}>
                    {memberNames !== null && (
                        <Text variant="captionBold" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} numberOfLines={1}>
                            {memberNames}
                        </Text>
                    )}
                    <Text
                        variant="caption"
                        color="mutedText"
                        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                        numberOfLines={memberNames === null ? 2 : 1}>
                        {formatPresenceCounts(summary)}
                    </Text>
                </View>
            </Touchable>
        </>
    );
}

const useStyles = makeStyles(({colors}) => ({
    avatars: {
        flexGrow: 0,
        flexShrink: 0,
        maxWidth: getAvatarStackWidth(VISIBLE_AVATAR_COUNT),
        borderTopRightRadius: MIN_TOUCH_SIZE / 2,
        borderBottomRightRadius: MIN_TOUCH_SIZE / 2,
    },
    button: {flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE},
    counts: {flex: 1},
    overflowBadge: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: STACKED_AVATAR_SIZE,
        height: STACKED_AVATAR_SIZE,
        paddingHorizontal: 6,
        borderRadius: STACKED_AVATAR_SIZE / 2,
        borderWidth: 2,
        borderColor: colors.background,
        backgroundColor: colors.border,
    },
    labels: {flex: 1, paddingLeft: 8},
}));
