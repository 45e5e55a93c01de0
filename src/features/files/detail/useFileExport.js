import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/overlay/ToastProvider';
import { useServices } from '../../../context/ServicesContext';
import { buildExportFileName } from '../../../domain/files';

/** Returns the functions that hand the copy at `localUri` to another app, under the file's name. */
export function useFileExport(attachment, localUri) {
  const { t } = useTranslation();
  const { fileSystem, sharing } = useServices();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  function exportFile(sendFile, failureMessage) {
    // Android rejects a second request while the other app is starting.
    if (isExporting) {
      return;
    }
    setIsExporting(true);
    fileSystem
      .copyExportFile(localUri, buildExportFileName(attachment))
      .then((exportUri) => sendFile(exportUri, attachment.mimeType))
      .catch(() => showToast(failureMessage, 'error'))
      .finally(() => setIsExporting(false));
  }

  return {
    shareFile: () => exportFile(sharing.shareExportFile, t('files.detail.shareFailed')),
    openInOtherApp: () => exportFile(fileSystem.openExportFile, t('files.detail.openFailed')),
  };
}
