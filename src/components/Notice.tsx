import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {CONTROL_RADIUS, SCREEN_MARGIN} from '../styles/metrics';
import {Button} from './Button';
import {Text} from './Text';

interface Props {
    title: string;
    message: string | null;
    actions?: {label: string; onPress: () => void; isLoading?: boolean}[];
}

/** The banner does not scroll, so it must leave room for the screen. */
const MAX_FONT_SCALE = 1.4;

/** A banner above a screen's content, for a problem that does not stop the user. */
export function Notice({title, message, actions = []}: Props): ReactElement {
    const styles = useStyles();
    return (
        <View role="alert" style={styles.banner}>
            <View style={styles.text}>
                <Text variant="captionBold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {title}
                </Text>
                {message !== null && (
                    <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                        {message}
                    </Text>
                )}
            </View>
            <View style={styles.actions}>
                {actions.map(action => (
                    <Button key={action.label} {...action} variant="text" maxFontScale={MAX_FONT_SCALE} />
                ))}
            </View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    banner: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        marginHorizontal: SCREEN_MARGIN,
        marginBottom: 8,
        padding: 4,
        borderRadius: CONTROL_RADIUS,
        backgroundColor: colors.softPrimary,
    },
    text: {flexGrow: 1, flexBasis: 184, paddingLeft: 12, paddingVertical: 4},
    actions: {flexDirection: 'row'},
}));
