import {makeStyles} from '@rneui/themed';
import {type ReactElement, type ReactNode, useEffect} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useReanimatedKeyboardAnimation} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomGap} from '../hooks/useBottomGap';
import {useDependencies} from '../hooks/useDependencies';
import {useFullWidthStyle} from '../hooks/useFullWidthStyle';
import {useIsScreenVisible} from '../hooks/useIsScreenVisible';
import {CARD_RADIUS, SCREEN_MARGIN} from '../styles/metrics';
import {MAX_TITLE_FONT_SCALE} from '../styles/typography';
import {IconButton} from './IconButton';
import {useBlockTaps} from './TapGuard';
import {Text} from './Text';

interface Props {
    title: string;
    onClose: () => void;
    /** Content that can overflow belongs in a ScrollView, which shrinks to fit. */
    children: ReactNode;
}

const ENTRY_OFFSET = 240;
const CLOSE_DRAG_DISTANCE = 80;

/**
 * A panel over the bottom of a screen. Render it last, while it is open. It is not a native modal, which would cover
 * the banner of a timer that ends.
 */
export function Sheet({title, onClose, children}: Props): ReactElement {
    const styles = useStyles();
    const fullWidthStyle = useFullWidthStyle();
    const blockTaps = useBlockTaps();
    const {navigator} = useDependencies();
    const isScreenVisible = useIsScreenVisible();
    const bottomInset = useSafeAreaInsets().bottom;
    const bottomGap = useBottomGap();
    // The library reports the keyboard's height as a negative offset.
    const {height: keyboardOffset} = useReanimatedKeyboardAnimation();
    const dragOffset = useSharedValue(ENTRY_OFFSET);

    // Opening and closing both put other controls under the finger.
    useEffect(() => {
        blockTaps();
        return blockTaps;
    }, [blockTaps]);
    useEffect(() => dragOffset.set(withTiming(0, {duration: 200})), [dragOffset]);
    useEffect(
        () => (isScreenVisible ? navigator.subscribeToHardwareBackPress(onClose) : undefined),
        [navigator, isScreenVisible, onClose],
    );

    const dragGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(8)
        .onUpdate(({translationY}) => dragOffset.set(Math.max(0, translationY)))
        .onEnd(({translationY}) => (translationY > CLOSE_DRAG_DISTANCE ? onClose() : dragOffset.set(withTiming(0))));

    const animatedStyle = useAnimatedStyle(() => ({
        paddingBottom: Math.max(bottomInset, 12 - keyboardOffset.value - bottomGap),
        transform: [{translateY: dragOffset.value}],
    }));

    return (
        <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[StyleSheet.absoluteFill, styles.overlay, fullWidthStyle]}>
            <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
            <Animated.View style={[styles.panel, animatedStyle]}>
                <GestureDetector gesture={dragGesture}>
                    <View collapsable={false}>
                        <View style={styles.handle} />
                        <View style={styles.header}>
                            <Text variant="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} style={styles.title}>
                                {title}
                            </Text>
                            <IconButton icon="xmark" label={`Close ${title}`} onPress={onClose} />
                        </View>
                    </View>
                </GestureDetector>
                <View style={styles.content}>{children}</View>
            </Animated.View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    overlay: {overflow: 'hidden', backgroundColor: colors.scrim},
    backdrop: {flexGrow: 1, minHeight: 24},
    panel: {
        flexShrink: 1,
        borderTopLeftRadius: CARD_RADIUS,
        borderTopRightRadius: CARD_RADIUS,
        backgroundColor: colors.surface,
    },
    handle: {alignSelf: 'center', width: 36, height: 4, marginTop: 8, borderRadius: 2, backgroundColor: colors.border},
    header: {flexDirection: 'row', alignItems: 'center', paddingLeft: SCREEN_MARGIN, paddingRight: 4},
    title: {flex: 1},
    content: {flexShrink: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4},
}));
