import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Skeleton} from '../../components/Skeleton';
import {GRID_COLUMN_COUNT, GRID_GAP, TILE_RADIUS} from '../../styles/metrics';

export function GridSkeleton(): ReactElement {
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.row}>
            {Array.from({length: GRID_COLUMN_COUNT}, (_, index) => (
                <View key={index} style={styles.cell}>
                    <Skeleton height={112} radius={TILE_RADIUS} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: GRID_GAP},
    cell: {flex: 1},
});
