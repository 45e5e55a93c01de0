import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthlyChart } from './MonthlyChart';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { KeyAmount, KeyCard, KeyFigures } from '../../components/KeyCard';
import { SpreadRow } from '../../components/layout/SpreadRow';
import { getYear } from '../../domain/dates';
import { calculateChangePct } from '../../domain/earnings/yearEarnings';
import { formatMoney } from '../../domain/money';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import { selectPreviousPeriodCents } from '../../store/selectors';

export function EarningsCard({ year, earnings }) {
  const { t } = useTranslation();
  const { dayCount, isGrossEstimated } = earnings;
  const markEstimate = (label, isEstimate) =>
    isEstimate ? t('earnings.estimatedFigure', { label }) : label;
  const caption = joinDetails([
    isGrossEstimated ? t('earnings.estimatedGross', { year }) : t('earnings.gross', { year }),
    dayCount > 0 && t('earnings.dayCount', { count: dayCount }),
  ]);
  return (
    <KeyCard>
      <View accessible>
        <AppText variant="caption" color="onSurfaceInverseVariant">
          {caption}
        </AppText>
        <SpreadRow>
          <KeyAmount>{formatMoney(earnings.grossCents)}</KeyAmount>
          <ChangeBadge year={year} grossCents={earnings.grossCents} />
        </SpreadRow>
      </View>
      <MonthlyChart year={year} monthGroups={earnings.groups.month} />
      <KeyFigures
        figures={[
          {
            label: markEstimate(t('earnings.deducted'), earnings.isDeductionEstimated),
            value: formatMoney(earnings.deductionsCents),
          },
          { label: t('earnings.expenses'), value: formatMoney(earnings.expensesCents) },
          {
            label: markEstimate(t('earnings.net'), earnings.isReceivedEstimated),
            value: formatMoney(earnings.netCents),
            color: 'inverseAccent',
          },
        ]}
      />
    </KeyCard>
  );
}

function ChangeBadge({ year, grossCents }) {
  const { t } = useTranslation();
  const today = useToday();
  const previousCents = useStore((state) => selectPreviousPeriodCents(state, year, today));
  const changePct = calculateChangePct(grossCents, previousCents);

  if (changePct === null) {
    return null;
  }
  const isDecrease = changePct < 0;
  const change = t(isDecrease ? 'earnings.decrease' : 'earnings.increase', {
    percent: Math.abs(changePct),
    year: year - 1,
  });
  return (
    <Badge
      tone={isDecrease ? 'inverse' : 'inverseSuccess'}
      label={year === getYear(today) ? t('earnings.toDate', { change }) : change}
    />
  );
}
