import { useTranslation } from 'react-i18next';

import { selectEarningDays, selectProductionTotals } from './productionSelectors';
import { KeyCard } from '../../components/KeyCard';
import { KeyFigureRow } from '../../components/KeyFigureRow';
import { KeyTotal } from '../../components/KeyTotal';
import { SegmentBar } from '../../components/SegmentBar';
import { formatMoney } from '../../domain/money';
import { useClockSelector } from '../../hooks/useClockSelector';

export function EarnedCard({ productionId }) {
  const { t } = useTranslation();
  const { paidCents, owedCents, isEstimate } = useClockSelector((state, clock) =>
    selectProductionTotals(state, productionId, clock),
  );
  const dayCount = useClockSelector(
    (state, clock) => selectEarningDays(state, productionId, clock).size,
  );
  const label = t('production.earned', { count: dayCount });
  const paid = formatMoney(paidCents);
  const owed = formatMoney(owedCents);

  return (
    <KeyCard>
      <KeyTotal
        label={isEstimate ? t('production.withEstimates', { label }) : label}
        amountCents={paidCents + owedCents}
      />
      {paidCents + owedCents > 0 && (
        <>
          <SegmentBar
            label={t('production.chart', { paid, owed })}
            segments={[
              { value: paidCents, color: 'chartSuccess' },
              { value: owedCents, color: 'primary' },
            ]}
          />
          <KeyFigureRow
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
