import { useTranslation } from 'react-i18next';

import { KeyAmount, KeyCard, KeyFigures } from '../../components/KeyCard';
import { SegmentBar } from '../../components/SegmentBar';
import { formatMoney } from '../../domain/money';
import { joinDetails } from '../../i18n/joinDetails';

export function BudgetCard({ budget, isPastMonth }) {
  const { t } = useTranslation();
  const { incomeCents, plannedCents, remainingCents } = budget;
  const isCovered = remainingCents >= 0;
  const deficitLabel = isPastMonth ? t('budget.pastDeficit') : t('budget.deficit');
  const estimateLabel = budget.isEstimate && t('budget.estimated');
  const received = formatMoney(incomeCents);
  const planned = formatMoney(plannedCents);
  return (
    <KeyCard>
      <KeyAmount
        label={joinDetails([isCovered ? t('budget.surplus') : deficitLabel, estimateLabel])}

        color={isCovered ? 'onSurfaceInverse' : 'inverseAccent'}
      >
        {formatMoney(Math.abs(remainingCents))}
      </KeyAmount>
      {incomeCents + plannedCents > 0 && (
        <SegmentBar
          label={t('budget.bar', { planned, received })}
          segments={[
            { value: Math.min(incomeCents, plannedCents), color: 'primary' },
            { value: Math.abs(remainingCents), color: isCovered ? 'chartSuccess' : 'chartNeutral' },
          ]}
        />
      )}
      <KeyFigures
        figures={[
          { label: joinDetails([t('budget.received'), estimateLabel]), value: received },
          { label: t('budget.planned'), value: planned },
        ]}
      />
    </KeyCard>
  );
}
