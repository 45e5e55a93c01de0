import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { createPermission } from './permissions';

const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic', 'image/webp'];
const PHOTO_OPTIONS = { mediaTypes: ['images'], quality: 0.8 };
const SQUARE_CROP_OPTIONS = { ...PHOTO_OPTIONS, allowsEditing: true, aspect: [1, 1] };
const MULTIPLE_PHOTO_OPTIONS = {
  ...PHOTO_OPTIONS,
  allowsMultipleSelection: true,
  // Converts HEIC to JPEG, which the account's other devices can all display.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

// Reads the size from the file, because a picker's size can be missing or precede compression.
function describeAsset({ uri, name, fileName, mimeType }) {
  const file = new File(uri);
  return {
    uri,
    name: name ?? fileName ?? file.name,
    mimeType: mimeType ?? file.type,
    sizeBytes: file.size,
  };
}

function describeResult({ canceled, assets }) {
  return canceled ? [] : assets.map(describeAsset);
}

const cameraPermission = createPermission({
  getResponse: getCameraPermissionsAsync,
  requestResponse: requestCameraPermissionsAsync,
});

/** The system's photo and document pickers need no permission; only the camera does. */
export const filePicker = {
  getCameraPermission: cameraPermission.getPermission,
  requestCameraPermission: cameraPermission.requestPermission,
  async takePhoto({ isSquare = false } = {}) {
    return describeResult(await launchCameraAsync(isSquare ? SQUARE_CROP_OPTIONS : PHOTO_OPTIONS));
  },
  async pickPhotos({ isSquare = false } = {}) {
    const options = isSquare ? SQUARE_CROP_OPTIONS : MULTIPLE_PHOTO_OPTIONS;
    return describeResult(await launchImageLibraryAsync(options));
  },
  /** Returns, once, the photos picked while Android had destroyed the app's activity. */
  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    return result ? describeResult(result) : [];
  },
  // Accepts every MIME type, because Android's providers report many different ones for a CSV.
  async pickImportFile() {
    return describeResult(await getDocumentAsync({ type: '*/*' }));
  },
  async pickDocuments() {
    return describeResult(await getDocumentAsync({ type: DOCUMENT_TYPES, multiple: true }));
  },
};
