import {useTheme} from '@rneui/themed';
import {type ReactElement, useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

/** Returns the `refreshControl` of a scroll view or a list. Its spinner shows until `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
    const {colors} = useTheme().theme;
    const [isRefreshing, setIsRefreshing] = useState(false);
    if (onRefresh === undefined) {
        return undefined;
    }
    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => {
                setIsRefreshing(true);
                onRefresh().finally(() => setIsRefreshing(false));
            }}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
        />
    );
}
