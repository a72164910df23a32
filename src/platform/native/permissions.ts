import {Platform} from 'react-native';
import {
    check,
    checkNotifications,
    openSettings,
    PERMISSIONS,
    type PermissionStatus as NativePermissionStatus,
    request,
    requestNotifications,
} from 'react-native-permissions';
import {type Permissions, type PermissionStatus} from '../permissions';

const CAMERA_PERMISSION = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
const HAS_NOTIFICATION_PROMPT = Platform.OS !== 'android' || Platform.Version >= 33;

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
        if (name === 'notifications' && status === 'denied' && !HAS_NOTIFICATION_PROMPT) {
            return 'blocked';
        }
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
