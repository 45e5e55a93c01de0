import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { filePicker } from '../../src/services/filePicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

function setPickedAsset(launchPicker, asset) {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('12345');
  launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, ...asset }] });
  return file.uri;
}

beforeEach(() => {
  for (const launchPicker of [getDocumentAsync, launchCameraAsync, launchImageLibraryAsync]) {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
  }
});

describe('filePicker', () => {
  test.each(['takePhoto', 'pickPhotos', 'pickDocuments'])(
    '%s returns no files when the user cancels',
    async (methodName) => {
      expect(await filePicker[methodName]()).toEqual([]);
    },
  );

  test('pickDocuments describes the picked file', async () => {
    const uri = setPickedAsset(getDocumentAsync, {
      name: 'Day 12.pdf',
      mimeType: 'application/pdf',
    });

    expect(await filePicker.pickDocuments()).toEqual([
      { uri, name: 'Day 12.pdf', mimeType: 'application/pdf', sizeBytes: 5 },
    ]);
  });

  test('pickPhotos reports the size on disk, not the size before compression', async () => {
    setPickedAsset(launchImageLibraryAsync, {
      fileName: 'IMG_1.jpg',
      mimeType: 'image/jpeg',
      fileSize: 900,
    });

    expect(await filePicker.pickPhotos()).toMatchObject([{ name: 'IMG_1.jpg', sizeBytes: 5 }]);
  });

  test('takePhoto names an unnamed photo after its file', async () => {
    setPickedAsset(launchCameraAsync, { fileName: null, mimeType: 'image/jpeg' });

    expect(await filePicker.takePhoto()).toMatchObject([{ name: 'picked.jpg' }]);
  });

  test('getPendingPhotos describes a recovered photo', async () => {
    setPickedAsset(getPendingResultAsync, { fileName: 'IMG_1.jpg', mimeType: 'image/jpeg' });

    expect(await filePicker.getPendingPhotos()).toMatchObject([
      { name: 'IMG_1.jpg', sizeBytes: 5 },
    ]);
  });

  test('getPendingPhotos returns no files for a null result', async () => {
    getPendingResultAsync.mockResolvedValue(null);

    expect(await filePicker.getPendingPhotos()).toEqual([]);
  });
});
