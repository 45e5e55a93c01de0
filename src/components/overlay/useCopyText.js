import { useTranslation } from 'react-i18next';

import { useToast } from './ToastProvider';
import { useServices } from '../../context/ServicesContext';

/** Returns `copyText(text, successMessage?)`, which reports its result in a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  return (text, successMessage) =>
    clipboard.copyText(text).then(
      () => showToast(successMessage ?? t('common.copied')),
      () => showToast(t('common.copyFailed'), 'error'),
    );
}
