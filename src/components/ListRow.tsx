import {type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CONTROL_HEIGHT} from '../styles/metrics';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
    title: string;
    subtitle?: string;
    leading?: ReactNode;
    /** A value or a control. It is outside the pressable area, and replaces the chevron. */
    trailing?: ReactNode;
    onPress?: () => void;
}

export function ListRow({title, subtitle, leading, trailing, onPress}: Props): ReactElement {
    const content = (
        <>
            {leading}
            <View style={styles.labels}>
                <Text variant="bodyBold">{title}</Text>
                {subtitle !== undefined && (
                    <Text variant="caption" color="mutedText">
                        {subtitle}
                    </Text>
                )}
            </View>
        </>
    );
    return (
        <View style={styles.row}>
            {onPress ? (
                <Touchable onPress={() => onPress()} style={styles.content}>
                    {content}
                    {!trailing && <Icon name="chevron-right" size={14} color="mutedText" />}
                </Touchable>
            ) : (
                <View style={styles.content}>{content}</View>
            )}
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16},
    content: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: CONTROL_HEIGHT,
        paddingVertical: 12,
    },
    labels: {flex: 1},
});
