import {type ReactElement, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {parseTag, TAG_RULE_MESSAGE} from '../../entities/tag';
import {suggestSearchTags} from '../../entities/tagSearch';
import {Chip} from '../Chip';
import {ChipGroup} from '../ChipGroup';
import {SearchField} from './SearchField';

interface Props {
    /** The tag that was submitted or chosen. Null while the user types. */
    tag: string | null;
    onChange: (tag: string | null) => void;
    /** The source of the suggestions. */
    knownTags: string[];
}

export function TagSearchField({tag, onChange, knownTags}: Props): ReactElement {
    const [searchText, setSearchText] = useState(tag ?? '');
    const [isSubmitted, setIsSubmitted] = useState(false);

    function changeText(text: string): void {
        setSearchText(text);
        setIsSubmitted(false);
        onChange(null);
    }

    function submitText(text: string): void {
        Keyboard.dismiss();
        setSearchText(text);
        setIsSubmitted(true);
        onChange(parseTag(text));
    }

    return (
        <View style={styles.field}>
            <SearchField
                label="Search by tag"
                errorMessage={isSubmitted && tag === null ? TAG_RULE_MESSAGE : null}
                value={searchText}
                onChangeText={changeText}
                onSubmitEditing={() => submitText(searchText)}
            />
            {tag === null && (
                <ChipGroup>
                    {suggestSearchTags(knownTags, searchText).map(suggestedTag => (
                        <Chip key={suggestedTag} onPress={() => submitText(suggestedTag)}>
                            #{suggestedTag}
                        </Chip>
                    ))}
                </ChipGroup>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {gap: 12},
});
