import {useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {Icon, type IconName} from './Icon';

interface Props {
    icon: IconName;
}

const WIDTH = 190;
const HEIGHT = 140;
const LEAF_PATH = 'M0 0C4 -8 14 -9 21 0C14 8 4 7 0 0Z';

/** A plate on a striped cloth, seen from above, with `icon` on it. */
export function PlateIllustration({icon}: Props): ReactElement {
    const {colors} = useTheme().theme;
    return (
        <View aria-hidden>
            <Svg width={WIDTH} height={HEIGHT}>
                <G transform="rotate(-14 56 88)">
                    <Rect x={16} y={50} width={80} height={76} rx={6} fill={colors.softPrimary} />
                    {[26, 42, 58].map(x => (
                        <Rect key={x} x={x} y={50} width={4} height={76} fill={colors.primary} opacity={0.35} />
                    ))}
                </G>
                <Circle cx={98} cy={75} r={56} fill={colors.scrim} opacity={0.2} />
                <Circle cx={95} cy={70} r={56} fill={colors.surface} stroke={colors.border} strokeWidth={2} />
                <Circle cx={95} cy={70} r={41} fill={colors.background} stroke={colors.border} strokeWidth={2} />
                <Path d={LEAF_PATH} transform="translate(152 26) rotate(-28)" fill={colors.success} />
                <Path d={LEAF_PATH} transform="translate(162 42) rotate(38) scale(0.8)" fill={colors.success} />
                <Circle cx={166} cy={104} r={4} fill={colors.accent} />
                <Circle cx={156} cy={118} r={2.5} fill={colors.accent} />
            </Svg>
            <View style={[StyleSheet.absoluteFill, styles.iconLayer]}>
                <Icon name={icon} size={32} color="primary" />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    iconLayer: {alignItems: 'center', justifyContent: 'center'},
});
