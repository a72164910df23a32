import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {TimerControls} from '../../components/timers/TimerControls';
import {TimerReadout} from '../../components/timers/TimerReadout';
import {type Timer} from '../../entities/timer';
import {formatTimerSource} from '../../entities/timerText';

interface Props {
    timer: Timer;
    onRemove: (timer: Timer) => void;
}

export function TimerCard({timer, onRemove}: Props): ReactElement {
    return (
        <Card>
            <View>
                <Text variant="heading">{timer.label}</Text>
                <Text variant="caption" color="mutedText">
                    {formatTimerSource(timer)}
                </Text>
            </View>
            <TimerReadout timer={timer} />
            <View style={styles.buttons}>
                <TimerControls timer={timer} onRemove={onRemove} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', gap: 8},
});
