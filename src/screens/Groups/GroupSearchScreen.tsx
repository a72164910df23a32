import {type ReactElement, useState} from 'react';
import {Keyboard} from 'react-native';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ScrollScreen} from '../../components/ScrollScreen';
import {TextField} from '../../components/TextField';
import {parseTag, TAG_RULE_MESSAGE} from '../../entities/tag';
import {COMMON_TAGS, suggestSearchTags} from '../../entities/tagSearch';
import {useGetDiscoverableGroupsQuery} from '../../store/groups/groupsApi';
import {GroupSearchResults} from './GroupSearchResults';

export function GroupSearchScreen(): ReactElement {
    const [searchText, setSearchText] = useState('');
    const [isSubmitted, setIsSubmitted] = useState(false);
    const {data: largestGroups = []} = useGetDiscoverableGroupsQuery(null);
    const knownTags = [...largestGroups.flatMap(group => group.tags), ...COMMON_TAGS];
    const searchTag = parseTag(searchText);

    function changeText(text: string): void {
        setSearchText(text);
        setIsSubmitted(false);
    }

    function selectTag(tag: string): void {
        Keyboard.dismiss();
        setSearchText(tag);
        setIsSubmitted(true);
    }

    return (
        <ScrollScreen>
            <TextField
                label="Search by tag"
                isLabelHidden
                placeholder="Search by tag"
                icon="magnifying-glass"
                errorMessage={isSubmitted && searchTag === null ? TAG_RULE_MESSAGE : null}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                value={searchText}
                onChangeText={changeText}
                onSubmitEditing={() => setIsSubmitted(true)}
                trailing={searchText !== '' && <IconButton icon="xmark" label="Clear" onPress={() => changeText('')} />}
            />
            {isSubmitted && searchTag !== null ? (
                <GroupSearchResults tag={searchTag} />
            ) : (
                <>
                    <ChipGroup>
                        {suggestSearchTags(knownTags, searchText).map(tag => (
                            <Chip key={tag} onPress={() => selectTag(tag)}>
                                #{tag}
                            </Chip>
                        ))}
                    </ChipGroup>
                    <EmptyState
                        icon="hashtag"
                        title="Find your kind of cooks"
                        message="Pick a tag to see the groups that use it, and whom to ask for a code."
                    />
                </>
            )}
        </ScrollScreen>
    );
}
