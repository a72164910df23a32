import {type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from '../../styles/metrics';
import {Chip} from '../Chip';

interface Props {
    tags: string[];
    /** Null selects "All". */
    selectedTag: string | null;
    onChange: (tag: string | null) => void;
}

/** One row of chips that scrolls from edge to edge. Its parent has the screen's margins. */
export function TagFilterBar({tags, selectedTag, onChange}: Props): ReactElement {
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.bar}
            contentContainerStyle={styles.content}>
            <Chip isSelected={selectedTag === null} onPress={() => onChange(null)}>
                All
            </Chip>
            {tags.map(tag => (
                <Chip
                    key={tag}
                    isSelected={tag === selectedTag}
                    onPress={() => onChange(tag === selectedTag ? null : tag)}>
                    #{tag}
                </Chip>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    bar: {flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -4},
    // A chip's hit slop ends at the bounds of its parent.
    content: {gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4},
});
