import {makeStyles} from '@rneui/themed';
import {type ReactElement, useEffect, useState} from 'react';
import {Image, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {getRetryDelayMs} from '../entities/retry';
import {useIsScreenVisible} from '../hooks/useIsScreenVisible';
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

interface RetryTimerProps {
    failureCount: number;
    onElapsed: (failureCount: number) => void;
}

/** Runs while the screen is visible and online. As a component, it spares the loaded pictures those renders. */
function RetryTimer({failureCount, onElapsed}: RetryTimerProps): null {
    const isOnline = useAppSelector(selectIsOnline);
    const isVisible = useIsScreenVisible();
    useEffect(() => {
        if (isOnline && isVisible) {
            const timeoutId = setTimeout(() => onElapsed(failureCount), getRetryDelayMs(failureCount));
            return () => clearTimeout(timeoutId);
        }
    }, [isOnline, isVisible, failureCount, onElapsed]);
    return null;
}

/** A picture over a tinted placeholder of the same size. One that fails is loaded again, with backoff. */
export function Picture({url, previewUrl, accessibilityLabel, resizeMode, style}: Props): ReactElement {
    const styles = useStyles();
    const [failureCount, setFailureCount] = useState(0);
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
            {failureCount > retryCount && <RetryTimer failureCount={failureCount} onElapsed={setRetryCount} />}
            {url !== undefined && failureCount === retryCount && (
                <Image
                    source={{uri: url, cache: 'force-cache'}}
                    resizeMode={resizeMode}
                    onError={() => setFailureCount(failureCount + 1)}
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
