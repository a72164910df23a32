import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import Animated, {useAnimatedStyle, useSharedValue, withSequence, withTiming} from 'react-native-reanimated';
import {shallowEqual} from 'react-redux';
import {buildReactionToggle, REACTION_EMOJI, type ReactionKind} from '../../entities/reaction';
import {type Submission} from '../../entities/submission';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectReactionSummary} from '../../store/reactions/reactionsSlice';
import {writeEnqueued} from '../../store/writeQueue/writeQueueSlice';
import {CHIP_HEIGHT, CHIP_HIT_SLOP, MIN_TOUCH_SIZE} from '../../styles/metrics';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface Props {
    submission: Submission;
    kind: ReactionKind;
}

const LABELS: Record<ReactionKind, string> = {like: 'Like', fire: 'Fire', yum: 'Yum', clap: 'Clap'};

export function ReactionButton({submission, kind}: Props): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const summary = useAppSelector(state => selectReactionSummary(state, submission, kind), shallowEqual);
    const emojiScale = useSharedValue(1);
    const emojiStyle = useAnimatedStyle(() => ({transform: [{scale: emojiScale.value}]}));

    function toggleReaction(): void {
        dispatch(writeEnqueued({kind: 'reaction', change: buildReactionToggle(submission.id, kind, summary)}));
        if (!summary.isActive) {
            emojiScale.set(withSequence(withTiming(1.5, {duration: 120}), withTiming(1, {duration: 180})));
        }
    }

    return (
        <Touchable
            role="checkbox"
            aria-checked={summary.isActive}
            aria-label={`${LABELS[kind]}, ${summary.count}`}
            hitSlop={CHIP_HIT_SLOP}
            onPress={toggleReaction}
            style={[styles.button, summary.isActive && styles.active]}>
            <Animated.View style={emojiStyle}>
                <Text variant="caption">{REACTION_EMOJI[kind]}</Text>
            </Animated.View>
            {summary.count > 0 && <Text variant={summary.isActive ? 'captionBold' : 'caption'}>{summary.count}</Text>}
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        minWidth: MIN_TOUCH_SIZE,
        minHeight: CHIP_HEIGHT,
        paddingHorizontal: 8,
        borderRadius: CHIP_HEIGHT / 2,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.border,
    },
    active: {borderColor: colors.primary, backgroundColor: colors.softPrimary},
}));
