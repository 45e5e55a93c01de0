import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describePayTotal } from '../../../common/pay/describePayTotal';
import { PayBar } from '../../../common/pay/PayBar';
import { CheckStatusBadge } from '../../../common/payments/CheckStatusBadge';
import { STATUS_STYLES } from '../../../common/payments/paymentStatus';
import { DayTimesSheet } from '../../../common/times/DayTimesSheet';
import { useUndoWrap } from '../../../common/times/useClockTransition';
import { useTimeZoneLabel } from '../../../common/times/useTimeZoneLabel';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { KeyAmount, KeyCard, KeyFigures } from '../../../components/KeyCard';
import { SpreadRow } from '../../../components/layout/SpreadRow';
import { useBreakpoints } from '../../../components/layout/useBreakpoints';
import { useOpenSheet } from '../../../components/overlay/SheetProvider';
import { Touchable } from '../../../components/Touchable';
import { formatClockRange, formatClockTime, formatShortDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { getDayPay } from '../../../domain/pay/dayPay';
import { isPaidDay } from '../../../domain/payments/checkStatus';
import { hasActualWrap } from '../../../domain/times/plannedTimes';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { i18n } from '../../../i18n';
import { selectOwedCheck } from '../../../store/selectors';
import { sizes, spacing } from '../../../theme';
import { DayTimesCard } from '../../clock/DayTimesCard';

// The badge wraps above the caption when it would leave less width than this.
const MIN_CAPTION_WIDTH = 140;

function describeMeals(mealBreaks, isCompact) {
  if (mealBreaks.length !== 1) {
    return i18n.t('shoots.detail.mealCount', { count: mealBreaks.length });
  }
  const [{ start, end }] = mealBreaks;
  return isCompact ? formatClockTime(start) : formatClockRange(start, end);
}

/** A Day's gross, payment status and times. Times that are not final get a `DayTimesCard`. */
export function DayTotalCard({ day }) {
  const { t } = useTranslation();
  const undoWrap = useUndoWrap(day);
  const { fontScale } = useWindowDimensions();
  const { shoot } = day;
  const { grossCents, payLines, basis } = getDayPay(day);
  const hasFinalTimes = basis === 'actual' && hasActualWrap(shoot);

  return (
    <>
      <KeyCard>
        <View>
          <SpreadRow style={styles.heading}>
            <AppText
              variant="caption"
              color="onSurfaceInverseVariant"
              style={[styles.caption, { flexBasis: MIN_CAPTION_WIDTH * fontScale }]}
            >
              {describePayTotal(day)}
            </AppText>
            <StatusBadge day={day} />
          </SpreadRow>
          <KeyAmount>{formatMoney(grossCents)}</KeyAmount>
        </View>
        {payLines.length > 1 && <PayBar payLines={payLines} />}
        {!shoot.isCanceled && hasFinalTimes && <FinalTimes shoot={shoot} />}
        {undoWrap && (
          <Button
            variant="inverse"
            icon="arrow-undo-outline"
            label={t('payClock.actions.undoWrap')}
            onPress={undoWrap}
          />
        )}
      </KeyCard>
      {!shoot.isCanceled && !hasFinalTimes && <DayTimesCard shootId={shoot.id} />}
    </>
  );
}

function StatusBadge({ day }) {
  const { t } = useTranslation();
  const check = useClockSelector((state, clock) =>
    isPaidDay(day) ? null : selectOwedCheck(state, clock, day.shoot.id),
  );

  if (check?.status !== 'expected') {
    return <CheckStatusBadge day={day} />;
  }
  if (check.isDelayed) {
    return <Badge tone={STATUS_STYLES.delayed.tone} label={t('payments.status.delayed')} />;
  }
  const label = t('payments.expectedOn', { date: formatShortDate(check.expectedDate) });
  return <Badge tone={STATUS_STYLES.expected.tone} label={label} />;
}

function FinalTimes({ shoot }) {
  const { t } = useTranslation();
  const { isCompact } = useBreakpoints();
  const timeZoneLabel = useTimeZoneLabel(shoot);
  const openSheet = useOpenSheet();
  const figures = [
    { label: t('payClock.times.call'), value: formatClockTime(shoot.callTime) },
    { label: t('payClock.times.meal'), value: describeMeals(shoot.mealBreaks, isCompact) },
    {
      label: t(shoot.wrapsNextDay ? 'payClock.times.wrapNextDay' : 'payClock.times.wrap'),
      value: formatClockTime(shoot.wrapTime),
    },
  ];
  const times = figures.map(({ label, value }) =>
    t('payClock.times.labeledTime', { label, time: value }),
  );

  return (
    <Touchable
      aria-label={t('payClock.times.editLabel', { times: times.join(', ') })}
      onPress={() => openSheet(DayTimesSheet, { shoot })}
      style={styles.times}
    >
      <KeyFigures figures={figures} />
      {timeZoneLabel !== null && (
        <AppText variant="caption" color="onSurfaceInverseVariant">
          {timeZoneLabel}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap-reverse' },
  caption: { flexGrow: 1, flexShrink: 1 },
  times: { minHeight: sizes.touchTarget, marginBottom: -spacing.xs },
});
