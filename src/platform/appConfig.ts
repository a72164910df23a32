export interface AppConfig {
    appDownloadUrl: string;
    appVersion: string;
    contactEmail: string;
}
