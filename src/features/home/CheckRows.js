import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SummaryRow } from './SummaryRow';
import { getCheckHref } from '../../common/payments/describeCheck';
import { openPayments } from '../../common/payments/openPayments';
import { STATUS_STYLES } from '../../common/payments/paymentStatus';
import { sumBy } from '../../domain/collections';
import { formatShortDate, formatShortWeekday } from '../../domain/dateFormat';
import { countDaysBetween, DAYS_PER_WEEK } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';

/**
 * Counts and totals ExpectedChecks or short ReceivedChecks. A single one opens directly.
 * @param {{ status: 'overdue' | 'short' | 'delayed' | 'expected' }} props
 */
export function CheckTotalRow({ status, checks }) {
  const { t } = useTranslation();
  const amountCents = sumBy(checks, (check) =>
    status === 'short' ? check.shortfallCents : check.grossCents,
  );
  const filter = status === 'delayed' ? 'expected' : status;

  return (
    <SummaryRow
      {...STATUS_STYLES[status]}
      title={t(`home.summary.${status}`, { count: checks.length })}
      days={checks.flatMap((check) => check.days)}
      amountCents={amountCents}
      isEstimate={checks.some((check) => check.isEstimate)}
      onPress={() =>
        checks.length === 1 ? router.navigate(getCheckHref(checks[0])) : openPayments(filter)
      }
    />
  );
}

function describeNextCheck({ expectedDate }, today) {
  const dayCount = countDaysBetween(today, expectedDate);
  const date = formatShortDate(expectedDate).replace(' ', '\u00a0');
  if (dayCount <= 1) {
    return i18n.t(dayCount === 0 ? 'home.nextCheck.today' : 'home.nextCheck.tomorrow');
  }
  const weekday = formatShortWeekday(expectedDate);
  return i18n.t('home.nextCheck.later', { date: dayCount < DAYS_PER_WEEK ? weekday : date });
}

export function NextCheckRow({ check }) {
  const today = useToday();

  return (
    <SummaryRow
      {...STATUS_STYLES.expected}
      title={describeNextCheck(check, today)}
      subtitle={check.production.title}
      amountCents={check.grossCents}
      isEstimate={check.isEstimate}
      onPress={() => router.navigate(getCheckHref(check))}
    />
  );
}
