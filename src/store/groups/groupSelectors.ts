import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {type Group} from '../../entities/group';
import {type CookTime, isAroundCookTime} from '../../entities/groupCookTime';
import {
    EMPTY_GROUP_SUMMARY,
    listCookedMemberIds,
    listMemberIds,
    type SubmissionPreview,
} from '../../entities/groupSummary';
import {selectCurrentWeekDate} from '../calendar/calendarSlice';
import {isSameJson} from '../observers';
import {type RootState} from '../rootReducer';
import {selectIsCurrentWeekCounted} from '../streak/streakSelectors';
import {selectSubmissionFilter} from '../submissions/submissionSelectors';
import {selectProfile} from '../user/userSlice';
import {selectGroupEntries, selectGroupEntry, selectGroups} from './groupsSlice';

/** The most values that a Firestore `in` filter accepts. */
const MAX_WATCHED_MEMBER_COUNT = 30;

const selectSummary = createSelector([selectGroupEntry], entry => entry?.summary ?? EMPTY_GROUP_SUMMARY);

/** The user's groups, the one with the newest submission first. Those with none follow by name. */
export const selectGroupsByActivity = createSelector([selectGroups, selectGroupEntries], (groups, entries): Group[] => {
    const getActivityMs = ({id}: Group): number => entries[id]?.summary?.latest_submissions[0]?.created_at ?? 0;
    return [...groups].sort((first, second) => getActivityMs(second) - getActivityMs(first));
});

/** The owner, then those who cooked most recently. Stored members whom the summary lacks follow. */
export const selectMemberIds = createSelector([selectGroupEntry, selectSummary], (entry, summary): string[] =>
    entry === undefined
        ? []
        : [...new Set([entry.group.owner_id, ...listMemberIds(summary), ...entry.members.map(({id}) => id)])],
);

/** The members who have cooked this week. The user's own cook counts before the server has received it. */
export const selectCookedMemberIds = createSelector(
    [selectSummary, selectCurrentWeekDate, selectProfile, selectIsCurrentWeekCounted],
    (summary, weekDate, profile, hasUserCooked): string[] => [
        ...new Set([...listCookedMemberIds(summary, weekDate), ...(hasUserCooked ? [profile.id] : [])]),
    ],
);

/** The group's latest submissions, newest first, without those that the user has hidden or deleted. */
export const selectLatestSubmissions = createSelector(
    [selectSummary, selectSubmissionFilter],
    (summary, matchesFilter): SubmissionPreview[] => summary.latest_submissions.filter(matchesFilter),
);

/** Other people's submissions that the user has not seen, newest first. */
export const selectUnseenSubmissions = createSelector(
    [selectLatestSubmissions, selectGroupEntry, selectProfile],
    (submissions, entry, profile): SubmissionPreview[] =>
        submissions.filter(
            ({user_id, created_at}) => user_id !== profile.id && created_at > (entry?.seen_until_ms ?? 0),
        ),
);

/** Earliest first, with those that have passed. The result keeps its identity until a time or a name changes. */
export const selectCookTimes = createSelector(
    [selectGroupEntries],
    (entries): CookTime[] =>
        Object.values(entries)
            .flatMap(({group, summary}) =>
                summary?.cook_at_ms
                    ? [{group_id: group.id, group_name: group.name, cook_at_ms: summary.cook_at_ms}]
                    : [],
            )
            .sort((first, second) => first.cook_at_ms - second.cook_at_ms),
    {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: isSameJson}},
);

/** The other members of the groups that cook together around `nowMs`, sorted by id. Recent cooks take precedence. */
export function selectCookTogetherMemberIds(state: RootState, nowMs: number): string[] {
    const memberIds = selectCookTimes(state)
        .filter(({cook_at_ms}) => isAroundCookTime(cook_at_ms, nowMs))
        .flatMap(({group_id}) => selectMemberIds(state, group_id))
        .filter(userId => userId !== selectProfile(state).id);
    return [...new Set(memberIds)].slice(0, MAX_WATCHED_MEMBER_COUNT).sort();
}
