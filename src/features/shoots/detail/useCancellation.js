import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { useSave } from '../../../components/overlay/useSave';
import { formatMoney } from '../../../domain/money';
import { isOwed } from '../../../domain/payments/owedPay';
import { useActions } from '../../../hooks/useActions';

/** Returns `cancelShoot` and `restoreShoot`. Each resolves with whether it saved. */
export function useCancellation(row) {
  const { t } = useTranslation();
  const { updateShoot } = useActions();
  const saveChange = useSave();
  const requestConfirmation = useConfirm();

  function saveCancellation(isCanceled, successMessage) {
    return saveChange(() => updateShoot(row.shoot.id, { isCanceled }), successMessage);
  }

  function confirmCancellation({ grossCents }) {
    return requestConfirmation({
      title: t('shoots.cancellation.title'),
      message: t('shoots.cancellation.message', { amount: formatMoney(grossCents) }),
      confirmLabel: t('shoots.detail.cancel'),
      cancelLabel: t('shoots.cancellation.keep'),
    });
  }

  // Canceling is reversible, so it asks only when it would stop tracking an unpaid paycheck.
  async function cancelShoot() {
    const isConfirmed = !isOwed(row) || (await confirmCancellation(row.paycheck));
    return isConfirmed && saveCancellation(true, t('shoots.detail.canceled'));
  }

  return { cancelShoot, restoreShoot: () => saveCancellation(false, t('shoots.detail.restored')) };
}
