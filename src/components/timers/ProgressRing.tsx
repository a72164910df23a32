import {useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {type Timer} from '../../entities/timer';

interface Props {
    size: number;
    strokeWidth: number;
    /** From 0 to 1, drawn clockwise from the top. */
    fraction: number;
    status: Timer['status'] | 'idle';
}

export function ProgressRing({size, strokeWidth, fraction, status}: Props): ReactElement {
    const {colors} = useTheme().theme;
    const center = size / 2;
    const radius = center - strokeWidth / 2;
    const circumference = 2 * Math.PI * radius;
    const circleProps = {cx: center, cy: center, r: radius, strokeWidth, fill: 'none'};
    return (
        <View aria-hidden>
            <Svg width={size} height={size}>
                <Circle {...circleProps} stroke={status === 'ended' ? colors.accent : colors.border} />
                {fraction > 0 && (
                    <Circle
                        {...circleProps}
                        stroke={status === 'paused' ? colors.mutedText : colors.primary}
                        strokeLinecap="round"
                        strokeDasharray={[circumference * fraction, circumference]}
                        transform={`rotate(-90 ${center} ${center})`}
                    />
                )}
            </Svg>
        </View>
    );
}
