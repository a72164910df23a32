import {type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface Props {
    children: ReactNode;
}

/** Lays out chips in rows that wrap. */
export function ChipGroup({children}: Props): ReactElement {
    return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
    group: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
});
