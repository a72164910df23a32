import {createSelector} from '@reduxjs/toolkit';
import {v4 as generateUuid} from 'uuid';
import {getFilesByKey} from '../../entities/draft';
import {type MediaFile} from '../../entities/photo';
import {type ResizedImage} from '../../platform/imageResizer';
import {type Unsubscribe} from '../../platform/subscription';
import {subscribeToState} from '../observers';
import {type AppStore, type SessionContext} from '../types';
import {selectDrafts, selectQueuedDrafts} from './draftsSlice';

const selectDraftFileNames = createSelector([selectDrafts, selectQueuedDrafts], (drafts, queuedDrafts) =>
    [...drafts, ...queuedDrafts].flatMap(draft => Object.values(getFilesByKey(draft))).map(file => file.name),
);

function getFileNamePrefix(userId: string): string {
    return `photo.${userId}.`;
}

/** Moves `image` out of the cache, which the system may clear before the photo is uploaded. */
export async function savePhotoFile({fileStore, userId}: SessionContext, image: ResizedImage): Promise<MediaFile> {
    const name = `${getFileNamePrefix(userId)}${generateUuid()}.jpg`;
    await fileStore.importFile(image.uri, name);
    return {name, width: image.width, height: image.height, byte_count: image.byteCount};
}

/** Deletes the user's photo files that match `predicate`. A failure is left to the cleanup at the next launch. */
export async function deletePhotoFiles(
    {fileStore, userId}: SessionContext,
    predicate: (fileName: string) => boolean = () => true,
): Promise<void> {
    try {
        const fileNames = (await fileStore.listFileNames()).filter(name => name.startsWith(getFileNamePrefix(userId)));
        await Promise.all(fileNames.filter(predicate).map(name => fileStore.deleteFile(name)));
    } catch (error) {
        console.warn(`Deleting the photo files of userId ${userId} failed`, error);
    }
}

/** Deletes a file once no draft lists it, and at launch the files that a kill left unlisted. */
export function startPhotoFileCleanup(store: AppStore, context: SessionContext): Unsubscribe {
    let listedNames = selectDraftFileNames(store.getState());
    deletePhotoFiles(context, name => !listedNames.includes(name));

    return subscribeToState(store, selectDraftFileNames, currentNames => {
        // A photo that is still being imported is unlisted too, and must stay.
        const removedNames = listedNames.filter(name => !currentNames.includes(name));
        listedNames = currentNames;
        deletePhotoFiles(context, name => removedNames.includes(name));
    });
}
