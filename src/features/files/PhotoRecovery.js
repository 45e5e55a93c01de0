import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { PICKER_VALUE_NAME, useFileImport } from '../../common/files/useFileImport';
import { useToast } from '../../components/overlay/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../hooks/useSession';
import { selectDeviceValues } from '../../store/selectors';

/**
 * Android can destroy the app's activity while the camera or the photo picker is open. This adds
 * their result to the target that they were opened for. Mount it once, beside the account's stack.
 */
export function PhotoRecovery() {
  const { t } = useTranslation();
  const { appState, filePicker } = useServices();
  const { store, actions } = useSession((session) => session.userScope);
  const importFiles = useFileImport();
  const showToast = useToast();

  async function importPendingPhotos() {
    const { request } = selectDeviceValues(store.getState(), PICKER_VALUE_NAME);
    const pickedFiles = request ? await filePicker.getPendingPhotos() : [];
    if (pickedFiles.length === 0) {
      return;
    }
    const { records, failures } = await importFiles(pickedFiles, request);
    await actions.setDeviceValue(PICKER_VALUE_NAME, 'request', null);
    if (failures.length > 0) {
      showToast(t('files.recovery.rejected', failures[0]), 'error');
      return;
    }
    showToast(t('files.recovery.saved', { count: records.length }));
    router.navigate(request.target.isProfilePhoto ? '/profile' : `/file/${records[0].id}`);
  }

  const recoverPhotos = useEffectEvent(() =>
    importPendingPhotos().catch(() => showToast(t('files.recovery.failed'), 'error')),
  );

  useEffect(() => {
    recoverPhotos();
    // The new activity can receive the result after the first render.
    return appState.onForeground(() => recoverPhotos());
  }, [appState]);

  return null;
}
