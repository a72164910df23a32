import {type ReactElement, useState} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/ScrollScreen';
import {TagSearchField} from '../../components/search/TagSearchField';
import {COMMON_TAGS} from '../../entities/tagSearch';
import {useGetDiscoverableGroupsQuery} from '../../store/groups/groupsApi';
import {GroupSearchResults} from './GroupSearchResults';

export function GroupSearchScreen(): ReactElement {
    const [tag, setTag] = useState<string | null>(null);
    const {data: largestGroups = []} = useGetDiscoverableGroupsQuery(null);
    const knownTags = [...largestGroups.flatMap(group => group.tags), ...COMMON_TAGS];
    return (
        <ScrollScreen>
            <TagSearchField tag={tag} onChange={setTag} knownTags={knownTags} />
            {tag === null ? (
                <EmptyState
                    icon="hashtag"
                    title="Find your kind of cooks"
                    message="Pick a tag to see the groups that use it, and ask to join one."
                />
            ) : (
                <GroupSearchResults tag={tag} />
            )}
        </ScrollScreen>
    );
}
