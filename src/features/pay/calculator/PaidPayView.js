import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PaidBanner } from './PaidBanner';
import { PaySummaryCard } from './PaySummaryCard';
import { VoucherCard } from './VoucherCard';
import { Button } from '../../../components/Button';
import { EqualRow } from '../../../components/layout/EqualRow';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { formatMoney } from '../../../domain/money';
import { PayLineList } from '../../../shared/pay/PayLineList';

/**
 * A paid paycheck as it was saved.
 * @param {{ recalculatedPaycheck: ?object }} props The pay of the shoot as it is now, or null
 *   without a wrap time.
 */
export function PaidPayView({ header, row, recalculatedPaycheck, onEdit }) {
  const { t } = useTranslation();
  const { shoot, paycheck, payment } = row;
  const { grossCents } = recalculatedPaycheck ?? paycheck;
  const message =
    grossCents === paycheck.grossCents
      ? t('pay.paid.unchanged')
      : t('pay.paid.shootChanged', { amount: formatMoney(grossCents) });
  const footer = (
    <EqualRow>
      <Button variant="secondary" label={t('pay.paid.edit')} onPress={onEdit} />
      <Button
        label={t('pay.paid.viewPaycheck')}
        onPress={() => router.dismissTo(`/paycheck/${paycheck.id}`)}
      />
    </EqualRow>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <PaidBanner payment={payment} message={message} />
      {shoot.wrapTime !== null && <VoucherCard shoot={shoot} />}
      <PaySummaryCard paycheck={paycheck} />
      <PayLineList payLines={paycheck.payLines} />
    </ScrollScreen>
  );
}
