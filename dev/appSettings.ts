/** In a release build, these come from `.env`. */
export const DEV_APP_SETTINGS = {
    appDownloadUrl: 'https://sauteday.example/get',
    contactEmail: 'hello@sauteday.example',
};
