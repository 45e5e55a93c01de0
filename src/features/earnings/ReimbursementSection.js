import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getShareKey } from './WorkedShareRow';
import { getCheckHref, getCheckTitle } from '../../common/payments/describeCheck';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { sumBy } from '../../domain/collections';
import { formatShortDate } from '../../domain/dateFormat';
import { buildReimbursementEntry } from '../../domain/earnings/workedEarnings';
import { formatMoney } from '../../domain/money';
import { isWages } from '../../domain/payments/incomeKinds';
import { useClockSelector } from '../../hooks/useClockSelector';
import { joinDetails } from '../../i18n/joinDetails';
import { selectWorkedReimbursements } from '../../store/selectors';

const PAGE_SIZE = 5;

function getSourceKey({ day, check }) {
  if (day?.payments.length === 0) {
    return 'unpaid';
  }
  return day || isWages(check.payment) ? 'withWages' : 'alone';
}

/** Lists a year's per diem and reimbursements by `basis`, the latest first. */
export function ReimbursementSection({ year, basis, earnings }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const workedEntries = useClockSelector((state, clock) =>
    basis === 'worked' ? selectWorkedReimbursements(state, clock, year) : null,
  );
  const entries = workedEntries ?? earnings.reimbursedChecks.map(buildReimbursementEntry);
  const totalCents = sumBy(entries, (entry) => entry.reimbursedCents);

  if (entries.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('earnings.reimbursements.title')}
      caption={t('earnings.reimbursements.total', { amount: formatMoney(totalCents) })}
    >
      <RowGroup>
        {entries
          .slice(-rowCount)
          .reverse()
          .map((entry) => (
            <ReimbursementRow key={getShareKey(entry)} entry={entry} />
          ))}
        {entries.length > rowCount && (
          <TextButton
            label={t('earnings.reimbursements.more')}
            onPress={() => setRowCount(rowCount * 2)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function ReimbursementRow({ entry }) {
  const { t } = useTranslation();
  const { day, check, date, reimbursedCents } = entry;

  return (
    <ListRow
      title={day ? day.production.title : getCheckTitle(check)}
      subtitle={joinDetails([
        formatShortDate(date),
        t(`earnings.reimbursements.${getSourceKey(entry)}`),
      ])}
      trailing={<RowAmount amountCents={reimbursedCents} />}
      onPress={() => router.navigate(day ? `/shoot/${day.shoot.id}` : getCheckHref(check))}
    />
  );
}
