import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeWork } from './describeWeek';
import { formatShortDateSpan } from '../../../common/payments/describeCheck';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { summarizeWorkedShares } from '../../../domain/earnings/workedEarnings';
import { formatMoney } from '../../../domain/money';
import { useToday } from '../../../hooks/useToday';
import { i18n } from '../../../i18n';
import { GrossAmount } from '../GrossAmount';

// The ClaimNotice types that add a warning to a week's row. Its hours and amount show the others.
const FLAGGED_NOTICE_TYPES = ['hold', 'unwrapped', 'check_differs', 'started_previous_week'];

function describeWeek(week) {
  const { grossCents } = summarizeWorkedShares(week.receivedShares);
  return [
    describeWork(week),
    grossCents > 0 && i18n.t('earnings.weeks.otherIncome', { amount: formatMoney(grossCents) }),
    week.notices.some(({ type }) => FLAGGED_NOTICE_TYPES.includes(type)) &&
      i18n.t('earnings.weeks.hasNotice'),
  ]
    .filter(Boolean)
    .join('\n');
}

/** One row for each ClaimWeek of `weeks`. `onShowMore` is false when no earlier week has data. */
export function EarlierWeeks({ weeks, onShowMore }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Section title={t('earnings.weeks.earlier')}>
      <RowGroup>
        {weeks.map((week) => (
          <ListRow
            key={week.startDate}
            title={formatShortDateSpan(week.startDate, week.endDate, today)}
            subtitle={describeWeek(week)}
            trailing={
              <GrossAmount grossCents={week.grossCents} isEstimate={week.isGrossEstimated} />
            }
            hasChevron
            onPress={() => router.push(`/earnings/weeks?date=${week.startDate}`)}
          />
        ))}
      </RowGroup>
      {onShowMore && (
        <Button variant="secondary" label={t('earnings.weeks.showMore')} onPress={onShowMore} />
      )}
    </Section>
  );
}
