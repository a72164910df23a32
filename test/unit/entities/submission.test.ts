import {commentBodySchema} from '../../../src/entities/comment';
import {reportReasonSchema} from '../../../src/entities/report';
import {createSubmissionRequestSchema, getTagFields} from '../../../src/entities/submission';
import {getValidationMessage} from '../../../src/entities/text';
import {buildCreateSubmissionRequest, buildPhoto} from '../../support/submissionBuilders';

function buildPhotos(photoCount) {
    return Array.from({length: photoCount}, (_, index) => buildPhoto({photo_id: `photo-${index}`}));
}

function validateRequest(overrides) {
    return getValidationMessage(createSubmissionRequestSchema, buildCreateSubmissionRequest(overrides));
}

test.each([
    ['4 photos', {photos: buildPhotos(4)}],
    ['5 tags', {tags: ['aa', 'bb', 'cc', 'dd', 'ee']}],
    ['a reflection of 500 characters', {reflection: 'a'.repeat(500)}],
    ['an empty private entry', {visibility: 'private', photos: [], reflection: ''}],
])('createSubmissionRequestSchema accepts %s', (_, overrides) => {
    expect(validateRequest(overrides)).toBeNull();
});

test.each([
    ['no photo', {photos: []}, 'Add at least one photo'],
    ['5 photos', {photos: buildPhotos(5)}, 'You can add up to 4 photos'],
    ['6 tags', {tags: ['aa', 'bb', 'cc', 'dd', 'ee', 'ff']}, 'You can add up to 5 tags'],
    ['a blank reflection', {reflection: ' \n'}, 'Write a few words about how it went'],
    ['a reflection of 501 characters', {reflection: 'a'.repeat(501)}, 'A reflection has up to 500 characters'],
    ['a group post with no group', {visibility: 'groups'}, 'Choose at least one group'],
])('createSubmissionRequestSchema refuses %s', (_, overrides, expectedMessage) => {
    expect(validateRequest(overrides)).toBe(expectedMessage);
});

test('getTagFields sets the unused fields to null', () => {
    expect(getTagFields(['bread', 'rye'])).toEqual({
        tag_0: 'bread',
        tag_1: 'rye',
        tag_2: null,
        tag_3: null,
        tag_4: null,
    });
});

describe.each(Object.entries({commentBodySchema, reportReasonSchema}))('%s', (_name, schema) => {
    test.each([
        ['498 letters and an emoji', true, `${'a'.repeat(498)}🔥`],
        ['499 letters and an emoji', false, `${'a'.repeat(499)}🔥`],
        ['only spaces', false, '   '],
    ])('accepts %s: %s', (_, expected, text) => {
        expect(schema.safeParse(text).success).toBe(expected);
    });
});
