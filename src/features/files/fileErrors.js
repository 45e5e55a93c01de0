import { i18n } from '../../i18n';

/** Returns why a picked file was not added. */
export function describeImportError(error) {
  return i18n.t([`files.errors.${error.code}`, 'files.errors.importFailed']);
}

/** Returns why the upload of an entry of `selectLocalFiles` failed. */
export function describeUploadError(localFile) {
  return i18n.t([`files.errors.${localFile.errorCode}`, 'files.errors.uploadFailed']);
}
