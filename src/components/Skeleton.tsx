import {useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {type DimensionValue} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';

interface Props {
    height: number;
    width?: DimensionValue;
    radius?: number;
}

/** One block of a loading layout. The Skeleton of React Native Elements keeps its animation running after unmounting. */
export function Skeleton({height, width = '100%', radius = 8}: Props): ReactElement {
    const {colors} = useTheme().theme;
    const isMotionReduced = useReducedMotion();
    const shape = {width, height, borderRadius: radius, backgroundColor: colors.border};
    return <Animated.View aria-hidden style={[shape, !isMotionReduced && styles.pulse]} />;
}

const styles = css.create({
    pulse: {
        animationName: {to: {opacity: 0.5}},
        animationDuration: 900,
        animationDirection: 'alternate',
        animationIterationCount: 'infinite',
    },
});
