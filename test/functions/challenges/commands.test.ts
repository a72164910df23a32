import {execFile} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {stringify} from 'yaml';
import {BACKEND_HOST, TEST_PORTS} from '../../../dev/backend';
import {PROJECT_DIRECTORY} from '../../../dev/directories';
import {getMediaEnvironment} from '../../../dev/media/settings';
import {scheduleChallengeFiles} from '../../../scripts/challenges/scheduleChallengeFiles';
import {setUpServerContext} from '../../support/serverContext';
import {startTemporaryMediaServer} from '../media/temporaryMediaServer';
import {buildChallengeFile, buildFileContent} from './challengeFileBuilders';

const {app, firestore, writeDocuments} = setUpServerContext();
const directory = mkdtempSync(join(tmpdir(), 'challenges-'));
const paths = ['soup.yaml', 'stew.yaml'].map(name => join(directory, name));
const sources = [buildSource('soup', '2020-02-01'), buildSource('stew', '4 January 2020')];

let mediaServer;

function buildSource(id, week_date) {
    const hero_image = join(PROJECT_DIRECTORY, 'content/challenges/tarka-dal.jpg');
    return `# For winter\n${stringify(buildFileContent({id, week_date, hero_image}))}`;
}

function readSources() {
    return paths.map(path => readFileSync(path, 'utf8'));
}

function runScript(name, options, env = {}) {
    const nodeArguments = ['--import', 'tsx', `scripts/${name}.ts`, ...options, ...paths];
    return promisify(execFile)(process.execPath, nodeArguments, {cwd: PROJECT_DIRECTORY, env});
}

function runPublish(...options) {
    return runScript('publishChallenges', options, {
        GOOGLE_CLOUD_PROJECT: app.options.projectId,
        FIRESTORE_EMULATOR_HOST: `${BACKEND_HOST}:${TEST_PORTS.firestore}`,
        ...getMediaEnvironment(mediaServer.port),
    });
}

beforeAll(async () => {
    mediaServer = await startTemporaryMediaServer();
});
beforeEach(() => paths.forEach((path, index) => writeFileSync(path, sources[index])));
afterAll(() => rmSync(directory, {recursive: true}));
afterAll(() => mediaServer.close());

test('challenges:check --json prints the parsed files without any setting', async () => {
    const {stdout} = await runScript('checkChallenges', ['--json']);

    expect(JSON.parse(stdout)).toMatchObject([{id: 'soup'}, {id: 'stew', week_date: '2020-01-04'}]);
});

test.each([
    ['--dry-run', 'npm_config_dry_run'],
    ['--withdraw', 'npm_config_withdraw'],
])('challenges:publish refuses to run when npm has consumed %s', async (option, variableName) => {
    await expect(runScript('publishChallenges', [], {[variableName]: 'true'})).rejects.toThrow(
        `Put "--" before ${option}`,
    );
});

describe('challenges:publish --first-week', () => {
    test('publishes and rewrites the files for consecutive Saturdays, in the order of their weeks', async () => {
        await runPublish('--first-week', '3 January 2099');

        const {docs} = await firestore.collection('challenges').get();
        expect(docs.map(snapshot => snapshot.get('week_date'))).toEqual(['2099-01-10', '2099-01-03']);
        expect(readSources()).toEqual([buildSource('soup', '2099-01-10'), buildSource('stew', '2099-01-03')]);
    });

    test('changes no file when one of the weeks has another challenge', async () => {
        await writeDocuments({'challenges/pie': {week_date: '2099-01-10'}});

        await expect(runPublish('--first-week', '2099-01-03')).rejects.toThrow('the published challenge pie');

        expect(readSources()).toEqual(sources);
    });

    test('refuses a date that is not a Saturday', async () => {
        await expect(runPublish('--first-week', '2099-01-04')).rejects.toThrow(
            '--first-week 2099-01-04: The date is not a Saturday',
        );
    });
});

test('scheduleChallengeFiles refuses a file with its own release_at', async () => {
    const file = buildChallengeFile({release_at: '2027-01-01T12:00:00Z'});

    await expect(scheduleChallengeFiles([file], '2099-01-03')).rejects.toThrow('flatbread.yaml: release_at');
});
