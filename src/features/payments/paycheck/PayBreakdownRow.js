import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { formatHours } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { joinDetails } from '../../../i18n/joinDetails';
import { PayLineList } from '../../../shared/pay/PayLineList';

/** Opens the paycheck's stored lines in a sheet. */
export function PayBreakdownRow({ row: { shoot, paycheck } }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hours = t('payments.paycheck.hours', { hours: formatHours(paycheck.workedMinutes) });
  const gross = t('payments.paycheck.gross', { amount: formatMoney(paycheck.grossCents) });

  function openCalculator() {
    setIsSheetOpen(false);
    router.navigate(`/shoot/${shoot.id}/pay`);
  }

  return (
    <>
      <ListRow
        leading={<IconCircle icon="receipt-outline" tone="primary" />}
        title={t('payments.paycheck.breakdown')}
        subtitle={joinDetails([hours, t(`common.contracts.${shoot.contractType}`)])}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('payments.paycheck.breakdown')}
          subtitle={joinDetails([gross, hours])}
          onClose={() => setIsSheetOpen(false)}
        >
          <PayLineList payLines={paycheck.payLines} />
          <Button
            variant="secondary"
            icon="calculator-outline"
            label={t('payments.paycheck.editPay')}
            onPress={openCalculator}
          />
        </Sheet>
      )}
    </>
  );
}
