import Config from 'react-native-config';

/** Returns the value of `name` in the `.env` file that the app was built with. */
export function readSetting(name: string): string {
    const value = Config[name]?.trim();
    if (!value) {
        throw new Error(`The setting ${name} is missing from .env`);
    }
    return value;
}
