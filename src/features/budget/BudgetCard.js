import { useTranslation } from 'react-i18next';

import { KeyCard } from '../../components/KeyCard';
import { KeyFigure } from '../../components/KeyFigure';
import { KeyTotal } from '../../components/KeyTotal';
import { SpreadRow } from '../../components/layout/SpreadRow';
import { SegmentBar } from '../../components/SegmentBar';
import { formatMoney } from '../../domain/money';

export function BudgetCard({ budget }) {
  const { t } = useTranslation();
  const { incomeCents, plannedCents, remainingCents } = budget;
  const isOver = remainingCents < 0;
  const received = formatMoney(incomeCents);
  const planned = formatMoney(plannedCents);
  return (
    <KeyCard>
      <KeyTotal
        label={isOver ? t('budget.over') : t('budget.left')}
        amountCents={Math.abs(remainingCents)}
        color={isOver ? 'inverseError' : 'onSurfaceInverse'}
      />
      {incomeCents + plannedCents > 0 && (
        <SegmentBar
          label={t('budget.bar', { planned, received })}
          segments={[
            { value: Math.min(incomeCents, plannedCents), color: 'primary' },
            { value: Math.abs(remainingCents), color: isOver ? 'chartError' : 'chartSuccess' },
          ]}
        />
      )}
      <SpreadRow>
        <KeyFigure label={t('budget.received')} value={received} />
        <KeyFigure label={t('budget.planned')} value={planned} align="right" />
      </SpreadRow>
    </KeyCard>
  );
}
