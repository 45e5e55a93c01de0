import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeDays, SummaryRow } from './SummaryRow';
import { getCheckHref } from '../../common/payments/describeCheck';
import { openPayments } from '../../common/payments/openPayments';
import { STATUS_STYLES } from '../../common/payments/paymentStatus';
import { sumBy } from '../../domain/collections';
import { formatShortDate, formatWeekday } from '../../domain/dateFormat';
import { countDaysBetween, DAYS_PER_WEEK } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';

const PAYMENT_FILTERS = { overdue: 'overdue', short: 'short', delayed: 'expected' };

/** "Night Desk · Jan 4–8" for one check, else the first one's production: "Night Desk +1". */
function describeChecks([{ days }, ...otherChecks], today) {
  return otherChecks.length === 0
    ? describeDays(days, today)
    : i18n.t('home.summary.otherTitles', {
        title: days[0].production.title,
        count: otherChecks.length,
      });
}

/** Totals `checks`. A press opens a single one directly, and several in Payments on `filter`. */
function CheckTotalRow({ status, title, checks, filter }) {
  const today = useToday();

  return (
    <SummaryRow
      {...STATUS_STYLES[status]}
      title={title}
      subtitle={describeChecks(checks, today)}
      amountCents={sumBy(checks, (check) =>
        check.type === 'received' ? check.shortfallCents : check.grossCents,
      )}
      isEstimate={checks.some((check) => check.isEstimate)}
      onPress={() =>
        checks.length === 1 ? router.navigate(getCheckHref(checks[0])) : openPayments(filter)
      }
    />
  );
}

/**
 * One row for the overdue, short and delayed checks: "2 checks overdue" or "1 overdue, 1 short".
 * @param {{ status: string, checks: object[] }[]} props.groups Non-empty, the most urgent first.
 */
export function LateChecksRow({ groups }) {
  const { t } = useTranslation();
  const isMixed = groups.length > 1;
  const [{ status }] = groups;
  const titles = groups.map((group) =>
    t(`home.summary.${isMixed ? 'counts.' : ''}${group.status}`, { count: group.checks.length }),
  );

  return (
    <CheckTotalRow
      status={status}
      title={titles.join(', ')}
      checks={groups.flatMap(({ checks }) => checks)}
      filter={isMixed ? 'all' : PAYMENT_FILTERS[status]}
    />
  );
}

function describeNextCheck({ expectedDate }, today) {
  const dayCount = countDaysBetween(today, expectedDate);
  const date = formatShortDate(expectedDate).replace(' ', '\u00a0');
  if (dayCount <= 1) {
    return i18n.t(dayCount === 0 ? 'home.nextCheck.today' : 'home.nextCheck.tomorrow');
  }
  const weekday = formatWeekday(expectedDate);
  return i18n.t('home.nextCheck.later', { date: dayCount < DAYS_PER_WEEK ? weekday : date });
}

/** Names the date of the first of the ExpectedChecks, and totals them all. */
export function NextChecksRow({ checks }) {
  const today = useToday();
  const title = describeNextCheck(checks[0], today);

  return <CheckTotalRow status="expected" title={title} checks={checks} filter="expected" />;
}
