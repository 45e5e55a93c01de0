import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PayLineList } from '../../../common/pay/PayLineList';
import { ReimbursementList } from '../../../common/payments/ReimbursementList';
import { Button } from '../../../components/Button';
import { DateTile } from '../../../components/DateTile';
import { EqualRow } from '../../../components/layout/EqualRow';
import { useBreakpoints } from '../../../components/layout/useBreakpoints';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { RowAmount } from '../../../components/RowAmount';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { formatWeekdayDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { getDayPay, isGuaranteeBasis } from '../../../domain/pay/dayPay';
import { countMealPenalties } from '../../../domain/pay/mealPenalties';
import { isEstimatedDay } from '../../../domain/payments/expectedChecks';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import { describeBalance, describeWork, formatDayTimes } from '../describeDay';
import { SharePdfButton } from '../statement/SharePdfButton';

function describePayBasis(day) {
  const { basis, payLines } = getDayPay(day);
  if (basis !== 'actual') {
    return i18n.t(`payments.days.${isGuaranteeBasis(basis) ? 'guarantee' : `bases.${basis}`}`);
  }
  const count = countMealPenalties(payLines);
  return count > 0 ? i18n.t('payments.days.mealPenalties', { count }) : formatDayTimes(day);
}

/** The days of an expected or received check, each with what the check should pay for it. */
export function DaysSection({ check, lateFees, today }) {
  const { t } = useTranslation();
  const { isCompact } = useBreakpoints();
  const [openShootId, setOpenShootId] = useState(null);
  const openDay = check.days.find(({ shoot }) => shoot.id === openShootId);
  const balances =
    check.type === 'received'
      ? check.allocations
      : check.days.map((day) => ({ day, dueCents: getDayPay(day).grossCents }));

  return (
    <Section
      title={t('payments.days.title')}
      action={<SharePdfButton check={check} lateFees={lateFees} />}
    >
      <RowGroup>
        {balances.map(({ day, dueCents }) => (
          <ListRow
            key={day.shoot.id}
            leading={<DateTile date={day.shoot.date} />}
            title={describeWork(day) ?? t(`payments.days.bases.${getDayPay(day).basis}`)}
            subtitle={describeBalance({ day, dueCents }) ?? describePayBasis(day)}
            trailing={<RowAmount amountCents={dueCents} />}
            hasChevron={!isCompact}
            onPress={() => setOpenShootId(day.shoot.id)}
          />
        ))}
      </RowGroup>
      {openDay && (
        <PayBreakdownSheet day={openDay} today={today} onClose={() => setOpenShootId(null)} />
      )}
    </Section>
  );
}

function PayBreakdownSheet({ day, today, onClose }) {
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
      <ReimbursementList day={day} />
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
