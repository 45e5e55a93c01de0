import { useTranslation } from 'react-i18next';

import { useConfirm } from '../overlay/ConfirmProvider';

/** Returns a function that asks whether to discard a changed form and resolves with the answer. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
}
