export const EXPORT_DIRECTORY_NAME = 'exports';
export const DOWNLOAD_DIRECTORY_NAME = 'downloads';

/** The cache's subdirectories that hold an account's data. The pickers keep their copies in theirs. */
export const ACCOUNT_CACHE_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  DOWNLOAD_DIRECTORY_NAME,
  'ImagePicker',
  'DocumentPicker',
];
