import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { KeyAmount, KeyCard, KeyFigures } from '../../../components/KeyCard';
import { SegmentBar } from '../../../components/SegmentBar';
import { formatMoney } from '../../../domain/money';

export function OwedCard({ summary, children }) {
  const { t } = useTranslation();

  return (
    <KeyCard>
      <KeyAmount label={t(summary.isEstimate ? 'payments.owedWithEstimates' : 'payments.owed')}>
        {formatMoney(summary.totalCents)}
      </KeyAmount>
      {summary.totalCents > 0 ? (
        <OwedBreakdown summary={summary} />
      ) : (
        <AppText color="onSurfaceInverse">{t('payments.list.nothingOwed')}</AppText>
      )}
      {children}
    </KeyCard>
  );
}

function OwedBreakdown({ summary: { overdueCents, shortCents, expectedCents } }) {
  const { t } = useTranslation();
  const overdue = formatMoney(overdueCents);
  const short = formatMoney(shortCents);
  const expected = formatMoney(expectedCents);

  return (
    <>
      <SegmentBar
        label={t('payments.list.owedChart', { overdue, short, expected })}
        segments={[
          { value: overdueCents, color: 'chartError' },
          { value: shortCents, color: 'primary' },
          { value: expectedCents, color: 'chartNeutral' },
        ]}
      />
      <KeyFigures
        figures={[
          {
            label: t('payments.status.overdue'),
            value: overdue,
            color: overdueCents > 0 ? 'inverseError' : 'onSurfaceInverse',
          },
          shortCents > 0 && {
            label: t('payments.status.short'),
            value: short,
            color: 'inverseAccent',
          },
          { label: t('payments.status.expected'), value: expected },
        ].filter(Boolean)}
      />
    </>
  );
}
