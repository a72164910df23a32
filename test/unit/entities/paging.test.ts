import fc from 'fast-check';
import {
    appendPage,
    buildPage,
    buildStoredPage,
    canAppendPage,
    combinePages,
    isMissingFromPage,
} from '../../../src/entities/paging';

const PAGE_SIZE = 3;

function buildItems(times) {
    return times.map(created_at => ({id: `item-${created_at}`, created_at}));
}

function fetchPage(times, cursor = {sort_value: Infinity}) {
    return buildPage(buildItems(times.filter(time => time < cursor.sort_value)), PAGE_SIZE);
}

function loadAllPages(page, times) {
    return page.next_cursor === null ? page : loadAllPages(appendPage(page, fetchPage(times, page.next_cursor)), times);
}

function listTimes({items}) {
    return items.map(item => item.created_at);
}

test('combinePages merges the pages of several queries without a repeat', () => {
    expect(listTimes(combinePages([fetchPage([5, 3, 1]), fetchPage([5, 4])], PAGE_SIZE))).toEqual([5, 4, 3]);
});

test('appendPage keeps the cursor of a page that ends beyond the later one', () => {
    expect(appendPage(fetchPage([5, 3, 2]), fetchPage([5, 4, 3])).next_cursor.sort_value).toBe(2);
});

test.each([
    [7, true],
    [6, false],
    [5, true],
    [2, false],
])('isMissingFromPage of the time %d and the page 6, 4, 3 is %s', (time, expected) => {
    expect(isMissingFromPage(buildItems([time])[0], fetchPage([6, 4, 3]))).toBe(expected);
});

test('canAppendPage is false for a stored page that overlaps the newest one', () => {
    expect(canAppendPage(fetchPage([4, 3, 2]), buildStoredPage(buildItems([3, 2, 1]), PAGE_SIZE))).toBe(false);
});

test('a list has every item once, in order, however many arrive between two snapshots', () => {
    fc.assert(
        fc.property(fc.nat(10), fc.nat(10), (initialCount, addedCount) => {
            const length = initialCount + addedCount;
            const times = Array.from({length}, (_, index) => length - index);
            const initialTimes = times.slice(addedCount);
            const loadedPage = loadAllPages(fetchPage(initialTimes), initialTimes);
            const newestPage = fetchPage(times);

            const page = canAppendPage(newestPage, loadedPage) ? appendPage(newestPage, loadedPage) : newestPage;

            expect(listTimes(loadAllPages(page, times))).toEqual(times);
        }),
    );
});
