import {type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MAX_FIXED_FONT_SCALE} from '../styles/typography';
import {type IconName} from './Icon';
import {PlateIllustration} from './PlateIllustration';
import {Text} from './Text';

interface Props {
    icon: IconName;
    title: string;
    message: string;
    /** The buttons for the next step. */
    children?: ReactNode;
}

export function EmptyState({icon, title, message, children}: Props): ReactElement {
    const minWidth = useWindowDimensions().fontScale > MAX_FIXED_FONT_SCALE ? '100%' : 200;
    return (
        <View style={styles.container}>
            <PlateIllustration icon={icon} />
            <Text variant="heading" style={styles.text}>
                {title}
            </Text>
            <Text color="mutedText" style={styles.text}>
                {message}
            </Text>
            <View style={[styles.actions, {minWidth}]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 16},
    text: {maxWidth: 320, textAlign: 'center'},
    actions: {gap: 8, marginTop: 8},
});
