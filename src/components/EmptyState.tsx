import {type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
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
    return (
        <View style={styles.container}>
            <PlateIllustration icon={icon} />
            <Text variant="heading" style={styles.text}>
                {title}
            </Text>
            <Text color="mutedText" style={styles.text}>
                {message}
            </Text>
            <View style={styles.actions}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 16},
    text: {maxWidth: 320, textAlign: 'center'},
    actions: {minWidth: 200, gap: 8, marginTop: 8},
});
