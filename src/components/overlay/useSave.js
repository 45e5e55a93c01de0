import { useTranslation } from 'react-i18next';

import { useToast } from './ToastProvider';
import { useServices } from '../../context/ServicesContext';

/**
 * Returns the function through which screens write to the store: it gives haptic feedback on
 * success and shows an error on failure, and resolves with whether the write succeeded.
 * @returns {(writeChange: () => Promise<unknown>, successMessage?: string) => Promise<boolean>}
 */
export function useSave() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();

  function showSaveError(error) {
    if (error.name === 'StorageWriteError') {
      showToast(t('common.storageFull'), 'error');
    } else {
      console.error(error);
      showToast(t('common.saveFailed'), 'error');
    }
  }

  return async function saveChange(writeChange, successMessage) {
    try {
      await writeChange();
    } catch (error) {
      showSaveError(error);
      return false;
    }
    haptics.signalSuccess();
    if (successMessage) {
      showToast(successMessage);
    }
    return true;
  };
}
