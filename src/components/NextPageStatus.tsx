import {useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useOfflineCause} from '../hooks/useOfflineCause';
import {type NextPage} from '../hooks/usePagedQuery';
import {Button} from './Button';
import {Text} from './Text';

interface Props {
    nextPage: NextPage;
}

/** Ends a list while its next page loads, or after that has failed. */
export function NextPageStatus({nextPage: {status, fetchPage}}: Props): ReactElement | null {
    const {colors} = useTheme().theme;
    const offlineCause = useOfflineCause();
    if (status === 'idle') {
        return null;
    }
    if (status === 'loading' && offlineCause === null) {
        return <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.status} />;
    }
    return (
        <View style={styles.status}>
            <Text variant="caption" color="mutedText">
                {offlineCause === null ? "We couldn't load any more just now." : `${offlineCause.remedy} to see more.`}
            </Text>
            {(offlineCause === null || offlineCause.isRetryable) && (
                <Button label="Retry" variant="text" onPress={fetchPage} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    status: {alignItems: 'center', paddingVertical: 12},
});
