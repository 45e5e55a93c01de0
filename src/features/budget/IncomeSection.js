import { useTranslation } from 'react-i18next';

import { selectIncome } from './budgetSelectors';
import { Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/chart/BarChart';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { formatMonthAndYear, formatShortMonth } from '../../domain/dateFormat';
import { formatWholeDollars } from '../../domain/money';
import { useStore } from '../../hooks/useStore';

const CHART_HEIGHT = 110;

/** The money received in the last six months. */
export function IncomeSection({ currentMonth, selectedMonth, onSelectMonth }) {
  const { t } = useTranslation();
  const { history, averageIncomeCents } = useStore((state) => selectIncome(state, currentMonth));

  if (averageIncomeCents === 0) {
    return (
      <Section title={t('budget.income.title')}>
        <RowGroup>
          <ListRow
            leading={<IconCircle icon="wallet-outline" />}
            title={t('budget.income.emptyTitle')}
            subtitle={t('budget.income.emptyMessage')}
          />
        </RowGroup>
      </Section>
    );
  }

  const bars = history.map(({ month, incomeCents, isEstimate }) => ({
    key: month,
    axisLabel: formatShortMonth(month),
    description: t(isEstimate ? 'budget.income.estimatedBar' : 'budget.income.bar', {
      month: formatMonthAndYear(month),
      amount: formatWholeDollars(incomeCents),
    }),
    totalCents: incomeCents,
    solidCents: month === selectedMonth ? incomeCents : 0,
  }));
  return (
    <Section
      title={t('budget.income.title')}
      caption={t('budget.income.average', { amount: formatWholeDollars(averageIncomeCents) })}
    >
      <Card>
        <BarChart
          label={t('budget.income.chart')}
          bars={bars}
          height={CHART_HEIGHT}
          selectedKey={selectedMonth}
          onSelect={onSelectMonth}
        />
        {history.some(({ isEstimate }) => isEstimate) && (
          <Caption>{t('budget.income.estimateNote')}</Caption>
        )}
      </Card>
    </Section>
  );
}
