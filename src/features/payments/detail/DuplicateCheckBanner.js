import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useSave } from '../../../components/overlay/useSave';
import { formatShortDate } from '../../../domain/dateFormat';
import { addDistinctIds } from '../../../domain/payments/duplicatePayments';
import { useActions } from '../../../hooks/useActions';

export function DuplicateCheckBanner({ payment, duplicate, today, onDelete }) {
  const { t } = useTranslation();
  const { updateRecord } = useActions();
  const saveChange = useSave();
  const date = formatShortDate(duplicate.receivedDate, today);

  function markDistinct() {
    const distinctPaymentIds = addDistinctIds(payment, [duplicate]);
    saveChange(() => updateRecord('payments', payment.id, { distinctPaymentIds }));
  }

  return (
    <Banner
      tone="primary"
      icon="copy-outline"
      title={t('payments.duplicate.title')}
      message={t('payments.duplicate.message', { date })}
      actions={[
        { label: t('payments.duplicate.delete'), onPress: onDelete },
        { label: t('payments.duplicate.keep'), onPress: markDistinct },
      ]}
    />
  );
}
