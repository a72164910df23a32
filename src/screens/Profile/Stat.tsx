import {type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';

interface Props {
    icon: IconName;
    /** Null while it is unknown. */
    value: number | null;
    label: string;
    accessibilityLabel: string;
}

const MIN_WIDTH = 80;

export function Stat({icon, value, label, accessibilityLabel}: Props): ReactElement {
    const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;
    return (
        <View accessible role="group" aria-label={accessibilityLabel} style={[styles.stat, {flexBasis}]}>
            <View style={styles.value}>
                <Icon name={icon} size={18} color="primary" />
                <Text variant="title" role="none">
                    {value ?? '–'}
                </Text>
            </View>
            <Text variant="caption" color="mutedText" style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    stat: {flexGrow: 1, alignItems: 'center'},
    value: {flexDirection: 'row', alignItems: 'center', gap: 8},
    label: {textAlign: 'center'},
});
