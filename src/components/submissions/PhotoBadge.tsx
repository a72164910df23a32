import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';

interface Props {
    icon: IconName;
    text: string;
}

/** A label in the bottom left corner of the photo that its parent shows. */
export function PhotoBadge({icon, text}: Props): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.badge}>
            <Icon name={icon} size={12} />
            <Text variant="captionBold" maxFontSizeMultiplier={1}>
                {text}
            </Text>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    badge: {
        position: 'absolute',
        bottom: 8,
        left: 8,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: 12,
        backgroundColor: colors.surface,
        pointerEvents: 'none',
    },
}));
