import {makeStyles} from '@rneui/themed';
import {type ReactElement, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomGap} from '../hooks/useBottomGap';
import {useFullWidthStyle} from '../hooks/useFullWidthStyle';
import {SCREEN_MARGIN} from '../styles/metrics';

interface Props {
    children: ReactNode;
    onLayout?: ViewProps['onLayout'];
}

const VERTICAL_PADDING = 12;

/** The bar for a screen's primary action. It stays above the home indicator and the keyboard. */
export function Footer({children, onLayout}: Props): ReactElement {
    const styles = useStyles();
    const fullWidthStyle = useFullWidthStyle();
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, VERTICAL_PADDING);
    const bottomGap = useBottomGap();
    return (
        <KeyboardStickyView offset={{opened: bottomGap + paddingBottom - VERTICAL_PADDING}}>
            <View onLayout={onLayout} style={[styles.footer, fullWidthStyle]}>
                <View style={[styles.content, {paddingBottom}]}>{children}</View>
            </View>
        </KeyboardStickyView>
    );
}

const useStyles = makeStyles(({colors}) => ({
    footer: {borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
    content: {gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: VERTICAL_PADDING},
}));
