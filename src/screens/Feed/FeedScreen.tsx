import {type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {TagFilterBar} from '../../components/search/TagFilterBar';
import {TagSearchField} from '../../components/search/TagSearchField';
import {Sheet} from '../../components/Sheet';
import {DraftList} from '../../components/submissions/DraftList';
import {FeedList} from '../../components/submissions/FeedList';
import {isFirstShare} from '../../entities/draft';
import {useProfile} from '../../hooks/useProfile';
import {useAppSelector} from '../../hooks/useStore';
import {useTopBar} from '../../hooks/useTopBar';
import {selectCurrentChallenge, selectSuggestedTags} from '../../store/challenges/challengeSelectors';
import {selectDraftCount, selectDraftJob, selectDrafts} from '../../store/drafts/draftsSlice';
import {type RootState} from '../../store/rootReducer';
import {SCREEN_MARGIN} from '../../styles/metrics';
import {EmptyFeed} from './EmptyFeed';

const MIN_CHIP_COUNT = 10;

function selectLastQueuedSubmissionId(state: RootState): string | undefined {
    return selectDrafts(state).find(draft => isFirstShare(draft) && selectDraftJob(state, draft.cook_id))?.cook_id;
}

export function FeedScreen(): ReactElement {
    const [{followed_tags}] = useProfile();
    const suggestedTags = useAppSelector(selectSuggestedTags);
    const currentChallenge = useAppSelector(selectCurrentChallenge);
    const hasDrafts = useAppSelector(state => selectDraftCount(state) > 0);
    const [tag, setTag] = useState<string | null>(null);
    const [searchedTags, setSearchedTags] = useState<string[]>([]);
    const [isSearching, setIsSearching] = useState(false);
    const queuedSubmissionId = useAppSelector(selectLastQueuedSubmissionId);
    const [listKey, setListKey] = useState(queuedSubmissionId);
    const knownTags = [
        ...new Set([...searchedTags, ...followed_tags, ...(currentChallenge?.tags ?? []), ...suggestedTags]),
    ];
    const chipCount = searchedTags.length + Math.max(MIN_CHIP_COUNT, followed_tags.length);

    useTopBar({button: {icon: 'search', label: 'Search tags', onPress: () => setIsSearching(true)}});

    // A new submission resets the filter and the scroll position, so that its author sees it upload.
    if (queuedSubmissionId !== undefined && queuedSubmissionId !== listKey) {
        setListKey(queuedSubmissionId);
        setTag(null);
    }

    function applySearch(searchedTag: string | null): void {
        if (searchedTag !== null) {
            setTag(searchedTag);
            setSearchedTags([searchedTag]);
            setIsSearching(false);
        }
    }

    return (
        <>
            <View style={styles.filterBar}>
                {/* The key scrolls the bar back to a searched tag, which is its first. */}
                <TagFilterBar
                    key={searchedTags[0]}
                    tags={knownTags.slice(0, chipCount)}
                    selectedTag={tag}
                    onChange={setTag}
                />
            </View>
            <FeedList
                key={`${listKey}/${tag}`}
                filter={{tag: tag ?? undefined}}
                header={hasDrafts ? <DraftList /> : null}
                emptyState={<EmptyFeed tag={tag} />}
            />
            {isSearching && (
                <Sheet title="Filter by tag" onClose={() => setIsSearching(false)}>
                    <ScrollView keyboardShouldPersistTaps="handled">
                        <TagSearchField tag={null} onChange={applySearch} knownTags={knownTags} />
                    </ScrollView>
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    filterBar: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8},
});
