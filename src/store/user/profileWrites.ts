import {MAX_FOLLOWED_TAG_COUNT, type ProfileChanges} from '../../entities/profile';
import {saveFollowedTag, saveProfile} from '../../services/users';
import {type WriteDefinition} from '../writeQueue/write';

export interface ProfileWrite {
    kind: 'profile';
    changes: ProfileChanges;
}

/** Adds or removes one tag, so that another phone's changes to the other tags hold. */
export interface FollowedTagWrite {
    kind: 'followed_tag';
    tag: string;
    is_followed: boolean;
}

const FIELD_DESCRIPTIONS: Record<keyof ProfileChanges, string> = {
    display_name: 'Your new name',
    units: 'Your choice of units',
    followed_tags: 'Your changes to the tags you follow',
    is_presence_visible: 'Your cook-along setting',
};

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
    getUsageKind: write => ('display_name' in write.changes ? 'rename' : null),
    refusalPolicy: 'block',
    failureMessage: "Your profile changes weren't saved",
    describeUnsent: writes =>
        Object.entries(FIELD_DESCRIPTIONS)
            .filter(([fieldName]) => writes.some(write => fieldName in write.changes))
            .map(([, description]) => description),
};

export const followedTagWrite: WriteDefinition<'followed_tag'> = {
    // One key, so that at the limit a removal makes room before the addition that follows it.
    getOrderingKey: () => 'profile',
    sendWrite:
        write =>
        (_dispatch, _getState, {firebase, userId}) =>
            saveFollowedTag(firebase, userId, write.tag, write.is_followed),
    refusalPolicy: 'skip',
    failureMessage: "Your change to the tags you follow wasn't saved",
    getRefusalReason: error =>
        error.code === 'permission-denied' ? `You can follow up to ${MAX_FOLLOWED_TAG_COUNT} tags.` : null,
    describeUnsent: writes =>
        writes.map(({tag, is_followed}) => `${is_followed ? 'Following' : 'Unfollowing'} #${tag}`),
};
