import {type ReactElement} from 'react';
import {View} from 'react-native';
import {getStepTimerId} from '../../entities/timer';
import {useAppSelector} from '../../hooks/useStore';
import {selectTimers} from '../../store/timers/timersSlice';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {Chip} from '../Chip';
import {AlertAccessNotice} from './AlertAccessNotice';
import {TimerChipRow} from './TimerChipRow';

interface Props {
    cookId: string;
    currentStepId: string;
    onAddTimer: () => void;
}

/** Lists the timers of every cook, except those that the current step or the banner already shows. */
export function CookTimerBar({cookId, currentStepId, onAddTimer}: Props): ReactElement {
    const currentTimerId = getStepTimerId(cookId, currentStepId);
    const timers = useAppSelector(selectTimers).filter(({id, status}) => id !== currentTimerId && status !== 'ended');
    return (
        <View>
            <TimerChipRow timers={timers}>
                <Chip
                    icon="plus"
                    maxFontScale={MAX_FIXED_FONT_SCALE}
                    accessibilityLabel="Add a timer"
                    onPress={onAddTimer}>
                    Timer
                </Chip>
            </TimerChipRow>
            <AlertAccessNotice />
        </View>
    );
}
