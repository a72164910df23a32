export type PickerFailure = 'permission_denied' | 'camera_unavailable' | 'unreadable';

/** `uris` is empty when the user cancels. The system may delete these files at any time. */
export type PickerResult = {uris: string[]} | {failure: PickerFailure};

export interface PhotoPicker {
    /** Needs the camera permission. */
    takePhoto(): Promise<PickerResult>;
    /** An older Android picker ignores `maxCount`. */
    choosePhotos(maxCount: number): Promise<PickerResult>;
}
