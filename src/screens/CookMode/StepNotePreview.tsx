import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {type StepNote} from '../../entities/stepNote';
import {useRelativeTime} from '../../hooks/useRelativeTime';
import {MIN_TOUCH_SIZE} from '../../styles/metrics';
import {NOTE_LINE_COUNT} from './stepLayout';

interface Props {
    note: StepNote;
    onPress: () => void;
}

export function StepNotePreview({note, onPress}: Props): ReactElement {
    const ageText = useRelativeTime(note.created_at);
    return (
        <Touchable onPress={() => onPress()} style={styles.row}>
            <Avatar person={note} size={28} />
            <View style={styles.texts}>
                <Text variant="caption" color="mutedText" numberOfLines={1}>
                    <Text variant="captionBold" color="mutedText">
                        {note.display_name}
                    </Text>
                    {` · ${ageText}`}
                </Text>
                <Text numberOfLines={NOTE_LINE_COUNT}>{note.body}</Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 10, minHeight: MIN_TOUCH_SIZE},
    texts: {flex: 1},
});
