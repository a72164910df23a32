import {type ProfileChanges} from '../../entities/profile';
import {saveProfile} from '../../services/users';
import {type WriteDefinition} from '../writeQueue/write';

export interface ProfileWrite {
    kind: 'profile';
    changes: ProfileChanges;
}

export const profileWrite: WriteDefinition<'profile'> = {
    getOrderingKey: () => 'profile',
    mergeWrites: (earlierWrite, laterWrite) => ({
        ...laterWrite,
        changes: {...earlierWrite.changes, ...laterWrite.changes},
    }),
    sendWrite:
        write =>
        (_dispatch, _getState, {firebase, userId}) =>
            saveProfile(firebase, userId, write.changes),
    refusalPolicy: 'block',
    failureMessage: "Your profile changes weren't saved",
    describeUnsent: () => ['Your profile changes'],
};
