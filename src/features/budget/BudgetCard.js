import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { KeyAmount, KeyCard, KeyFigures } from '../../components/KeyCard';
import { SegmentBar } from '../../components/SegmentBar';
import { formatMonth } from '../../domain/dateFormat';
import { formatMoney, formatWholeDollars } from '../../domain/money';
import { sumMonthDepositCents } from '../../domain/planning/budget';
import { useClockSelector } from '../../hooks/useClockSelector';
import { joinDetails } from '../../i18n/joinDetails';
import { selectProfile, selectProjectedChecks } from '../../store/selectors';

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
      {!isCovered && !isPastMonth && (
        <Coverage month={budget.month} deficitCents={-remainingCents} />
      )}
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
          {
            label: joinDetails([
              t('budget.received', { month: formatMonth(budget.month) }),
              estimateLabel,
            ]),
            value: received,
          },
          { label: t('budget.planned'), value: planned },
        ]}
      />
    </KeyCard>
  );
}

/** Says whether the checks that are expected in `month` should cover `deficitCents`. */
function Coverage({ month, deficitCents }) {
  const { t } = useTranslation();
  const depositCents = useClockSelector((state, clock) =>
    sumMonthDepositCents(
      selectProjectedChecks(state, clock),
      month,
      clock.today,
      selectProfile(state).taxRatePct,
    ),
  );
  const coverage = depositCents >= deficitCents ? 'full' : 'partial';
  return (
    <AppText color="onSurfaceInverse">
      {t(`budget.coverage.${depositCents === 0 ? 'none' : coverage}`, {
        month: formatMonth(month),
        deposit: formatWholeDollars(depositCents),
        rest: formatWholeDollars(deficitCents - depositCents),
      })}
    </AppText>
  );
}
