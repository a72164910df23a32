import {type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon, type IconName} from '../../components/Icon';
import {usePresence} from '../../components/presence/usePresence';
import {Text} from '../../components/Text';
import {type PresenceSummary} from '../../entities/presence';
import {type LiveQuery} from '../../hooks/useLiveQuery';
import {type OfflineCause, useOfflineCause} from '../../hooks/useOfflineCause';
import {useAppSelector} from '../../hooks/useStore';
import {selectEndedTimers} from '../../store/timers/timersSlice';
import {MIN_TOUCH_SIZE, SCREEN_MARGIN} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {PresenceAvatars} from './PresenceAvatars';

interface Props {
    challengeId: string;
    /** Null on Get ready. */
    stepIndex: number | null;
    onPress: () => void;
    /** Ends the row. */
    children: ReactNode;
}

/** Returns the reason why there is nobody to show. */
function getEmptyStatus(
    {currentData, error}: LiveQuery<PresenceSummary>,
    offlineCause: OfflineCause | null,
): {icon: IconName; message: string} {
    if (offlineCause !== null) {
        return offlineCause.isRetryable
            ? {icon: 'plug-circle-xmark', message: 'Offline. Steps and timers still work.'}
            : {icon: offlineCause.icon, message: 'Signed out. Timers still work.'};
    }
    if (error !== undefined) {
        return {icon: 'user-group', message: "Can't see who's cooking"};
    }
    return {
        icon: 'user-group',
        message: currentData === undefined ? 'Looking for other cooks…' : "It's just you for now",
    };
}

/** Has the same height in every state, so the step does not move when people join or leave. */
export function PresenceStrip({challengeId, stepIndex, onPress, children}: Props): ReactElement {
    const presence = usePresence(challengeId, stepIndex);
    const offlineCause = useOfflineCause();
    const hasEndedTimer = useAppSelector(state => selectEndedTimers(state).length > 0);
    const {icon, message} = getEmptyStatus(presence, offlineCause);

    // The banner of an ended timer takes its height from the strip, not from the step.
    if (hasEndedTimer) {
        return <View style={styles.spacer} />;
    }
    return (
        <View style={styles.strip}>
            {presence.currentData !== undefined && presence.currentData.totalCount > 0 ? (
                <View style={styles.presence}>
                    <PresenceAvatars summary={presence.currentData} onPress={onPress} />
                </View>
            ) : (
                <View style={styles.presence}>
                    <Icon name={icon} size={14} color="mutedText" />
                    <Text
                        variant="caption"
                        color="mutedText"
                        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                        style={styles.message}>
                        {message}
                    </Text>
                    {presence.error !== undefined && <Button label="Retry" variant="text" onPress={presence.refetch} />}
                </View>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {flexDirection: 'row', minHeight: MIN_TOUCH_SIZE, marginHorizontal: SCREEN_MARGIN, marginVertical: 4},
    presence: {flex: 1, flexDirection: 'row', alignItems: 'center'},
    spacer: {height: 8},
    message: {flex: 1, paddingLeft: 8},
});
