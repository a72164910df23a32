import {makeStyles} from '@rneui/themed';
import {type ReactElement, useState} from 'react';
import {Image, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useAppSelector} from '../hooks/useStore';
import {selectIsOnline} from '../store/connection/connectionSlice';
import {Icon} from './Icon';

interface Props {
    /** Undefined shows the placeholder. */
    url: string | undefined;
    /** A smaller copy, which `url` covers once it has loaded. */
    previewUrl?: string;
    /** Omit it for a picture that repeats the text beside it. */
    accessibilityLabel?: string;
    resizeMode?: 'cover' | 'contain';
    /** Must give the picture its size. */
    style: StyleProp<ViewStyle>;
}

const MAX_RETRY_COUNT = 2;

/** A picture over a tinted placeholder of the same size. One that fails is retried, and again after a reconnect. */
export function Picture({url, previewUrl, accessibilityLabel, resizeMode, style}: Props): ReactElement {
    const styles = useStyles();
    const isOnline = useAppSelector(selectIsOnline);
    const [retryCount, setRetryCount] = useState(0);
    const hasLabel = accessibilityLabel !== undefined;

    return (
        <View
            accessible={hasLabel}
            role={hasLabel ? 'img' : undefined}
            aria-label={accessibilityLabel}
            style={[styles.placeholder, style]}>
            <Icon name="utensils" size={20} color="primary" />
            {previewUrl !== undefined && (
                <Image
                    source={{uri: previewUrl, cache: 'force-cache'}}
                    resizeMode={resizeMode}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {url !== undefined && (
                <Image
                    // A new key loads the picture again.
                    key={retryCount === 0 ? 'first' : `${retryCount}/${isOnline}`}
                    source={{uri: url, cache: 'force-cache'}}
                    resizeMode={resizeMode}
                    onError={() => setRetryCount(Math.min(retryCount + 1, MAX_RETRY_COUNT))}
                    style={StyleSheet.absoluteFill}
                />
            )}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    placeholder: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: colors.softPrimary,
    },
}));
