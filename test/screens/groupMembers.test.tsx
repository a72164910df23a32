import {buildPage} from '../../src/entities/paging';
import {fetchPage, watchFirstPage} from '../../src/services/firestorePages';
import {launchCachedApp} from '../support/app';
import {buildIds, buildMember} from '../support/groupBuilders';
import {buildGroupActions, openGroup} from '../support/groupScreens';
import {findText, getScreen, pressButton} from '../support/screen';

jest.mock('../../src/services/firestorePages', () => ({
    ...jest.requireActual('../../src/services/firestorePages'),
    fetchPage: jest.fn(),
    watchFirstPage: jest.fn(),
}));
// The app then stays online, although its network is stalled.
jest.mock('../../src/services/users', () => ({
    ...jest.requireActual('../../src/services/users'),
    watchServerReachability: () => () => {},
}));

/** The members joined in the order of `memberIds`, and a name is an id. The phone has stored only the owner. */
async function launchInGroup(memberIds, summaryIds, member_count = memberIds.length) {
    const members = memberIds.map((user_id, index) =>
        buildMember({user_id, display_name: user_id, joined_at: index, created_at: index}),
    );
    const buildMemberPage = ({pageSize}, cursor) => buildPage(members.slice(0, cursor?.sort_value).reverse(), pageSize);
    fetchPage.mockImplementation(async (source, cursor) => buildMemberPage(source, cursor));
    watchFirstPage.mockImplementation((source, {onData}) => {
        if (source.sortField === 'joined_at') {
            Promise.resolve(buildMemberPage(source, null)).then(onData);
        }
        return () => {};
    });
    const summary = {last_streak_weeks_by_user_id: Object.fromEntries(summaryIds.map(id => [id, null]))};
    await launchCachedApp(buildGroupActions({members: members.slice(0, 1), group: {member_count}, summary}));
    await openGroup();
}

function listMemberNames() {
    return getScreen()
        .getAllByText(/^user-/)
        .map(label => label.props.children);
}

describe('a version 1 group, whose summary lists nobody', () => {
    test('shows its members in the row of avatars', async () => {
        await launchInGroup(buildIds('user', 3), []);

        expect(await findText('user-2')).toBeOnTheScreen();
    });

    test('lists its members', async () => {
        await launchInGroup(buildIds('user', 3), []);

        await pressButton('3 members');

        await findText('user-3');
        expect(listMemberNames()).toEqual(['user-1', 'user-2', 'user-3']);
    });
});

describe('Members, in a group of more than one page', () => {
    const MEMBER_IDS = buildIds('user', 28);

    async function openSecondPage() {
        await pressButton(/^\d+ members/);
        await pressButton('Show more members');
        await findText('user-3');
    }

    test('starts with the owner, who is not in the first page', async () => {
        await launchInGroup(MEMBER_IDS, MEMBER_IDS);

        await pressButton('28 members');

        await findText('Show more members');
        expect(listMemberNames()).toHaveLength(26);
        expect(listMemberNames()[0]).toBe('user-1');
    });

    test('adds the next page below the first', async () => {
        await launchInGroup(MEMBER_IDS, MEMBER_IDS);

        await openSecondPage();

        expect(listMemberNames().slice(26)).toEqual(['user-2', 'user-3']);
    });

    test('omits a member of a fetched page whom the summary no longer lists', async () => {
        await launchInGroup(
            MEMBER_IDS,
            MEMBER_IDS.filter(id => id !== 'user-2'),
            27,
        );

        await openSecondPage();

        expect(listMemberNames().slice(26)).toEqual(['user-3']);
    });
});
