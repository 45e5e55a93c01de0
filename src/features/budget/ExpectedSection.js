import { useTranslation } from 'react-i18next';

import { ExpectedCheckRow } from '../../common/payments/ExpectedCheckRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { sumBy } from '../../domain/collections';
import { formatMonth } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { listMonthExpectedChecks } from '../../domain/planning/budget';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useToday } from '../../hooks/useToday';
import { selectProjectedChecks } from '../../store/selectors';

/** The checks for worked and booked days that should arrive in `month`. */
export function ExpectedSection({ month }) {
  const { t } = useTranslation();
  const today = useToday();
  const checks = listMonthExpectedChecks(useClockSelector(selectProjectedChecks), month, today);

  if (checks.length === 0) {
    return null;
  }
  const amount = formatMoney(sumBy(checks, (check) => check.grossCents));
  const totalKey = checks.some(({ isEstimate }) => isEstimate) ? 'estimatedTotal' : 'total';
  return (
    <Section
      title={t('budget.expected.title', { month: formatMonth(month) })}
      caption={t(`budget.expected.${totalKey}`, { amount })}
    >
      <RowGroup>
        {checks.map((check) => (
          <ExpectedCheckRow key={check.id} check={check} />
        ))}
      </RowGroup>
    </Section>
  );
}
