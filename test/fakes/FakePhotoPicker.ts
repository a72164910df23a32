import {randomUUID} from 'node:crypto';

/** `temporaryFiles` maps a URI to its bytes. Like an older Android picker, this ignores the limit on the selection. */
export class FakePhotoPicker {
    /** The bytes of each file that the user picks. Empty means that they cancel. */
    selection = [];

    constructor(temporaryFiles) {
        this.temporaryFiles = temporaryFiles;
    }

    takePhoto = jest.fn(async () => this.copySelection());

    choosePhotos = jest.fn(async () => this.copySelection());

    copySelection() {
        const uris = this.selection.map(bytes => {
            const uri = `file:///cache/${randomUUID()}`;
            this.temporaryFiles.set(uri, bytes);
            return uri;
        });
        return {uris};
    }
}
