/** `temporaryFiles` maps a URI to its bytes. An upload is a real PUT, which fails unless `network` is online. */
export class FakeFileStore {
    files = new Map();

    constructor(temporaryFiles, network) {
        this.temporaryFiles = temporaryFiles;
        this.network = network;
    }

    importFile = jest.fn(async (sourceUri, fileName) => {
        this.files.set(fileName, this.temporaryFiles.get(sourceUri));
        this.temporaryFiles.delete(sourceUri);
    });

    listFileNames = async () => [...this.files.keys()];

    getFileUri = fileName => `file:///documents/${fileName}`;

    deleteFile = async fileName => {
        this.files.delete(fileName);
    };

    uploadFile = jest.fn(async (fileName, {url, contentType, onProgress}) => {
        const body = this.files.get(fileName);
        if (body === undefined || this.network.mode !== 'online') {
            return 0;
        }
        const {status} = await fetch(url, {method: 'PUT', headers: {'Content-Type': contentType}, body});
        onProgress?.(body.length);
        return status;
    });
}
