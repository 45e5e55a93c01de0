import { useTranslation } from 'react-i18next';

import { KeyAmount, KeyCard, KeyFigures } from '../../components/KeyCard';
import { SegmentBar } from '../../components/SegmentBar';
import { sumExpenseCents } from '../../domain/earnings/expenses';
import { formatMoney } from '../../domain/money';
import { i18n } from '../../i18n';

const SEGMENT_STYLES = [
  { color: 'primary', textColor: 'inverseAccent' },
  { color: 'chartSuccess', textColor: 'chartSuccess' },
  { color: 'chartNeutral', textColor: 'onSurfaceInverse' },
];

/** Returns one segment per category. When there are too many, the last one holds the rest. */
function listSegments(categoryTotals) {
  return categoryTotals.slice(0, SEGMENT_STYLES.length).map((total, index) => {
    const totals = index === SEGMENT_STYLES.length - 1 ? categoryTotals.slice(index) : [total];
    const label =
      totals.length === 1
        ? i18n.t(`expenses.shortCategories.${total.category}`)
        : i18n.t('expenses.otherCategories', { count: totals.length });
    return { ...SEGMENT_STYLES[index], label, value: sumExpenseCents(totals) };
  });
}

export function SpendingCard({ spending }) {
  const { t } = useTranslation();
  const segments = listSegments(spending.categoryTotals);
  return (
    <KeyCard>
      <KeyAmount label={t('expenses.spent')}>{formatMoney(spending.totalCents)}</KeyAmount>
      {spending.totalCents > 0 && (
        <>
          <SegmentBar label={t('expenses.bar')} segments={segments} />
          <KeyFigures
            figures={segments.map(({ label, value, textColor }) => ({
              label,
              value: formatMoney(value),
              color: textColor,
            }))}
          />
        </>
      )}
    </KeyCard>
  );
}
