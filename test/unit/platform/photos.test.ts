import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import {launchImageLibrary} from 'react-native-image-picker';
import {imageResizer} from '../../../src/platform/native/imageResizer';
import {photoPicker} from '../../../src/platform/native/photoPicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({createResizedImage: jest.fn(async () => ({}))}));

test.each([
    [{assets: [{uri: 'file:///a.heic'}]}, {uris: ['file:///a.heic']}],
    [{didCancel: true}, {uris: []}],
    [{errorCode: 'permission'}, {failure: 'permission_denied'}],
])('choosePhotos converts the response %j to %j', async (response, expected) => {
    launchImageLibrary.mockResolvedValue(response);

    expect(await photoPicker.choosePhotos(4)).toEqual(expected);
});

test('resizeImage requests a JPEG without metadata that is never enlarged', async () => {
    await imageResizer.resizeImage('file:///a.heic', {maxDimensionPx: 2048, quality: 85});

    expect(NativeImageResizer.createResizedImage.mock.lastCall).toEqual([
        'file:///a.heic',
        2048,
        2048,
        'JPEG',
        85,
        0,
        null,
        false,
        {mode: 'contain', onlyScaleDown: true},
    ]);
});
