import {type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from './Text';

interface Props {
    title: string;
    /** A control at the end of the heading's row. */
    action?: ReactNode;
    children?: ReactNode;
}

export function Section({title, action, children}: Props): ReactElement {
    return (
        <View style={styles.section}>
            <View style={styles.header}>
                <Text variant="heading" style={styles.title}>
                    {title}
                </Text>
                {action}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {gap: 12, marginTop: 4},
    header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
    title: {flexGrow: 1, flexShrink: 1},
});
