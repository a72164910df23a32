import {hasToggleChange, type NotificationPrefsChanges} from '../../entities/notificationPrefs';
import {saveNotificationPrefs} from '../../services/notifications';
import {type WriteDefinition} from '../writeQueue/write';

export interface NotificationPrefsWrite {
    kind: 'notification_prefs';
    changes: NotificationPrefsChanges;
}

export const notificationPrefsWrite: WriteDefinition<'notification_prefs'> = {
    getOrderingKey: () => 'notification_prefs',
    mergeWrites: (earlierWrite, laterWrite) => ({
        ...laterWrite,
        changes: {...earlierWrite.changes, ...laterWrite.changes},
    }),
    sendWrite:
        write =>
        (_dispatch, _getState, {firebase, userId}) =>
            saveNotificationPrefs(firebase, userId, write.changes),
    refusalPolicy: 'block',
    failureMessage: "Your notification settings weren't saved",
    describeUnsent: writes =>
        writes.some(write => hasToggleChange(write.changes)) ? ['Your notification settings'] : [],
};
