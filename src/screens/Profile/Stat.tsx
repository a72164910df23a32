import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';

interface Props {
    icon: IconName;
    /** Null while it is unknown. */
    value: number | null;
    label: string;
    accessibilityLabel: string;
}

/** Three stats fit one row up to this. */
const MAX_STAT_FONT_SCALE = 1.5;

export function Stat({icon, value, label, accessibilityLabel}: Props): ReactElement {
    return (
        <View accessible role="group" aria-label={accessibilityLabel} style={styles.stat}>
            <View style={styles.value}>
                <Icon name={icon} size={18} color="primary" />
                <Text variant="title" role="none" maxFontSizeMultiplier={MAX_STAT_FONT_SCALE}>
                    {value ?? '–'}
                </Text>
            </View>
            <Text variant="caption" color="mutedText" maxFontSizeMultiplier={MAX_STAT_FONT_SCALE} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    stat: {flex: 1, alignItems: 'center'},
    value: {flexDirection: 'row', alignItems: 'center', gap: 8},
    label: {textAlign: 'center'},
});
