import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Timer} from '../../entities/timer';
import {formatTimerSource} from '../../entities/timerText';
import {useAppSelector} from '../../hooks/useStore';
import {selectChallengeSummaries} from '../../store/challenges/challengesSlice';
import {selectCookById} from '../../store/cooks/cooksSlice';
import {MIN_TOUCH_SIZE} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {TimerControls} from './TimerControls';
import {TimerReadout} from './TimerReadout';

interface Props {
    timer: Timer;
    onOpenStep: (timer: Timer) => void;
    onRemove: (timer: Timer) => void;
}

export function TimerCard({timer, onOpenStep, onRemove}: Props): ReactElement {
    const cook = useAppSelector(state => selectCookById(state, timer.cook_id));
    const challenge = useAppSelector(selectChallengeSummaries).find(({id}) => id === cook?.challenge_id);
    return (
        <Card style={styles.card}>
            <View>
                <Text variant="bodyBold" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                    {timer.label}
                </Text>
                <Text variant="caption" color="mutedText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                    {formatTimerSource(timer)}
                    {challenge && ` · ${challenge.title}`}
                </Text>
            </View>
            <View style={styles.row}>
                <TimerReadout timer={timer} layout="stacked" />
                {timer.step_id !== null && cook?.status === 'in_progress' && (
                    <Touchable
                        aria-label={`Go to step: ${timer.label}`}
                        onPress={() => onOpenStep(timer)}
                        style={styles.link}>
                        <Text variant="captionBold" color="primary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                            Step {timer.step_index + 1}
                        </Text>
                        <Icon name="chevron-right" size={12} color="primary" />
                    </Touchable>
                )}
            </View>
            <View style={styles.row}>
                <TimerControls timer={timer} onRemove={onRemove} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {gap: 8, padding: 12},
    row: {flexDirection: 'row', gap: 6},
    link: {flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 4},
});
