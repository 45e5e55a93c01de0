import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { KeyCard } from '../../../components/KeyCard';
import { KeyFigure } from '../../../components/KeyFigure';
import { KeyTotal } from '../../../components/KeyTotal';
import { SpreadRow } from '../../../components/layout/SpreadRow';
import { SegmentBar } from '../../../components/SegmentBar';
import { formatMoney } from '../../../domain/money';
import { useStore } from '../../../hooks/useStore';
import { selectOwedSummary } from '../paymentSelectors';

export function OwedCard({ today }) {
  const { t } = useTranslation();
  const summary = useStore((state) => selectOwedSummary(state, today));

  return (
    <KeyCard>
      <KeyTotal label={t('payments.owed')} amountCents={summary.totalCents} />
      {summary.totalCents > 0 ? (
        <OwedBreakdown summary={summary} />
      ) : (
        <AppText color="onSurfaceInverse">{t('payments.list.nothingOwed')}</AppText>
      )}
    </KeyCard>
  );
}

function OwedBreakdown({ summary: { overdueCents, expectedCents } }) {
  const { t } = useTranslation();
  const overdue = formatMoney(overdueCents);
  const expected = formatMoney(expectedCents);

  return (
    <>
      <SegmentBar
        label={t('payments.list.owedChart', { overdue, expected })}
        segments={[
          { value: overdueCents, color: 'chartError' },
          { value: expectedCents, color: 'primary' },
        ]}
      />
      <SpreadRow>
        <KeyFigure
          label={t('payments.status.overdue')}
          value={overdue}
          color={overdueCents > 0 ? 'inverseError' : 'onSurfaceInverse'}
        />
        <KeyFigure label={t('payments.status.expected')} value={expected} align="right" />
      </SpreadRow>
    </>
  );
}
