import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {deleteField, where} from 'firebase/firestore';
import {MAX_DISPLAY_NAME_LENGTH, MAX_FOLLOWED_TAG_COUNT, MIN_DISPLAY_NAME_LENGTH} from '../../src/entities/profile';
import {buildProfile, getDocumentFields} from '../support/builders';
import {buildEmojiText, setUpRulesContext} from './rulesContext';

const {getClient, markAccountDeleted} = setUpRulesContext();
const PATH = 'profiles/maya';

function buildTags(tagCount) {
    return Array.from({length: tagCount}, (_, index) => `tag-${index}`);
}

test('another user reads a profile', () => assertSucceeds(getClient('outsider').get(PATH)));

test('a user lists profiles by followed tag', () =>
    assertSucceeds(getClient('outsider').list('profiles', where('followed_tags', 'array-contains', 'bread'))));

test('a signed-out client cannot read a profile', () => assertFails(getClient(null).get(PATH)));

test.each([
    ['a name of the minimum length', {display_name: '李'.repeat(MIN_DISPLAY_NAME_LENGTH)}],
    ['a name with an emoji at the limit', {display_name: buildEmojiText(MAX_DISPLAY_NAME_LENGTH)}],
    ['units', {units: 'imperial'}],
    ['the maximum count of tags', {followed_tags: buildTags(MAX_FOLLOWED_TAG_COUNT)}],
    ['the shortest and the longest tag', {followed_tags: ['ab', 'a'.repeat(24)]}],
    ['is_presence_visible', {is_presence_visible: false}],
])('the owner writes %s', (_, changes) => assertSucceeds(getClient('maya').update(PATH, changes)));

test.each([
    ['a short name', {display_name: 'a'.repeat(MIN_DISPLAY_NAME_LENGTH - 1)}],
    ['a name with an emoji over the limit', {display_name: buildEmojiText(MAX_DISPLAY_NAME_LENGTH + 1)}],
    ['a name of spaces', {display_name: '    '}],
    ['a name with line breaks', {display_name: 'Maya\n\n\nLin'}],
    ['no name', {display_name: deleteField()}],
    ['unknown units', {units: 'cups'}],
    ['too many tags', {followed_tags: buildTags(MAX_FOLLOWED_TAG_COUNT + 1)}],
    ['an uppercase tag', {followed_tags: ['bread', 'Soup']}],
    ['a long tag', {followed_tags: ['a'.repeat(25)]}],
    ['an empty tag', {followed_tags: ['']}],
    ['a tag with a comma', {followed_tags: ['bread,soup']}],
    ['a tag that is a number', {followed_tags: [42]}],
    ['tags that are no list', {followed_tags: 'bread'}],
    ['a non-boolean is_presence_visible', {is_presence_visible: 'no'}],
    ['current_streak', {current_streak: 9}],
    ['best_streak', {best_streak: 9}],
    ['last_streak_week', {last_streak_week: '2027-01-02'}],
    ['avatar_url', {avatar_url: 'http://127.0.0.1/other.jpg'}],
    ['sort_name', {sort_name: 'aaa'}],
    ['an unknown field', {role: 'staff'}],
])('the owner cannot write %s', (_, changes) => assertFails(getClient('maya').update(PATH, changes)));

test.each([null, 'omar'])("user %s cannot update another's profile", userId =>
    assertFails(getClient(userId).update(PATH, {units: 'imperial'})),
);

test('a new user cannot create their profile', () =>
    assertFails(getClient('newcomer').set('profiles/newcomer', getDocumentFields(buildProfile()))));

test('the owner cannot delete their profile', () => assertFails(getClient('maya').delete(PATH)));

test('a deleted account cannot update its profile', async () => {
    await markAccountDeleted('maya');

    await assertFails(getClient('maya').update(PATH, {units: 'imperial'}));
});
