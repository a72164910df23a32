import {functionsRegion} from '../../../app.json';
import {BACKEND_HOST, PROJECT_ID, TEST_PORTS} from '../../../dev/backend';
import * as functions from '../../../functions/src';
import {checkCallable, checkPage, listFunctionNames} from '../../../scripts/checkDeployment/checkFunctions';
import {runWithStubServer} from './stubServer';

const PROJECT_URL = `http://${BACKEND_HOST}:${TEST_PORTS.functions}/${PROJECT_ID}`;

test.each(Object.keys(functions))('%s has the region and an instance limit', name => {
    expect(functions[name].__endpoint).toMatchObject({region: [functionsRegion], maxInstances: expect.any(Number)});
});

test.each(['createUploadUrl', 'createSubmission', 'deleteOrphanedPhotos'])('%s receives the secret key', name => {
    expect(functions[name].__endpoint.secretEnvironmentVariables).toEqual([{key: 'MEDIA_SECRET_ACCESS_KEY'}]);
});

test.each([
    ['createProfile', true],
    ['updateStreak', false],
    ['deleteOrphanedPhotos', false],
])('listFunctionNames counts %s as a callable: %s', (name, isCallable) => {
    expect(listFunctionNames('callableTrigger').includes(name)).toBe(isCallable);
});

test('checkCallable finds no problem in an emulated callable', async () => {
    expect((await checkCallable(`${PROJECT_URL}/${functionsRegion}`, 'listChallenges')).problem).toBeNull();
});

test('checkCallable reports a callable that is deployed in another region', async () => {
    expect((await checkCallable(`${PROJECT_URL}/other-region1`, 'listChallenges')).problem).toContain(
        'functionsRegion',
    );
});

test.each([
    [200, 'It accepts anonymous calls'],
    [401, 'status 401'],
    [403, 'roles/run.invoker'],
])('checkCallable reports an empty reply with status %d', async (status, expectedText) => {
    const result = await runWithStubServer(status, url => checkCallable(url, 'listChallenges'));

    expect(result.problem).toContain(expectedText);
});

test.each([
    [200, null],
    [500, expect.stringContaining('See its log')],
])('checkPage judges a reply with status %d', async (status, expectedProblem) => {
    const result = await runWithStubServer(status, url => checkPage(url, 'showInvitation'));

    expect(result.problem).toEqual(expectedProblem);
});
