import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PaidBanner } from './PaidBanner';
import { PayBasisBanner } from './PayBasisBanner';
import { PaySummaryCard } from './PaySummaryCard';
import { VoucherCard } from './VoucherCard';
import { PayLineList } from '../../../common/pay/PayLineList';
import { Button } from '../../../components/Button';
import { EqualRow } from '../../../components/layout/EqualRow';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { getDayPay } from '../../../domain/pay/dayPay';

/** A paid day's pay, read-only until the actor chooses to correct it. */
export function PaidPayView({ header, day, onEdit }) {
  const { t } = useTranslation();
  const { payLines, basis } = getDayPay(day);
  const footer = (
    <EqualRow>
      <Button variant="secondary" label={t('pay.paid.edit')} onPress={onEdit} />
      <Button
        label={t('pay.paid.viewCheck')}
        onPress={() => router.dismissTo(`/paycheck/${day.shoot.id}`)}
      />
    </EqualRow>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <PaidBanner day={day} message={t('pay.paid.reading')} />
      {basis === 'invalid' && <PayBasisBanner day={day} />}
      <PaySummaryCard day={day} />
      <VoucherCard day={day} />
      <PayLineList payLines={payLines} />
    </ScrollScreen>
  );
}
