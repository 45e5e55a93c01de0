import { useTranslation } from 'react-i18next';

import { selectCommissionWarning } from './selectCommissionWarning';
import { DeleteButton } from '../../components/DeleteButton';
import { useStore } from '../../hooks/useStore';

/** A `DeleteButton` whose question adds to `message` the commissions that `payment` has. */
export function DeletePaymentButton({ payment, message, ...buttonProps }) {
  const { t } = useTranslation();
  const commissionWarning = useStore((state) => selectCommissionWarning(state, [payment]));
  return (
    <DeleteButton
      title={t('payments.deletion.title')}
      message={[message, commissionWarning].filter(Boolean).join(' ')}
      successMessage={t('payments.deletion.success')}
      {...buttonProps}
    />
  );
}
