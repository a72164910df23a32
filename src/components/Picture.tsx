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
    /** Must give the picture its size. */
    style: StyleProp<ViewStyle>;
}

/** A picture over a tinted placeholder of the same size. One that failed offline is loaded again on reconnect. */
export function Picture({url, previewUrl, accessibilityLabel, style}: Props): ReactElement {
    const styles = useStyles();
    const isOnline = useAppSelector(selectIsOnline);
    const [failedUrl, setFailedUrl] = useState<string | null>(null);
    const hasLabel = accessibilityLabel !== undefined;
    return (
        <View
            accessible={hasLabel}
            role={hasLabel ? 'img' : undefined}
            aria-label={accessibilityLabel}
            style={[styles.placeholder, style]}>
            <Icon name="utensils" size={20} color="primary" />
            {previewUrl !== undefined && (
                <Image source={{uri: previewUrl, cache: 'force-cache'}} style={StyleSheet.absoluteFill} />
            )}
            {url !== undefined && (isOnline || url !== failedUrl) && (
                <Image
                    source={{uri: url, cache: 'force-cache'}}
                    onError={() => setFailedUrl(url)}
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
