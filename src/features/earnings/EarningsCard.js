import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeYearGross, markEstimate } from './describeGroup';
import { MonthlyChart } from './MonthlyChart';
import { Badge } from '../../components/Badge';
import { InverseCaption, KeyAmount, KeyCard, KeyFigures } from '../../components/KeyCard';
import { SpreadRow } from '../../components/layout/SpreadRow';
import { getYear } from '../../domain/dates';
import { estimateSetAsideCents } from '../../domain/earnings/yearEarnings';
import { calculateChangePct } from '../../domain/earnings/years';
import { formatMoney, formatWholeDollars } from '../../domain/money';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import {
  selectPreviousPaidYear,
  selectPreviousWorkedYear,
  selectProfile,
} from '../../store/selectors';

/** @param {{ basis: 'paid' | 'worked' }} props The date by which `earnings` were counted. */
export function EarningsCard({ year, basis, earnings }) {
  const { t } = useTranslation();
  const { grossCents, dayCount, isGrossEstimated } = earnings;
  const selectPreviousYear = basis === 'paid' ? selectPreviousPaidYear : selectPreviousWorkedYear;
  const previousYear = useClockSelector((state, clock) => selectPreviousYear(state, clock, year));
  return (
    <KeyCard>
      <View accessible>
        <InverseCaption>
          {joinDetails([
            describeYearGross(year, basis, isGrossEstimated),
            dayCount > 0 && t('common.dayCount', { count: dayCount }),
          ])}
        </InverseCaption>
        <SpreadRow>
          <KeyAmount>{formatMoney(grossCents)}</KeyAmount>
          <ChangeBadge
            year={year}
            changePct={calculateChangePct(grossCents, previousYear.periodCents)}
          />
        </SpreadRow>
      </View>
      <MonthlyChart
        key={year}
        year={year}
        monthGroups={earnings.groups.month}
        previousCents={previousYear.monthlyCents}
      />
      {basis === 'paid' ? (
        <PaidFigures earnings={earnings} />
      ) : (
        <WorkedFigures earnings={earnings} />
      )}
    </KeyCard>
  );
}

function PaidFigures({ earnings }) {
  const { t } = useTranslation();
  const { taxRatePct } = useStore(selectProfile);
  const setAsideCents = estimateSetAsideCents(earnings.parts, taxRatePct);
  return (
    <>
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
      {setAsideCents > 0 && (
        <InverseCaption>
          {t('earnings.setAside', { amount: formatWholeDollars(setAsideCents), taxRatePct })}
        </InverseCaption>
      )}
    </>
  );
}

function WorkedFigures({ earnings: { grossCents, daysGrossCents } }) {
  const { t } = useTranslation();
  return (
    <KeyFigures
      figures={[
        { label: t('earnings.daysGross'), value: formatMoney(daysGrossCents) },
        { label: t('earnings.otherGross'), value: formatMoney(grossCents - daysGrossCents) },
      ]}
    />
  );
}

function ChangeBadge({ year, changePct }) {
  const { t } = useTranslation();
  const today = useToday();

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
