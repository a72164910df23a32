import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView, type KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {SCREEN_MARGIN} from '../styles/metrics';
import {Footer} from './Footer';

interface Props {
    ref?: Ref<KeyboardAwareScrollViewRef>;
    children: ReactNode;
    /** Scrolls with the content, without margins. */
    header?: ReactNode;
    /** Stays in view below the content. */
    footer?: ReactNode;
    /** Enables pull to refresh. The spinner shows until the promise settles. */
    onRefresh?: () => Promise<unknown>;
}

/** Keeps a focused field's hint or error in view as well. */
const FOCUSED_FIELD_MARGIN = 56;

/** The layout of a screen whose content is not a long list. The keyboard covers neither a field nor the footer. */
export function ScrollScreen({ref, children, header, footer, onRefresh}: Props): ReactElement {
    const insets = useSafeAreaInsets();
    const refreshControl = useRefreshControl(onRefresh);
    const [footerHeight, setFooterHeight] = useState(0);
    const paddingBottom = SCREEN_MARGIN + (footer ? 0 : insets.bottom);
    return (
        <>
            <KeyboardAwareScrollView
                ref={ref}
                bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
                keyboardDismissMode="interactive"
                keyboardShouldPersistTaps="handled"
                refreshControl={refreshControl}
                contentContainerStyle={styles.scrollContent}>
                {header}
                <View style={[styles.content, {paddingBottom}]}>{children}</View>
            </KeyboardAwareScrollView>
            {footer ? (
                <Footer onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</Footer>
            ) : null}
        </>
    );
}

const styles = StyleSheet.create({
    scrollContent: {flexGrow: 1},
    content: {flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4},
});
