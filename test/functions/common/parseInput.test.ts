import {randomUUID} from 'node:crypto';
import {parseInput} from '../../../functions/src/common/callable';
import {createDownloadUrlsRequestSchema} from '../../../src/entities/photo';
import {submissionContentSchema} from '../../../src/entities/submission';
import {buildPhoto} from '../../support/submissionBuilders';

function parseContent(overrides) {
    const data = {photos: [buildPhoto()], reflection: 'Good', tags: [], visibility: 'public', group_ids: []};
    return parseInput(submissionContentSchema, {data: {...data, ...overrides}});
}

test.each([
    ['100,000 tags', {tags: Array(100_000).fill('!')}],
    ['100,000 group_ids', {group_ids: Array(100_000).fill('family')}],
    ['100,000 combining marks', {reflection: '\u0301\u0323'.repeat(50_000)}],
    ['a long unknown field', {padding: 'a'.repeat(100_000)}],
])('parseInput refuses %s by size', (_, overrides) => {
    expect(() => parseContent(overrides)).toThrow(/^The input has \d+ characters of JSON; the limit is 32000$/);
});

test('parseInput reports 5,000 invalid tags in under 1,000 characters', () => {
    expect(() => parseContent({tags: Array(5000).fill('!')})).toThrow(/^.{1,999}$/s);
});

test('parseInput refuses 26 group_ids on a public submission', () => {
    const group_ids = Array.from({length: 26}, (_, index) => `group-${index}`);

    expect(() => parseContent({group_ids})).toThrow('Choose up to 25 groups');
});

test('parseInput accepts the 100 thumbnail keys of a createDownloadUrls request', () => {
    const object_keys = Array(100).fill(`users/${randomUUID()}/${randomUUID()}/${randomUUID()}.thumbnail.jpg`);

    expect(parseInput(createDownloadUrlsRequestSchema, {data: {object_keys}})).toEqual({object_keys});
});
