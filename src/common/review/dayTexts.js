import { formatShortDate, formatWeekday } from '../../domain/dateFormat';
import { MINUTES_PER_HOUR } from '../../domain/dates';
import { formatShortMoney } from '../../domain/money';
import { getDayPay } from '../../domain/pay/dayPay';
import { MIN_REST_HOURS } from '../../domain/review/workSequence';
import { i18n } from '../../i18n';

const TENTH_OF_HOUR_MINUTES = 6;

function translate(key, values) {
  return i18n.t(`review.rules.${key}`, values);
}

/** Joins `sentences`, and says so if the item's fix removes an amount that the actor typed. */
function joinReason({ replacedOverride }, ...sentences) {
  const note =
    replacedOverride &&
    translate('dayLabels.replacesOverride', {
      amount: formatShortMoney(replacedOverride.amountCents),
    });
  return [...sentences, note].filter(Boolean).join(' ');
}

function formatRestValues({ restMinutes, previousDate, weeklyRestHours }) {
  // Rounded down, so that a rest just under the minimum does not read as the minimum.
  const minutes = restMinutes - (restMinutes % TENTH_OF_HOUR_MINUTES);
  return {
    count: minutes / MINUTES_PER_HOUR,
    weekday: formatWeekday(previousDate),
    minRestHours: weeklyRestHours ?? MIN_REST_HOURS,
    context: weeklyRestHours ? 'weekly' : undefined,
  };
}

function describeMissingPay(item, { icon, values, fixKey = 'dayLabels.add' }) {
  const isIncrease = item.amountCents > 0;
  return {
    icon,
    tone: isIncrease ? 'success' : 'primary',
    title: translate(`${item.ruleId}.title`, values),
    reason: joinReason(item, translate(`${item.ruleId}.reason`, values)),
    ...(isIncrease && { dismissLabel: translate('dayLabels.notOwed') }),
    fixLabels: [translate(isIncrease ? fixKey : 'dayLabels.change')],
  };
}

function describeForcedCall(item) {
  return describeMissingPay(item, { icon: 'moon-outline', values: formatRestValues(item.facts) });
}

function describeHoliday(item) {
  const values = { holiday: i18n.t(`pay.holidays.${item.facts.holidayId}`) };
  return describeMissingPay(item, { icon: 'star-outline', values });
}

function describeConsecutiveDay(item) {
  const values = { ...item.facts, context: item.amountCents < 0 ? 'lower' : undefined };
  return describeMissingPay(item, { icon: 'calendar-outline', values });
}

function describeBelowScale(item) {
  const { rateCents, scaleCents, rateUnit } = item.facts;
  return describeMissingPay(item, {
    icon: 'trending-up',
    values: {
      rate: formatShortMoney(rateCents),
      scale: formatShortMoney(scaleCents),
      context: rateUnit,
    },
    fixKey: 'below_scale.fix',
  });
}

function describeShortWeek(item) {
  const values = { ...item.facts, context: item.days[0].shoot.rateUnit };
  return describeMissingPay(item, { icon: 'calendar-outline', values, fixKey: 'short_week.fix' });
}

function describeConsecutiveEmployment({ dates }, today) {
  const [firstDate, lastDate] = [dates[0], dates.at(-1)].map((date) =>
    formatShortDate(date, today),
  );
  const values = { count: dates.length, firstDate, lastDate };
  return {
    icon: 'calendar-outline',
    tone: 'primary',
    title: translate('consecutive_employment.title'),
    reason: translate('consecutive_employment.reason', values),
    dismissLabel: translate('consecutive_employment.dismiss'),
    fixLabels: [translate('consecutive_employment.fix', values)],
  };
}

function describeJobFee({ days, facts }) {
  const values = {
    count: days.length,
    fee: formatShortMoney(facts.jobFeeCents),
    total: formatShortMoney(facts.totalCents),
  };
  return {
    icon: 'pie-chart-outline',
    tone: 'primary',
    title: translate('job_fee.title', values),
    reason: translate('job_fee.reason', values),
    fixLabels: [translate('job_fee.fix', values)],
  };
}

function describeGap({ ruleId, facts }, values) {
  const key = `${ruleId}.${facts.isGapCanceled ? 'canceled' : 'missing'}`;
  return translate(key, { weekday: formatWeekday(facts.gapDate), ...values });
}

function describeStaleForcedCall(item) {
  const reason = item.facts.gapDate
    ? describeGap(item)
    : translate('stale_forced_call.rest', formatRestValues(item.facts));
  return {
    icon: 'moon-outline',
    tone: 'primary',
    title: translate('stale_forced_call.title'),
    reason,
    fixLabels: [translate('dayLabels.remove')],
  };
}

function describeDayTypeCause(item, today) {
  const { dayType, date, gapDate, dayCount, weekDayCount, isUnsupported } = item.facts;
  if (isUnsupported) {
    return translate('stale_day_type.unsupported');
  }
  if (dayType === 'holiday') {
    return translate('stale_day_type.holiday', { date: formatShortDate(date, today) });
  }
  return gapDate
    ? describeGap(item, { ordinal: translate(`stale_day_type.ordinals.${weekDayCount}`) })
    : translate('stale_day_type.consecutive', { dayCount });
}

function describeStaleDayType(item, today) {
  const { dayType, newDayType } = item.facts;
  const isRemoval = newDayType === 'regular';
  const newType = !isRemoval && translate(`stale_day_type.newType_${newDayType}`);
  return {
    icon: 'calendar-outline',
    tone: 'primary',
    title: translate(`stale_day_type.title_${dayType}`),
    reason: joinReason(item, describeDayTypeCause(item, today), newType),
    fixLabels: [translate(isRemoval ? 'dayLabels.remove' : 'dayLabels.change')],
  };
}

function describeStaleOverride({ facts: { lineId, amountCents, workType } }) {
  return {
    icon: 'create-outline',
    tone: 'primary',
    title: translate('stale_override.title'),
    reason: translate('stale_override.reason', {
      amount: formatShortMoney(amountCents),
      line: i18n.t(`pay.lines.${lineId}`),
      context: lineId === 'base' ? workType : undefined,
    }),
    fixLabels: [translate('dayLabels.remove')],
  };
}

function describeDuplicate({ ruleId }, values) {
  return {
    icon: 'copy-outline',
    tone: 'error',
    title: translate(`${ruleId}.title`),
    reason: translate(`${ruleId}.reason`, values),
    dismissLabel: translate('dayLabels.keepBoth'),
    fixLabels: [translate(`${ruleId}.fix`)],
  };
}

function describeDuplicateDay(item) {
  const { keptDay, duplicateDay } = item;
  const text = describeDuplicate(item, {
    keptTitle: keptDay.production.title,
    keptAmount: formatShortMoney(getDayPay(keptDay).grossCents),
    duplicateTitle: duplicateDay.production.title,
    duplicateAmount: formatShortMoney(getDayPay(duplicateDay).grossCents),
    context: keptDay.production === duplicateDay.production ? undefined : 'titles',
  });
  return { ...text, reason: joinReason(item, text.reason, translate('duplicate_day.result')) };
}

function describeDuplicateBump(item) {
  const { label, amountCents } = item.facts;
  return describeDuplicate(item, { label, amount: formatShortMoney(amountCents) });
}

/** By `ruleId`: see describeReviewItem.js. */
export const DAY_TEXTS = {
  forced_call: describeForcedCall,
  holiday: describeHoliday,
  sixth_day: describeConsecutiveDay,
  seventh_day: describeConsecutiveDay,
  below_scale: describeBelowScale,
  short_week: describeShortWeek,
  consecutive_employment: describeConsecutiveEmployment,
  job_fee: describeJobFee,
  stale_forced_call: describeStaleForcedCall,
  stale_day_type: describeStaleDayType,
  stale_override: describeStaleOverride,
  duplicate_day: describeDuplicateDay,
  worked_day_off: (item) => describeDuplicate(item),
  duplicate_bump: describeDuplicateBump,
};
