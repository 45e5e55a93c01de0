import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useServices } from '../../context/ServicesContext';

/** Returns a function that opens a URL in the in-app browser, or says that it could not. */
export function useOpenLink() {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();
  return (url) => links.openBrowser(url).catch(() => showToast(t('common.linkFailed'), 'error'));
}
