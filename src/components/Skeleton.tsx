import {Skeleton as ElementsSkeleton, makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {type DimensionValue} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

interface Props {
    height: number;
    width?: DimensionValue;
    radius?: number;
}

/** One block of a loading layout. */
export function Skeleton({height, width = '100%', radius = 8}: Props): ReactElement {
    const styles = useStyles();
    const isMotionReduced = useReducedMotion();
    return (
        <ElementsSkeleton
            aria-hidden
            animation={isMotionReduced ? 'none' : 'pulse'}
            style={[styles.block, {width, height, borderRadius: radius}]}
            skeletonStyle={styles.highlight}
        />
    );
}

const useStyles = makeStyles(({colors}) => ({
    block: {backgroundColor: colors.border},
    highlight: {backgroundColor: colors.softPrimary},
}));
