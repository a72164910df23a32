import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {DragHandle} from '../../components/DragHandle';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatStepNoteCount} from '../../entities/stepNote';
import {CARD_RADIUS, MIN_TOUCH_SIZE, SCREEN_MARGIN} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {type StepNoteList} from './useStepNotes';

interface Props {
    list: StepNoteList;
    onOpen: () => void;
}

const OPEN_DRAG_DISTANCE = 12;

/** The closed drawer. A tap or an upward drag opens it. */
export function StepNotesHandle({list: {items, totalCount}, onOpen}: Props): ReactElement {
    const styles = useStyles();
    const hasFailedJob = items.some(({job}) => job?.error);
    const color = hasFailedJob ? 'primary' : 'text';
    const dragGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(-OPEN_DRAG_DISTANCE)
        .onStart(() => onOpen());
    return (
        <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.drawer}>
                <Touchable onPress={() => onOpen()} style={styles.button}>
                    <DragHandle />
                    <View style={styles.row}>
                        <Icon name={hasFailedJob ? 'triangle-exclamation' : 'note-sticky'} color={color} />
                        <Text variant="bodyBold" color={color} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                            {hasFailedJob ? 'Your note needs a look' : formatStepNoteCount(totalCount)}
                        </Text>
                    </View>
                </Touchable>
            </View>
        </GestureDetector>
    );
}

const useStyles = makeStyles(({colors}) => ({
    drawer: {
        // The side borders continue the top one around the corners, and end outside the screen.
        marginHorizontal: -1,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderTopLeftRadius: CARD_RADIUS,
        borderTopRightRadius: CARD_RADIUS,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    button: {minHeight: MIN_TOUCH_SIZE, gap: 4, paddingHorizontal: SCREEN_MARGIN + 4},
    row: {flexDirection: 'row', alignItems: 'center', gap: 12},
}));
