import {useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {type NextPage} from '../hooks/usePagedQuery';
import {useAppSelector} from '../hooks/useStore';
import {selectIsOnline} from '../store/connection/connectionSlice';
import {Button} from './Button';
import {Text} from './Text';

interface Props {
    nextPage: NextPage;
}

/** Ends a list while its next page loads, or after that has failed. */
export function NextPageStatus({nextPage: {status, fetchPage}}: Props): ReactElement | null {
    const {colors} = useTheme().theme;
    const isOnline = useAppSelector(selectIsOnline);
    if (status === 'idle') {
        return null;
    }
    if (status === 'loading' && isOnline) {
        return <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.status} />;
    }
    return (
        <View style={styles.status}>
            <Text variant="caption" color="mutedText">
                {isOnline ? "We couldn't load any more just now." : 'Go online to see more.'}
            </Text>
            <Button label="Retry" variant="text" onPress={fetchPage} />
        </View>
    );
}

const styles = StyleSheet.create({
    status: {alignItems: 'center', paddingVertical: 12},
});
