export interface AppConfig {
    appVersion: string;
    contactEmail: string;
    /** The URL of the `showInvitation` function. */
    invitationUrl: string;
}
