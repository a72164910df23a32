import {makeStyles} from '@rneui/themed';
import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {STEP_GAP} from './stepLayout';

interface Props {
    children: ReactNode;
}

/** Less hidden content than this cannot hold a line of text. */
const MIN_HIDDEN_HEIGHT = 8;
const INDICATOR_SIZE = 28;

/** When the content overflows, an arrow shows that it continues below. */
export function StepScrollView({children}: Props): ReactElement {
    const styles = useStyles();
    const scrollViewRef = useRef<ScrollView>(null);
    const [viewportHeight, setViewportHeight] = useState(Infinity);
    const [contentHeight, setContentHeight] = useState(0);
    const [scrollOffset, setScrollOffset] = useState(0);
    const hasHiddenContent = contentHeight - viewportHeight - scrollOffset >= MIN_HIDDEN_HEIGHT;
    return (
        <View style={styles.container}>
            <ScrollView
                ref={scrollViewRef}
                testID="StepScrollView"
                alwaysBounceVertical={false}
                scrollEventThrottle={100}
                onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
                onContentSizeChange={(_width, height) => setContentHeight(height)}
                onScroll={event => setScrollOffset(event.nativeEvent.contentOffset.y)}
                contentContainerStyle={styles.content}>
                {children}
            </ScrollView>
            {hasHiddenContent && (
                <Touchable
                    aria-label="Show the rest of the step"
                    hitSlop={8}
                    onPress={() => scrollViewRef.current?.scrollTo({y: scrollOffset + 0.8 * viewportHeight})}
                    style={styles.indicator}>
                    <Icon name="arrow-down" size={14} color="background" />
                </Touchable>
            )}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    container: {flex: 1},
    content: {gap: STEP_GAP},
    indicator: {
        position: 'absolute',
        right: 0,
        bottom: 0,
        width: INDICATOR_SIZE,
        height: INDICATOR_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: INDICATOR_SIZE / 2,
        backgroundColor: colors.text,
    },
}));
