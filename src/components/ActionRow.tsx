import {type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

interface Props {
    leading?: ReactNode;
    /** The labels. */
    children: ReactNode;
    action: ReactNode;
}

/** With less width than this at the default text size, the action moves below the labels. */
const MIN_LABEL_WIDTH = 128;

/** Lays out labels beside an action, or above it when large text needs the width. */
export function ActionRow({leading, children, action}: Props): ReactElement {
    const flexBasis = MIN_LABEL_WIDTH * useWindowDimensions().fontScale;
    return (
        <View style={styles.row}>
            {leading}
            <View style={styles.content}>
                <View style={[styles.labels, {flexBasis}]}>{children}</View>
                {action}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12},
    content: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4},
    labels: {flexGrow: 1, flexShrink: 1},
});
