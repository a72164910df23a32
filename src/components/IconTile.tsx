import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from './Icon';

interface Props {
    icon: IconName;
}

/** An icon on a tinted square, at the start of a row or a card. */
export function IconTile({icon}: Props): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.tile}>
            <Icon name={icon} size={18} color="primary" />
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    tile: {
        width: 40,
        height: 40,
        borderRadius: 12,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.softPrimary,
    },
}));
