import {useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useAppSelector} from '../hooks/useStore';
import {selectIsOnline} from '../store/connection/connectionSlice';
import {Button} from './Button';
import {Text} from './Text';

interface Props {
    /** False means that the page failed to load. */
    isLoading: boolean;
    onRetry: () => void;
}

/** Ends a list while its next page loads, or after that has failed. */
export function NextPageStatus({isLoading, onRetry}: Props): ReactElement {
    const {colors} = useTheme().theme;
    const isOnline = useAppSelector(selectIsOnline);
    if (isLoading && isOnline) {
        return <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.status} />;
    }
    return (
        <View style={styles.status}>
            <Text variant="caption" color="mutedText">
                {isOnline ? "We couldn't load any more just now." : 'Go online to see more.'}
            </Text>
            <Button label="Retry" variant="text" onPress={onRetry} />
        </View>
    );
}

const styles = StyleSheet.create({
    status: {alignItems: 'center', paddingVertical: 12},
});
