import {type ErrorCode, type ImagePickerResponse, launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {type PhotoPicker, type PickerFailure, type PickerResult} from '../photoPicker';

const FAILURES_BY_ERROR_CODE: Record<ErrorCode, PickerFailure> = {
    permission: 'permission_denied',
    camera_unavailable: 'camera_unavailable',
    others: 'unreadable',
};

/** The library never rejects. The response to a cancel has neither `errorCode` nor `assets`. */
function parseResponse({errorCode, assets = []}: ImagePickerResponse): PickerResult {
    return errorCode === undefined
        ? {uris: assets.flatMap(asset => asset.uri ?? [])}
        : {failure: FAILURES_BY_ERROR_CODE[errorCode]};
}

/** Without the options `includeExtra` and `saveToPhotos`, neither platform asks for access to the photo library. */
export const photoPicker: PhotoPicker = {
    takePhoto: () => launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'}).then(parseResponse),
    choosePhotos: maxCount => launchImageLibrary({mediaType: 'photo', selectionLimit: maxCount}).then(parseResponse),
};
