import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {AVATAR_OVERLAP, AvatarStack, STACKED_AVATAR_SIZE} from '../../components/AvatarStack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatGroupMemberNames, formatPresenceCounts, type PresenceSummary} from '../../entities/presence';
import {MIN_TOUCH_SIZE} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';

interface Props {
    summary: PresenceSummary;
    onPress: () => void;
}

/** The parent lays these out in a row. The avatars scroll when they do not fit, so that the counts stay in view. */
export function PresenceAvatars({summary, onPress}: Props): ReactElement {
    const styles = useStyles();
    const memberNames = formatGroupMemberNames(summary);
    return (
        <>
            <ScrollView horizontal bounces={false} showsHorizontalScrollIndicator={false} style={styles.avatars}>
                <Touchable aria-label="See who's cooking" onPress={() => onPress()} style={styles.button}>
                    <AvatarStack people={summary.people} outlineColor="background" />
                </Touchable>
            </ScrollView>
            <Touchable onPress={() => onPress()} style={[styles.button, styles.counts]}>
                {summary.unlistedCount > 0 && (
                    <View style={styles.overflowBadge}>
                        <Text variant="captionBold" maxFontSizeMultiplier={1}>
                            +{summary.unlistedCount}
                        </Text>
                    </View>
                )}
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
    avatars: {flexGrow: 0, borderTopRightRadius: MIN_TOUCH_SIZE / 2, borderBottomRightRadius: MIN_TOUCH_SIZE / 2},
    button: {flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE},
    counts: {flex: 1, minWidth: '66%'},
    overflowBadge: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: STACKED_AVATAR_SIZE,
        height: STACKED_AVATAR_SIZE,
        marginLeft: -AVATAR_OVERLAP,
        paddingHorizontal: 6,
        borderRadius: STACKED_AVATAR_SIZE / 2,
        borderWidth: 2,
        borderColor: colors.background,
        backgroundColor: colors.border,
    },
    labels: {flex: 1, paddingLeft: 6},
}));
