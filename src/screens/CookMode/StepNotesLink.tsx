import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatStepNoteCount} from '../../entities/stepNote';
import {formatCount} from '../../entities/text';
import {MIN_TOUCH_SIZE} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {type StepNoteList} from './useStepNotes';

interface Props {
    list: StepNoteList;
    onPress: () => void;
}

export function StepNotesLink({list: {items, totalCount}, onPress}: Props): ReactElement {
    const hasFailedJob = items.some(({job}) => job?.error);
    const countText = totalCount ? formatCount(totalCount, 'note') : 'Notes';
    return (
        <Touchable
            aria-label={hasFailedJob ? 'Your note needs a look' : formatStepNoteCount(totalCount)}
            onPress={() => onPress()}
            style={styles.link}>
            <Icon name={hasFailedJob ? 'triangle-exclamation' : 'note-sticky'} size={14} color="primary" />
            <Text variant="captionBold" color="primary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                {hasFailedJob ? 'Not sent' : countText}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: {flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: MIN_TOUCH_SIZE, paddingLeft: 8},
});
