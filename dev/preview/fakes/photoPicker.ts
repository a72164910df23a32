import {type PhotoPicker, type PickerResult} from '../../../src/platform/photoPicker';

function chooseFiles(attributes: {capture?: string; multiple?: boolean}): Promise<PickerResult> {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept: 'image/*'}, attributes);
    return new Promise(resolve => {
        input.onchange = () => resolve({uris: Array.from(input.files ?? [], file => URL.createObjectURL(file))});
        input.oncancel = () => resolve({uris: []});
        input.click();
    });
}

/** A desktop browser ignores `capture`, and opens its file dialog for the camera too. */
export const photoPicker: PhotoPicker = {
    takePhoto: () => chooseFiles({capture: 'environment'}),
    choosePhotos: maxCount => chooseFiles({multiple: maxCount > 1}),
};
