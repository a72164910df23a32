import {DEV_PORTS, getInvitationUrl} from './backend';

/** In a release build, these come from `.env`. */
export const DEV_APP_SETTINGS = {
    contactEmail: 'hello@sauteday.example',
    invitationUrl: getInvitationUrl(DEV_PORTS),
};
