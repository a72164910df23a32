import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

interface Props {
    children: ReactNode;
    /** What the longest label needs at the default text size. */
    minButtonWidth?: number;
}

/** Lays out buttons side by side at equal widths, or one above the other when large text needs the width. */
export function ButtonRow({children, minButtonWidth = 120}: Props): ReactElement {
    const flexBasis = minButtonWidth * useWindowDimensions().fontScale;
    return (
        <View style={styles.row}>
            {Children.map(children, button => (
                <View style={[styles.cell, {flexBasis}]}>{button}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    cell: {flexGrow: 1, flexShrink: 1},
});
