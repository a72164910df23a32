import {Dirs, FileSystem} from 'react-native-file-access';
import {type FileStore} from '../fileStore';
import {sendUploadRequest} from '../uploadRequest';

function getFilePath(fileName: string): string {
    return `${Dirs.DocumentDir}/${fileName}`;
}

function getFileUri(fileName: string): string {
    return `file://${getFilePath(fileName)}`;
}

export const fileStore: FileStore = {
    importFile: (sourceUri, fileName) => FileSystem.mv(sourceUri, getFilePath(fileName)),
    listFileNames: () => FileSystem.ls(Dirs.DocumentDir),
    getFileUri,
    deleteFile: fileName => FileSystem.unlink(getFilePath(fileName)),
    // React Native reads a `{uri}` body in native code and sets Content-Length, which the upload URL signs.
    uploadFile: (fileName, request) => sendUploadRequest({uri: getFileUri(fileName)}, request),
};
