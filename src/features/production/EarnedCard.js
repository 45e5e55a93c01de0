import { useTranslation } from 'react-i18next';

import { selectProductionTotals } from './productionSelectors';
import { KeyAmount, KeyCard, KeyFigures } from '../../components/KeyCard';
import { SegmentBar } from '../../components/SegmentBar';
import { formatMoney } from '../../domain/money';
import { useClockSelector } from '../../hooks/useClockSelector';

export function EarnedCard({ productionId }) {
  const { t } = useTranslation();
  const { dayCount, paidCents, owedCents, isEstimate } = useClockSelector((state, clock) =>
    selectProductionTotals(state, clock, productionId),
  );
  const label = t('production.earned', { count: dayCount });
  const paid = formatMoney(paidCents);
  const owed = formatMoney(owedCents);

  return (
    <KeyCard>
      <KeyAmount label={isEstimate ? t('production.withEstimates', { label }) : label}>
        {formatMoney(paidCents + owedCents)}
      </KeyAmount>
      {paidCents + owedCents > 0 && (
        <>
          <SegmentBar
            label={t('production.chart', { paid, owed })}
            segments={[
              { value: paidCents, color: 'chartSuccess' },
              { value: owedCents, color: 'primary' },
            ]}
          />
          <KeyFigures
            figures={[
              { label: t('payments.status.paid'), value: paid, color: 'chartSuccess' },
              {
                label: t('production.owed'),
                value: owed,
                color: owedCents > 0 ? 'inverseAccent' : 'onSurfaceInverse',
              },
            ]}
          />
        </>
      )}
    </KeyCard>
  );
}
