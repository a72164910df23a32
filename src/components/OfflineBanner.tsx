import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {useFullWidthStyle} from '../hooks/useFullWidthStyle';
import {useAppSelector} from '../hooks/useStore';
import {selectIsAuthenticated, selectIsOnline} from '../store/connection/connectionSlice';
import {MAX_FIXED_FONT_SCALE} from '../styles/typography';
import {Icon} from './Icon';
import {Text} from './Text';

export function OfflineBanner(): ReactElement | null {
    const styles = useStyles();
    const fullWidthStyle = useFullWidthStyle();
    const isOnline = useAppSelector(selectIsOnline);
    const isAuthenticated = useAppSelector(selectIsAuthenticated);
    if (isOnline || !isAuthenticated) {
        return null;
    }
    return (
        <View aria-live="polite" style={[styles.banner, fullWidthStyle]}>
            <Icon name="plug-circle-xmark" size={13} />
            <Text variant="captionBold" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                Offline
            </Text>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingVertical: 4,
        marginBottom: 4,
        backgroundColor: colors.border,
    },
}));
