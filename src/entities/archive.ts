import Fuse from 'fuse.js';
import {DateTime} from 'luxon';
import {type ChallengeSummary} from './challenge';
import {FUZZY_SEARCH_OPTIONS, MAX_PATTERN_LENGTH} from './tagSearch';
import {formatCount, normalizeLine} from './text';
import {type WeekDate} from './week';

export interface ArchiveIndex {
    challenges: ChallengeSummary[];
    /** Every tag of `challenges`, most frequent first. */
    tags: string[];
    titleIndex: Fuse<ChallengeSummary>;
}

export interface ArchiveFilter {
    searchText: string;
    tag: string | null;
}

function getTagsByFrequency(challenges: ChallengeSummary[]): string[] {
    const countsByTag = new Map<string, number>();
    for (const tag of challenges.flatMap(challenge => challenge.tags)) {
        countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
    }
    return [...countsByTag]
        .sort(
            ([firstTag, firstCount], [secondTag, secondCount]) =>
                secondCount - firstCount || (firstTag < secondTag ? -1 : 1),
        )
        .map(([tag]) => tag);
}

export function buildArchiveIndex(challenges: ChallengeSummary[]): ArchiveIndex {
    return {
        challenges,
        tags: getTagsByFrequency(challenges),
        titleIndex: new Fuse(challenges, {...FUZZY_SEARCH_OPTIONS, keys: ['title']}),
    };
}

/** Returns the best matches first. A blank `searchText` keeps the order of `index.challenges`. */
export function searchArchive(index: ArchiveIndex, {searchText, tag}: ArchiveFilter): ChallengeSummary[] {
    const pattern = normalizeLine(searchText).slice(0, MAX_PATTERN_LENGTH);
    const matches = pattern === '' ? index.challenges : index.titleIndex.search(pattern).map(result => result.item);
    return tag === null ? matches : matches.filter(challenge => challenge.tags.includes(tag));
}

/** Returns "26 Dec 2026" in every time zone. */
export function formatArchiveDate(weekDate: WeekDate): string {
    return DateTime.fromISO(weekDate, {zone: 'utc'}).toFormat('d MMM yyyy', {locale: 'en-US'});
}

/** Returns "11 challenges · You've cooked 5". */
export function formatArchiveProgress(challenges: ChallengeSummary[], cookedIds: Set<string>): string {
    const cookedCount = challenges.filter(({id}) => cookedIds.has(id)).length;
    const progress = cookedCount === 0 ? 'No deadline' : `You've cooked ${cookedCount}`;
    return `${formatCount(challenges.length, 'challenge')} · ${progress}`;
}
