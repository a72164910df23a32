import {type UploadRequest} from './uploadRequest';

/** A directory that outlasts the process. Store a file's name, never its URI: iOS moves the directory on update. */
export interface FileStore {
    /** Moves the temporary file at `sourceUri` into the store. */
    importFile(sourceUri: string, fileName: string): Promise<void>;
    listFileNames(): Promise<string[]>;
    /** Returns a URI that `Image` can load. */
    getFileUri(fileName: string): string;
    deleteFile(fileName: string): Promise<void>;
    /** Resolves to the HTTP status, or to 0 when there is no response. */
    uploadFile(fileName: string, request: UploadRequest): Promise<number>;
}
