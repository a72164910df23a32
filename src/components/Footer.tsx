import {makeStyles} from '@rneui/themed';
import {type ReactElement, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN} from '../styles/metrics';

interface Props {
    children: ReactNode;
    onLayout?: ViewProps['onLayout'];
}

const VERTICAL_PADDING = 12;

/** The bar for a screen's primary action. It stays above the home indicator and the keyboard. */
export function Footer({children, onLayout}: Props): ReactElement {
    const styles = useStyles();
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, VERTICAL_PADDING);
    return (
        <KeyboardStickyView offset={{opened: paddingBottom - VERTICAL_PADDING}}>
            <View onLayout={onLayout} style={[styles.footer, {paddingBottom}]}>
                {children}
            </View>
        </KeyboardStickyView>
    );
}

const useStyles = makeStyles(({colors}) => ({
    footer: {
        gap: 8,
        paddingHorizontal: SCREEN_MARGIN,
        paddingTop: VERTICAL_PADDING,
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
}));
