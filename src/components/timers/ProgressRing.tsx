import {useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {type Timer} from '../../entities/timer';
import {Icon} from '../Icon';

interface Props {
    size: number;
    /** From 0 to 1, drawn clockwise from the top. */
    fraction: number;
    status: Timer['status'] | 'idle';
}

export function ProgressRing({size, fraction, status}: Props): ReactElement {
    const {colors} = useTheme().theme;
    const color = status === 'paused' ? 'mutedText' : 'primary';
    const strokeWidth = size / 8;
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
                        stroke={colors[color]}
                        strokeLinecap="round"
                        strokeDasharray={[circumference * fraction, circumference]}
                        transform={`rotate(-90 ${center} ${center})`}
                    />
                )}
            </Svg>
            <View style={[StyleSheet.absoluteFill, styles.center]}>
                <Icon name={status === 'paused' ? 'pause' : 'stopwatch'} size={size / 3} color={color} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    center: {alignItems: 'center', justifyContent: 'center'},
});
