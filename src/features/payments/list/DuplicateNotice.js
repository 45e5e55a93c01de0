import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getCheckHref, getCheckTitle } from '../../../common/payments/describeCheck';
import { Banner } from '../../../components/Banner';
import { formatShortDate } from '../../../domain/dateFormat';

export function DuplicateNotice({ check, today }) {
  const { t } = useTranslation();
  const openCheck = () => router.navigate(getCheckHref(check));

  return (
    <Banner
      tone="primary"
      icon="copy-outline"
      title={t('payments.duplicate.listTitle')}
      message={t('payments.duplicate.listMessage', {
        title: getCheckTitle(check),
        date: formatShortDate(check.payment.receivedDate, today),
      })}
      actions={[{ label: t('payments.duplicate.review'), onPress: openCheck }]}
    />
  );
}
