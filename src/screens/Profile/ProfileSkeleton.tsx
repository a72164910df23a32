import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Skeleton} from '../../components/Skeleton';
import {CARD_RADIUS} from '../../styles/metrics';
import {GridSkeleton} from './GridSkeleton';

export function ProfileSkeleton(): ReactElement {
    return (
        <>
            <View style={styles.header}>
                <Skeleton width={72} height={72} radius={36} />
                <View style={styles.lines}>
                    <Skeleton width="70%" height={24} />
                    <Skeleton width="50%" height={12} />
                </View>
            </View>
            <Skeleton height={88} radius={CARD_RADIUS} />
            <GridSkeleton />
        </>
    );
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', gap: 16},
    lines: {flex: 1, gap: 12},
});
