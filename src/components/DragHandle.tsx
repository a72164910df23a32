import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';

export function DragHandle(): ReactElement {
    const styles = useStyles();
    return <View style={styles.handle} />;
}

const useStyles = makeStyles(({colors}) => ({
    handle: {alignSelf: 'center', width: 36, height: 4, marginTop: 8, borderRadius: 2, backgroundColor: colors.border},
}));
