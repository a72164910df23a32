import {Platform} from 'react-native';
import {
    check,
    checkNotifications,
    type PermissionStatus as NativePermissionStatus,
    openSettings,
    PERMISSIONS,
    request,
    requestNotifications,
} from 'react-native-permissions';
import {type Permissions, type PermissionStatus} from '../permissions';

const CAMERA_PERMISSION = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const STATUS_BY_NATIVE_STATUS: Record<NativePermissionStatus, PermissionStatus> = {
    granted: 'granted',
    limited: 'granted',
    denied: 'requestable',
    blocked: 'blocked',
    unavailable: 'blocked',
};

export const permissions: Permissions = {
    async checkPermission(name) {
        const status = name === 'camera' ? await check(CAMERA_PERMISSION) : (await checkNotifications()).status;
        return STATUS_BY_NATIVE_STATUS[status];
    },
    async requestPermission(name) {
        const status =
            name === 'camera'
                ? await request(CAMERA_PERMISSION)
                : (await requestNotifications(['alert', 'sound'])).status;
        return STATUS_BY_NATIVE_STATUS[status];
    },
    openSettings: () => openSettings(),
};
