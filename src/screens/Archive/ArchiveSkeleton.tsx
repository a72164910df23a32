import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Skeleton} from '../../components/Skeleton';
import {CONTROL_HEIGHT, CONTROL_RADIUS} from '../../styles/metrics';

const CARD_COUNT = 4;

export function ArchiveSkeleton(): ReactElement {
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.grid}>
            <Skeleton height={CONTROL_HEIGHT} radius={CONTROL_RADIUS} />
            {Array.from({length: CARD_COUNT}, (_, index) => (
                <Card key={index} hasPadding={false} style={styles.card}>
                    <Skeleton height={128} radius={0} />
                    <View style={styles.lines}>
                        <Skeleton width="50%" height={12} />
                        <Skeleton width="90%" height={18} />
                        <Skeleton width="70%" height={12} />
                    </View>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
    card: {flexGrow: 1, flexBasis: '40%'},
    lines: {gap: 12, padding: 12, paddingBottom: 20},
});
