import Fuse from 'fuse.js';
import {DateTime} from 'luxon';
import {type ChallengeListItem, type ChallengeSummary, getDiets} from './challenge';
import {FUZZY_SEARCH_OPTIONS, MAX_PATTERN_LENGTH} from './tagSearch';
import {foldText, formatCount} from './text';
import {type WeekDate} from './week';

export interface ArchiveIndex {
    challenges: ChallengeSummary[];
    /** Every tag of `challenges`, most frequent first. */
    tags: string[];
    /** For each word, the challenges that have it, with the weight of the most important field that it is in. */
    weightsByWord: Map<string, ChallengeWeights>;
}

export interface ArchiveFilter {
    searchText: string;
    tag: string | null;
}

type ChallengeWeights = Map<ChallengeSummary, number>;

const MAX_SEARCH_TEXT_LENGTH = 100;

/** "cake" finds "pancakes", but "ice" does not find "rice". */
const MIN_INFIX_LENGTH = 4;
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u201F]+/;
const STOP_WORDS = ['and', 'for', 'in', 'of', 'the', 'with'];

function splitWords(text: string): string[] {
    return foldText(text)
        .split(WORD_SEPARATORS)
        .filter(word => word !== '');
}

/** A vegan dish has the tag `vegetarian` too. */
function getArchiveTags(challenge: ChallengeSummary): string[] {
    return [...new Set([...challenge.tags, ...getDiets(challenge)])];
}

function getTagsByFrequency(challenges: ChallengeSummary[]): string[] {
    const countsByTag = new Map<string, number>();
    for (const tag of challenges.flatMap(getArchiveTags)) {
        countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
    }
    return [...countsByTag]
        .sort(
            ([firstTag, firstCount], [secondTag, secondCount]) =>
                secondCount - firstCount || (firstTag < secondTag ? -1 : 1),
        )
        .map(([tag]) => tag);
}

/** In ascending weight, so that a word keeps the weight of the last field that has it. */
function getSearchFields(challenge: ChallengeListItem): {text: string; weight: number}[] {
    return [
        {text: challenge.ingredient_names.join(' '), weight: 1},
        {text: challenge.technique?.name ?? challenge.summary, weight: 2},
        {text: getArchiveTags(challenge).join(' '), weight: 2},
        {text: challenge.title, weight: 3},
    ];
}

export function buildArchiveIndex(challenges: ChallengeListItem[]): ArchiveIndex {
    const weightsByWord = new Map<string, ChallengeWeights>();
    for (const challenge of challenges) {
        for (const {text, weight} of getSearchFields(challenge)) {
            for (const word of splitWords(text)) {
                weightsByWord.set(word, (weightsByWord.get(word) ?? new Map()).set(challenge, weight));
            }
        }
    }
    return {challenges, tags: getTagsByFrequency(challenges), weightsByWord};
}

/** Leaves out stop words, and one that is still being typed, unless `searchText` has no other word. */
function parseSearchTerms(searchText: string): string[] {
    const words = [...new Set(splitWords(searchText.slice(0, MAX_SEARCH_TEXT_LENGTH)))];
    const terms = words.filter(word => !STOP_WORDS.some(stopWord => stopWord.startsWith(word)));
    return terms.length > 0 ? terms : words;
}

/** Returns the `words` of which `term` is a part or the plural. If there is none, `term` counts as misspelled. */
function findMatchingWords(words: string[], term: string): string[] {
    const singulars = [term.replace(/s$/, ''), term.replace(/es$/, '')];
    const exactMatches = words.filter(
        word =>
            (term.length < MIN_INFIX_LENGTH ? word.startsWith(term) : word.includes(term)) || singulars.includes(word),
    );
    if (exactMatches.length > 0) {
        return exactMatches;
    }
    // The first letter is rarely the wrong one, and a fuzzy search of every word takes longer than a frame.
    const candidates = words.filter(word => word[0] === term[0]);
    return new Fuse(candidates, FUZZY_SEARCH_OPTIONS).search(term.slice(0, MAX_PATTERN_LENGTH)).map(({item}) => item);
}

function getTermWeights({weightsByWord}: ArchiveIndex, term: string): ChallengeWeights {
    const weights: ChallengeWeights = new Map();
    for (const word of findMatchingWords([...weightsByWord.keys()], term)) {
        for (const [challenge, weight] of weightsByWord.get(word) ?? []) {
            weights.set(challenge, Math.max(weight, weights.get(challenge) ?? 0));
        }
    }
    return weights;
}

/**
 * Returns the challenges that match every word of `searchText`, in any order, best first. Equal matches keep the order
 * of `index.challenges`.
 */
export function searchArchive(index: ArchiveIndex, {searchText, tag}: ArchiveFilter): ChallengeSummary[] {
    let matches = index.challenges
        .filter(challenge => tag === null || getArchiveTags(challenge).includes(tag))
        .map(challenge => ({challenge, score: 0}));
    for (const term of parseSearchTerms(searchText)) {
        if (matches.length === 0) {
            break;
        }
        const weights = getTermWeights(index, term);
        matches = matches.flatMap(({challenge, score}) => {
            const weight = weights.get(challenge);
            return weight === undefined ? [] : {challenge, score: score + weight};
        });
    }
    return matches.sort((first, second) => second.score - first.score).map(({challenge}) => challenge);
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
