import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName} from '../styles/colors';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props {
    icon: IconName;
    text: string;
    color?: ColorName;
}

export function IconLabel({icon, text, color}: Props): ReactElement {
    return (
        <View style={styles.row}>
            <Icon name={icon} size={14} color={color} />
            <Text variant="caption" color={color} style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%'},
    text: {flexShrink: 1},
});
