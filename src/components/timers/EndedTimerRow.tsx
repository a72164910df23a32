import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {type EndedTimer, extendTimer} from '../../entities/timer';
import {formatAlertTitle} from '../../entities/timerText';
import {useAppDispatch} from '../../hooks/useStore';
import {openTimerStep, removeTimer, updateTimer} from '../../store/timers/timerThunks';
import {CARD_RADIUS, MIN_TOUCH_SIZE} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {TimerButton} from './TimerButton';
import {useTimerReading} from './useTimerReading';

interface Props {
    timer: EndedTimer;
}

/** In a narrower window, Dismiss is an icon, which leaves the width to the timer's name. */
const MIN_DISMISS_LABEL_WINDOW_WIDTH = 360;

export function EndedTimerRow({timer}: Props): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const {statusText} = useTimerReading(timer);
    const isNarrow = useWindowDimensions().width < MIN_DISMISS_LABEL_WINDOW_WIDTH;
    return (
        <View style={styles.row}>
            <Touchable onPress={() => dispatch(openTimerStep(timer))} style={styles.summary}>
                <Text variant="bodyBold" color="onAccent" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                    {formatAlertTitle(timer)}
                </Text>
                <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1}>
                    {statusText}
                </Text>
            </Touchable>
            <View style={styles.buttons}>
                <TimerButton
                    label={isNarrow ? undefined : 'Dismiss'}
                    icon={isNarrow ? 'check' : undefined}
                    accessibilityLabel={`Dismiss ${timer.label} alert`}
                    variant="bannerPrimary"
                    onPress={() => dispatch(removeTimer(timer))}
                    isCompact
                />
                <TimerButton
                    label="+1 min"
                    accessibilityLabel={`+1 min on ${timer.label} alert`}
                    variant="bannerSecondary"
                    onPress={() => dispatch(updateTimer(timer.id, extendTimer))}
                    isCompact
                />
            </View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        padding: 8,
        borderRadius: CARD_RADIUS,
        backgroundColor: colors.accent,
    },
    summary: {flex: 1, paddingLeft: 8, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE},
    buttons: {flexDirection: 'row', gap: 6},
}));
