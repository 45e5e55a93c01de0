import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCameraService } from './getCameraService';
import { PICKER_VALUE_NAME, useFileImport } from './useFileImport';
import { Banner } from '../../components/Banner';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { PermissionBanner } from '../../components/PermissionBanner';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../context/ServicesContext';
import { useActions } from '../../hooks/useActions';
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
 * @param {object} props.target What the files are for: see PickerRequest.
 * @param {object} [props.recoveryFields] Added to `target` for a photo that `PhotoRecovery` imports:
 *   the links that the caller's form would have saved.
 * @param {(records: object[]) => void} [props.onImported] Called when any file was imported.
 * @param {(fileCount: number) => void} props.onComplete Called when every file was imported.
 */
export function FileSources({ target, recoveryFields, onImported, onComplete }) {
  const { t } = useTranslation();
  const { filePicker, haptics } = useServices();
  const { setDeviceValue } = useActions();
  const importFiles = useFileImport();
  const camera = usePermission(getCameraService(filePicker));
  const [isBusy, setIsBusy] = useState(false);
  const [{ records, failures }, setResult] = useState({ records: [], failures: [] });
  const isSquare = Boolean(target.isProfilePhoto);
  const sources = isSquare ? PHOTO_SOURCES : Object.keys(SOURCE_ICONS);

  async function pickFiles(source) {
    if (source === 'documents') {
      return filePicker.pickDocuments();
    }
    if (source === 'library') {
      return filePicker.pickPhotos({ isSquare });
    }
    // Android reports a dismissed prompt as a final denial, so even 'denied' is requested again.
    return (await camera.requestPermission()) ? filePicker.takePhoto({ isSquare }) : [];
  }

  async function pickAndImportFiles(source) {
    const recoveryRequest = { source, target: { ...target, ...recoveryFields } };
    await setDeviceValue(PICKER_VALUE_NAME, 'request', recoveryRequest);
    const pickedFiles = await pickFiles(source);
    await setDeviceValue(PICKER_VALUE_NAME, 'request', null);
    const result = await importFiles(pickedFiles, { source, target });
    setResult(result);
    if (result.records.length === 0) {
      return;
    }
    onImported?.(result.records);
    if (result.failures.length === 0) {
      haptics.signalSuccess();
      onComplete(result.records.length);
    }
  }

  function showPickerError(error) {
    const isStorageFull = error.name === 'StorageWriteError';
    const message = isStorageFull ? t('common.storageFull') : t('files.sources.pickerFailed');
    setResult({ records: [], failures: [{ message }] });
  }

  function selectSource(source) {
    setIsBusy(true);
    pickAndImportFiles(source)
      .catch(showPickerError)
      .finally(() => setIsBusy(false));
  }

  return (
    <>
      {failures.map((failure, index) => (
        <Banner key={index} tone="error" icon="alert-circle" {...failure} />
      ))}
      {failures.length > 0 && records.length > 0 && (
        <Banner
          tone="success"
          icon="checkmark-circle"
          message={t('files.sources.othersAdded', { count: records.length })}
        />
      )}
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
            isDisabled={isBusy}
            onPress={() => selectSource(source)}
          />
        ))}
      </RowGroup>
    </>
  );
}
