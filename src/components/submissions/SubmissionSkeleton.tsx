import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../Card';
import {Skeleton} from '../Skeleton';

export function SubmissionSkeleton(): ReactElement {
    return (
        <Card accessible role="progressbar" aria-label="Loading" hasPadding={false}>
            <View style={styles.author}>
                <Skeleton width={36} height={36} radius={18} />
                <Skeleton width="50%" height={14} />
            </View>
            <Skeleton height={240} radius={0} />
            <View style={styles.lines}>
                <Skeleton width="60%" height={20} />
                <Skeleton height={12} />
                <Skeleton width="80%" height={12} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    author: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16},
    lines: {gap: 12, padding: 16},
});
