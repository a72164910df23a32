import {readSetting} from '../../../src/platform/native/settings';

jest.mock('react-native-config', () => ({CONTACT_EMAIL: 'hello@sauteday.example\r', FIREBASE_APP_ID: ''}));

test('readSetting drops the carriage return of a file saved on Windows', () => {
    expect(readSetting('CONTACT_EMAIL')).toBe('hello@sauteday.example');
});

test.each(['FIREBASE_APP_ID', 'FIREBASE_API_KEY'])('readSetting names the empty or missing setting %s', name => {
    expect(() => readSetting(name)).toThrow(`The setting ${name} is missing from .env`);
});
