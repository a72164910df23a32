import {makeStyles} from '@rneui/themed';
import {type ReactElement, useState} from 'react';
import {Image, type LayoutChangeEvent, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import tarteTatin from '../../../assets/images/dishes/apple-tarte-tatin.jpg';
import cremeBrulee from '../../../assets/images/dishes/creme-brulee.jpg';
import salmon from '../../../assets/images/dishes/crisp-skinned-salmon.jpg';
import potstickers from '../../../assets/images/dishes/mushroom-potstickers.jpg';
import risotto from '../../../assets/images/dishes/pea-and-mint-risotto.jpg';
import soup from '../../../assets/images/dishes/roasted-squash-soup.jpg';
import focaccia from '../../../assets/images/dishes/rosemary-focaccia.jpg';
import shakshuka from '../../../assets/images/dishes/shakshuka-with-feta.jpg';
import dal from '../../../assets/images/dishes/tarka-dal.jpg';
import {CARD_RADIUS} from '../../styles/metrics';

const IMAGE_ROWS = [
    [dal, shakshuka, risotto],
    [tarteTatin, potstickers, salmon],
    [cremeBrulee, focaccia, soup],
];

/** Fewer than 3 tiles fit in either direction, so that the rotated grid overflows the top and both sides. */
const VISIBLE_COLUMN_COUNT = 2.6;
const VISIBLE_ROW_COUNT = 2.9;

/** A rotated grid of dishes that takes the free height at the top of the screen, behind the status bar too. */
export function DishMosaic(): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const [tileSize, setTileSize] = useState(0);

    function updateTileSize({nativeEvent: {layout}}: LayoutChangeEvent): void {
        setTileSize(Math.max(layout.width / VISIBLE_COLUMN_COUNT, layout.height / VISIBLE_ROW_COUNT));
    }

    return (
        <View
            accessible
            role="img"
            aria-label="Nine dishes, from shakshuka to tarte Tatin"
            onLayout={updateTileSize}
            style={styles.viewport}>
            <View style={styles.grid}>
                {IMAGE_ROWS.map((sources, rowIndex) => (
                    <View key={rowIndex} style={styles.row}>
                        {sources.map((source, columnIndex) => (
                            <Image
                                key={columnIndex}
                                source={source}
                                style={[styles.tile, {width: tileSize, height: tileSize}]}
                            />
                        ))}
                    </View>
                ))}
            </View>
            <View style={[styles.statusBarScrim, {height: insets.top}]} />
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    viewport: {flexGrow: 6, minHeight: 160, overflow: 'hidden'},
    grid: {position: 'absolute', left: 0, right: 0, bottom: '7%', gap: 10, transform: [{rotate: '-6deg'}]},
    row: {flexDirection: 'row', justifyContent: 'center', gap: 10},
    tile: {borderRadius: CARD_RADIUS},
    statusBarScrim: {backgroundColor: colors.background, opacity: 0.7},
}));
