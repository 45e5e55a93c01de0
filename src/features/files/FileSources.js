import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeImportError } from './fileErrors';
import { getCameraService } from './getCameraService';
import { Banner } from '../../components/Banner';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { PermissionBanner } from '../../components/PermissionBanner';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../context/ServicesContext';
import { usePermission } from '../../hooks/usePermission';

const SOURCE_ICONS = {
  camera: 'camera-outline',
  library: 'images-outline',
  documents: 'folder-open-outline',
};
const PHOTO_SOURCES = ['camera', 'library'];

/**
 * Offers the camera and the pickers, and explains each picked file that could not be imported.
 * @param {object} props
 * @param {boolean} [props.isSquare] Picks one cropped photo instead of any number of files.
 * @param {(pickedFile: object, source: string) => Promise<unknown>} props.onImport
 * @param {(fileCount: number) => void} props.onComplete Called when every file was imported.
 */
export function FileSources({ isSquare = false, onImport, onComplete }) {
  const { t } = useTranslation();
  const { filePicker, haptics } = useServices();
  const camera = usePermission(getCameraService(filePicker));
  const [isBusy, setIsBusy] = useState(false);
  const [failures, setFailures] = useState([]);
  const sources = isSquare ? PHOTO_SOURCES : Object.keys(SOURCE_ICONS);

  async function pickFiles(source) {
    if (source === 'documents') {
      return filePicker.pickDocuments();
    }
    if (source === 'library') {
      return filePicker.pickPhotos({ isSquare });
    }
    return (await camera.requestPermission()) ? filePicker.takePhoto({ isSquare }) : [];
  }

  async function importFiles(source) {
    const pickedFiles = await pickFiles(source);
    const importFailures = [];
    // One at a time, so that each file's quota check counts the files before it.
    for (const pickedFile of pickedFiles) {
      await onImport(pickedFile, source).catch((error) =>
        importFailures.push({
          title: t('files.sources.refused', { name: pickedFile.name }),
          message: describeImportError(error),
        }),
      );
    }
    setFailures(importFailures);
    if (pickedFiles.length > 0 && importFailures.length === 0) {
      haptics.signalSuccess();
      onComplete(pickedFiles.length);
    }
  }

  function selectSource(source) {
    setIsBusy(true);
    importFiles(source)
      .catch(() => setFailures([{ message: t('files.sources.pickerFailed') }]))
      .finally(() => setIsBusy(false));
  }

  return (
    <>
      {failures.map((failure, index) => (
        <Banner key={index} tone="error" icon="alert-circle" {...failure} />
      ))}
      {camera.status === 'denied' && (
        <PermissionBanner
          icon="camera-outline"
          title={t('files.sources.cameraDeniedTitle')}
          message={t('files.sources.cameraDeniedMessage')}
        />
      )}
      <RowGroup>
        {sources.map((source) => (
          <ListRow
            key={source}
            leading={<IconCircle icon={SOURCE_ICONS[source]} tone="primary" />}
            title={t(`files.sources.${source}`)}
            hasChevron
            isDisabled={isBusy || (source === 'camera' && camera.status === 'denied')}
            onPress={() => selectSource(source)}
          />
        ))}
      </RowGroup>
    </>
  );
}
