import {useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';

/** The progress of an action that was started from a menu, where no button can show it. */
export function PendingNotice(): ReactElement {
    const {colors} = useTheme().theme;
    return (
        <View aria-live="polite" style={styles.row}>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <Text variant="caption" color="mutedText">
                Updating the group…
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8},
});
