import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {writeLocalSecret} from '../../../dev/launcher/localSecret';

let path;

beforeEach(() => {
    path = join(mkdtempSync(join(tmpdir(), 'sauteday-secret-')), '.secret.local');
});
afterEach(() => rmSync(dirname(path), {recursive: true}));

test("writeLocalSecret writes the media fake's key once", () => {
    writeLocalSecret(path);
    writeLocalSecret(path);

    expect(readFileSync(path, 'utf8').trim()).toBe('MEDIA_SECRET_ACCESS_KEY=dev-secret-key');
});

test('writeLocalSecret keeps other secrets', () => {
    writeFileSync(path, 'OTHER_KEY=other');

    writeLocalSecret(path);

    expect(readFileSync(path, 'utf8')).toBe('OTHER_KEY=other\nMEDIA_SECRET_ACCESS_KEY=dev-secret-key\n');
});

test("writeLocalSecret refuses an operator's key without replacing or printing it", () => {
    writeFileSync(path, 'MEDIA_SECRET_ACCESS_KEY=production-key');

    expect(() => writeLocalSecret(path)).toThrow(/^(?!.*production-key).*Remove that line/);
    expect(readFileSync(path, 'utf8')).toBe('MEDIA_SECRET_ACCESS_KEY=production-key');
});
