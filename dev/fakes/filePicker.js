import { assertPermissionGranted, createFakePermission } from './permissions';

const PHOTO_TYPES = 'image/*,.heic';
const DOCUMENT_TYPES = `application/pdf,${PHOTO_TYPES}`;

export function describeFile(file, blobUris) {
  return { uri: blobUris.create(file), name: file.name, mimeType: file.type, sizeBytes: file.size };
}

/**
 * @param {object} dependencies
 * @param {(options: {accept: string, multiple: boolean}) => Promise<File[]>} dependencies.chooseFiles
 */
export function createFakeFilePicker({ deviceStore, blobUris, chooseFiles }) {
  async function pickFiles(options) {
    const files = await chooseFiles(options);
    return files.map((file) => describeFile(file, blobUris));
  }

  const cameraPermission = createFakePermission(deviceStore, 'camera');
  return {
    getCameraPermission: cameraPermission.getPermission,
    requestCameraPermission: cameraPermission.requestPermission,
    async takePhoto() {
      assertPermissionGranted(deviceStore, 'camera');
      return pickFiles({ accept: PHOTO_TYPES, multiple: false });
    },
    pickPhotos: ({ isSquare = false } = {}) =>
      pickFiles({ accept: PHOTO_TYPES, multiple: !isSquare }),
    // Only Android destroys an activity.
    getPendingPhotos: async () => [],
    pickImportFile: () => pickFiles({ accept: '*/*', multiple: false }),
    pickDocuments: () => pickFiles({ accept: DOCUMENT_TYPES, multiple: true }),
  };
}
