import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useClient } from '../../hooks/useClient';

/** Returns a function that signs out. A failure is a toast, which outlives the calling screen. */
export function useSignOut() {
  const { t } = useTranslation();
  const { auth } = useClient();
  const showToast = useToast();
  return () => auth.signOut().catch(() => showToast(t('auth.signOut.failed'), 'error'));
}
