import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {encode} from 'uqr';
import {LIGHT_PALETTE} from '../../styles/colors';
import {CONTROL_RADIUS} from '../../styles/metrics';

interface Props {
    text: string;
    accessibilityLabel: string;
}

const SIZE = 232;

/** The margin that ISO/IEC 18004 requires. */
const QUIET_ZONE_MODULE_COUNT = 4;

/** Returns the SVG path data of one unit square for each dark module. */
function buildPathData(modules: boolean[][]): string {
    return modules.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
}

/** Dark on light in both themes, because some scanners cannot read an inverted code. */
export function QrCode({text, accessibilityLabel}: Props): ReactElement {
    const {size, data} = useMemo(() => encode(text, {ecc: 'M', border: QUIET_ZONE_MODULE_COUNT}), [text]);
    return (
        <View accessible role="img" aria-label={accessibilityLabel} style={styles.frame}>
            <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
                <Path d={buildPathData(data)} fill={LIGHT_PALETTE.text} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {alignSelf: 'center', borderRadius: CONTROL_RADIUS, backgroundColor: LIGHT_PALETTE.surface},
});
