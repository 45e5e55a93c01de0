import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PayLineList } from '../../../common/pay/PayLineList';
import { Button } from '../../../components/Button';
import { EqualRow } from '../../../components/layout/EqualRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { formatWeekdayDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { getDayPay } from '../../../domain/pay/dayPay';
import { isEstimatedDay } from '../../../domain/payments/expectedChecks';
import { joinDetails } from '../../../i18n/joinDetails';

export function PayBreakdownSheet({ day, today, onClose }) {
  const { t } = useTranslation();
  const { id, date, contractType } = day.shoot;
  const { grossCents, payLines } = getDayPay(day);

  function openScreen(href) {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet
      title={t('payments.days.breakdown')}
      subtitle={joinDetails([
        formatWeekdayDate(date, today),
        t('payments.days.gross', { amount: formatMoney(grossCents) }),
        isEstimatedDay(day) && t('payments.estimated'),
        t(`common.contracts.${contractType}`),
      ])}
      onClose={onClose}
    >
      <PayLineList payLines={payLines} />
      <EqualRow>
        <Button
          variant="secondary"
          icon="film-outline"
          label={t('payments.days.shoot')}
          onPress={() => openScreen(`/shoot/${id}`)}
        />
        <Button
          variant="secondary"
          icon="calculator-outline"
          label={t('payments.days.editPay')}
          onPress={() => openScreen(`/shoot/${id}/pay`)}
        />
      </EqualRow>
    </Sheet>
  );
}
