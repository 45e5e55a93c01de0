import { useTranslation } from 'react-i18next';

import { formatShortDate } from '../../domain/dateFormat';
import { resolveAttachmentKind } from '../../domain/files';
import { useSync } from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';

/** The name of the device value that stores an open picker's PickerRequest under id 'request'. */
export const PICKER_VALUE_NAME = 'picker';

/**
 * @typedef {object} PickerRequest
 * @property {'camera' | 'library' | 'documents'} source
 * @property {object} target `{ isProfilePhoto: true }`, or the `fields` of `attachFile`.
 */

/**
 * Returns `importFiles(pickedFiles, pickerRequest)`. It resolves with the saved `records` and with
 * `failures`, a `{ title, message }` for each rejected file.
 */
export function useFileImport() {
  const { t } = useTranslation();
  const { attachFile, setProfilePhoto } = useSync();
  const today = useToday();

  function importFile(pickedFile, { source, target }) {
    if (target.isProfilePhoto) {
      return setProfilePhoto(pickedFile);
    }
    if (source !== 'camera') {
      return attachFile(pickedFile, target);
    }
    // The camera's own file name is a random id.
    const name = t('files.attach.photoName', {
      kind: t(`files.kinds.${resolveAttachmentKind(target.kind, pickedFile)}`),
      date: formatShortDate(today),
    });
    return attachFile({ ...pickedFile, name }, target);
  }

  return async function importFiles(pickedFiles, pickerRequest) {
    const records = [];
    const failures = [];
    // One at a time, so that each file's quota check counts the files before it.
    for (const pickedFile of pickedFiles) {
      await importFile(pickedFile, pickerRequest).then(
        (record) => records.push(record),
        (error) =>
          failures.push({
            title: t('files.sources.rejected', { name: pickedFile.name }),
            message: t([`files.errors.${error.code}`, 'files.errors.importFailed']),
          }),
      );
    }
    return { records, failures };
  };
}
