import {launchApp} from '../support/app';
import {assertQueueEmpty} from '../support/assertions';
import {createUser, readDocument, replaceChallenges, writeEntities} from '../support/backend';
import {buildCook, buildStepNote} from '../support/builders';
import {buildWeeklyChallenge} from '../support/cooking';
import {createPhone} from '../support/phone';
import {buildComment} from '../support/submissionBuilders';
import {writeSubmission} from '../support/submissions';
import version1Queue from './version1Queue.json';

/** Writes the documents that the jobs change or delete. */
async function writeEarlierDocuments({id: user_id}, author) {
    const submission = await writeSubmission(author, {id: `post-${author.id}`, audience_ids: ['family', 'runners']});
    const {started_at} = version1Queue.state.jobs.find(job => job.write.cook).write.cook;
    const cooks = ['abandoned', 'started'].map(name =>
        buildCook({id: `${name}-${user_id}`, user_id, started_at, updated_at: started_at}),
    );
    await replaceChallenges([buildWeeklyChallenge()]);
    await writeEntities('cooks', cooks);
    await writeEntities('challenges/flatbread/step_notes', [buildStepNote({id: `deleted-${user_id}`, user_id})]);
    await writeEntities(`submissions/${submission.id}/comments`, [buildComment({id: `deleted-${user_id}`, user_id})]);
}

test('the jobs that version 1 queued reach the server', async () => {
    const user = await createUser({account: {group_ids: ['family']}});
    const author = await createUser();
    await writeEarlierDocuments(user, author);
    const phone = createPhone();
    const json = JSON.stringify(version1Queue).replaceAll('user-1', user.id).replaceAll('user-2', author.id);
    phone.storage.setItem(`users/${user.id}/writeQueue`, json);

    await assertQueueEmpty(await launchApp(user, phone), user);

    const submissionPath = `submissions/post-${author.id}`;
    const expectedDocuments = {
        [`profiles/${user.id}`]: {units: 'imperial', followed_tags: ['bread']},
        [`notification_prefs/${user.id}`]: {comments: false},
        [`cooks/finished-${user.id}`]: {status: 'completed'},
        [`cooks/abandoned-${user.id}`]: {status: 'abandoned'},
        [`cooks/started-${user.id}`]: {status: 'in_progress', current_step: 1},
        [`challenges/flatbread/step_notes/added-${user.id}`]: {body: 'Oil your hands.'},
        [`challenges/flatbread/step_notes/deleted-${user.id}`]: undefined,
        [`${submissionPath}/comments/added-${user.id}`]: {body: 'Lovely.', audience_ids: ['family']},
        [`${submissionPath}/comments/deleted-${user.id}`]: undefined,
        [`${submissionPath}/reactions/${user.id}_fire`]: {kind: 'fire'},
        [`reports/post-${author.id}_${user.id}`]: {reason: 'Spam'},
        [`accounts/${user.id}/blocked_users/${author.id}`]: {user_id: author.id},
    };
    const entries = await Promise.all(
        Object.keys(expectedDocuments).map(async path => [path, await readDocument(path)]),
    );
    expect(Object.fromEntries(entries)).toMatchObject(expectedDocuments);
});
