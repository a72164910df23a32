import {getMediaEnvironment} from '../../../dev/media/settings';
import {readMediaSettings} from '../../../functions/src/media/mediaSettings';
import {S3MediaClient} from '../../../functions/src/media/S3MediaClient';

const environment = getMediaEnvironment(9400);

test.each(Object.keys(environment))('readMediaSettings names %s when it is empty', name => {
    expect(() => readMediaSettings({...environment, [name]: ''})).toThrow(`${name} is not set`);
});

test.each([
    [{MEDIA_ENDPOINT_URL: 'media.test'}, 'MEDIA_ENDPOINT_URL is not an http or https URL'],
    [{MEDIA_PHOTO_BUCKET: 'sauteday-public'}, 'MEDIA_PHOTO_BUCKET equals MEDIA_PUBLIC_BUCKET'],
])('readMediaSettings refuses %j', (overrides, expectedMessage) => {
    expect(() => readMediaSettings({...environment, ...overrides})).toThrow(expectedMessage);
});

test('readMediaSettings removes whitespace and a trailing slash from a URL', () => {
    const settings = readMediaSettings({...environment, MEDIA_ENDPOINT_URL: 'https://media.test/\r'});

    expect(settings.endpointUrl).toBe('https://media.test');
});

test('S3MediaClient can be constructed without settings', () => {
    expect(() => new S3MediaClient(() => readMediaSettings({}))).not.toThrow();
});
