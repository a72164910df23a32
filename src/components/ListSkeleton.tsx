import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from './Card';
import {Skeleton} from './Skeleton';

interface Props {
    rowCount?: number;
}

/** The loading layout of a `ListCard`. */
export function ListSkeleton({rowCount = 3}: Props): ReactElement {
    return (
        <Card accessible role="progressbar" aria-label="Loading" style={styles.card}>
            {Array.from({length: rowCount}, (_, index) => (
                <View key={index} style={styles.row}>
                    <Skeleton width={40} height={40} radius={20} />
                    <View style={styles.lines}>
                        <Skeleton width="70%" height={14} />
                        <Skeleton width="45%" height={12} />
                    </View>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {gap: 20},
    row: {flexDirection: 'row', alignItems: 'center', gap: 12},
    lines: {flex: 1, gap: 8},
});
