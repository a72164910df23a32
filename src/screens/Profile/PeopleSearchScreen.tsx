import {skipToken} from '@reduxjs/toolkit/query/react';
import {type ReactElement, useState} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {QueryFallback} from '../../components/QueryFallback';
import {TagSearchField} from '../../components/search/TagSearchField';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useProfile} from '../../hooks/useProfile';
import {useAppSelector} from '../../hooks/useStore';
import {selectSuggestedTags} from '../../store/challenges/challengeSelectors';
import {selectBlockedUserIds} from '../../store/moderation/moderationSlice';
import {getTagFollowers} from '../../store/people/peopleApi';
import {PersonCard} from './PersonCard';

interface Props {
    tag?: string;
}

export function PeopleSearchScreen({tag: initialTag}: Props): ReactElement {
    const [profile] = useProfile();
    const suggestedTags = useAppSelector(selectSuggestedTags);
    const blockedUserIds = useAppSelector(selectBlockedUserIds);
    const [tag, setTag] = useState(initialTag ?? null);
    const query = usePagedQuery(getTagFollowers, tag ?? skipToken);
    const followers = query.currentData ?? [];

    const emptyState =
        tag === null ? (
            <EmptyState
                icon="hashtag"
                title="Who cooks what you love?"
                message="Pick a tag to see the people who follow it."
            />
        ) : (
            <QueryFallback query={query} subject="these people" skeleton={<ListSkeleton />}>
                <EmptyState icon="user-group" title={`Nobody else follows #${tag} yet`} message="Try another tag." />
            </QueryFallback>
        );

    return (
        <PagedList
            data={followers.filter(({id}) => id !== profile.id && !blockedUserIds.includes(id))}
            renderItem={({item}) => <PersonCard profile={item} searchedTag={tag} />}
            ListHeaderComponent={
                <TagSearchField tag={tag} onChange={setTag} knownTags={[...profile.followed_tags, ...suggestedTags]} />
            }
            ListEmptyComponent={emptyState}
            nextPage={query.nextPage}
        />
    );
}
