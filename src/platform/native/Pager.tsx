import {type ReactElement, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import PagerView, {
    type PagerViewOnPageSelectedEvent,
    type PageScrollStateChangedNativeEvent,
} from 'react-native-pager-view';
import {type PagerProps} from '../pager';

export function Pager({pageIndex, onPageChange, children}: PagerProps): ReactElement {
    const pagerRef = useRef<PagerView>(null);
    const [initialPageIndex] = useState(pageIndex);
    const nativePageIndexRef = useRef(pageIndex);
    // `setPage` also emits `onPageSelected`, late. After two quick taps on Next, reporting it would undo the second.
    // The move to `initialPage` is such a command too.
    const isSetPagePendingRef = useRef(pageIndex > 0);

    useEffect(() => {
        if (nativePageIndexRef.current !== pageIndex) {
            nativePageIndexRef.current = pageIndex;
            isSetPagePendingRef.current = true;
            pagerRef.current?.setPage(pageIndex);
        }
    }, [pageIndex]);

    function handleScrollStateChange({nativeEvent}: PageScrollStateChangedNativeEvent): void {
        if (nativeEvent.pageScrollState === 'dragging') {
            isSetPagePendingRef.current = false;
        }
    }

    function handlePageSelected({nativeEvent: {position}}: PagerViewOnPageSelectedEvent): void {
        if (position === nativePageIndexRef.current) {
            isSetPagePendingRef.current = false;
        } else if (!isSetPagePendingRef.current) {
            nativePageIndexRef.current = position;
            onPageChange(position);
        }
    }

    return (
        <PagerView
            ref={pagerRef}
            style={styles.pager}
            initialPage={initialPageIndex}
            onPageScrollStateChanged={handleScrollStateChange}
            onPageSelected={handlePageSelected}>
            {children.map(page => (
                <View key={page.key} collapsable={false}>
                    {page}
                </View>
            ))}
        </PagerView>
    );
}

const styles = StyleSheet.create({
    pager: {flex: 1},
});
