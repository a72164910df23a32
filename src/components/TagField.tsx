import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {commitTagInput, type TagInput} from '../entities/tagInput';
import {searchTags} from '../entities/tagSearch';
import {Chip} from './Chip';
import {ChipGroup} from './ChipGroup';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

interface Props {
    label: string;
    hint: string;
    /** The form owns the typed text too, so that it can pass it through `commitTagInput` on submit. */
    value: TagInput;
    onChange: (value: TagInput) => void;
    maxTagCount: number;
    suggestedTags: string[];
    /** Once the form has been submitted, the field says why its typed text cannot be added. */
    isSubmitted?: boolean;
}

const MAX_SUGGESTION_COUNT = 6;

export function TagField({label, hint, value, onChange, maxTagCount, suggestedTags, isSubmitted}: Props): ReactElement {
    const [isTextCommitted, setIsTextCommitted] = useState(false);
    const errorMessage = isTextCommitted || isSubmitted ? commitTagInput(value, maxTagCount).errorMessage : null;
    const unusedTags = suggestedTags.filter(tag => !value.tags.includes(tag));
    const suggestions =
        value.tags.length < maxTagCount ? searchTags(unusedTags, value.text).slice(0, MAX_SUGGESTION_COUNT) : [];

    function updateValue(changes: Partial<TagInput>): void {
        setIsTextCommitted(false);
        onChange({...value, ...changes});
    }

    function commitText(text: string): void {
        setIsTextCommitted(true);
        onChange(commitTagInput({tags: value.tags, text}, maxTagCount).input);
    }

    return (
        <View style={styles.field}>
            <TextField
                label={label}
                hint={hint}
                errorMessage={errorMessage}
                icon="hashtag"
                placeholder="Add a tag"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="done"
                submitBehavior="submit"
                value={value.text}
                onChangeText={text => (text.endsWith(',') ? commitText(text) : updateValue({text}))}
                onSubmitEditing={() => commitText(value.text)}
                trailing={
                    value.text !== '' && (
                        <IconButton
                            icon="plus"
                            label="Add tag"
                            color="primary"
                            onPress={() => commitText(value.text)}
                        />
                    )
                }
            />
            <ChipGroup>
                {value.tags.map(tag => (
                    <Chip
                        key={tag}
                        isSelected
                        trailingIcon="xmark"
                        onPress={() => updateValue({tags: value.tags.filter(otherTag => otherTag !== tag)})}>
                        #{tag}
                    </Chip>
                ))}
                {suggestions.map(tag => (
                    <Chip key={tag} isSelected={false} icon="plus" onPress={() => commitText(tag)}>
                        #{tag}
                    </Chip>
                ))}
            </ChipGroup>
        </View>
    );
}

const styles = StyleSheet.create({
    field: {gap: 8},
});
