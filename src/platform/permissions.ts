export type PermissionName = 'camera' | 'notifications';

/** `requestable`: the system may still show its prompt. `blocked`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
    /** Android 13 and later never report `blocked` here: only `requestPermission` reveals it. */
    checkPermission(name: PermissionName): Promise<PermissionStatus>;
    requestPermission(name: PermissionName): Promise<PermissionStatus>;
    openSettings(): Promise<void>;
}
