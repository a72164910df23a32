import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {CARD_RADIUS} from '../styles/metrics';

interface Props extends ViewProps {
    /** False lets a picture or rows reach the edges. */
    hasPadding?: boolean;
}

export function Card({hasPadding = true, style, ...viewProps}: Props): ReactElement {
    const styles = useStyles();
    return <View style={[styles.card, hasPadding && styles.padding, style]} {...viewProps} />;
}

const useStyles = makeStyles(({colors}) => ({
    card: {
        borderRadius: CARD_RADIUS,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
        overflow: 'hidden',
    },
    padding: {padding: 16, gap: 12},
}));
