import { formatDuration } from '../../../common/pay/formatDuration';
import { formatClockRange, formatClockTime, formatHours } from '../../../domain/dateFormat';
import { getTimeInputs, hasFixedPay } from '../../../domain/pay/contracts';
import { getDayPay } from '../../../domain/pay/dayPay';
import { canEarnMealPenalty, countMealPenalties } from '../../../domain/pay/mealPenalties';
import { hasCallAndWrap, resolveShootTimes } from '../../../domain/times/shootTimes';
import { i18n } from '../../../i18n';

function buildFigure(label, value) {
  return { label, value: value ?? i18n.t('pay.voucher.unknown'), isMuted: value === null };
}

/** Returns call, wrap, hours and, where the rules have any, the count of meal penalties. */
export function listVoucherFigures(day) {
  const { shoot } = day;
  const { callTime, wrapTime, wrapsNextDay, isWrapPlanned } = shoot;
  const { basis, workedMinutes, payLines } = getDayPay({ ...day, paycheck: null });
  const isPriced = basis !== 'invalid' && hasCallAndWrap(shoot);
  const count = countMealPenalties(payLines);
  const labelGroup = isWrapPlanned ? 'plannedTimes' : 'times';
  const wrapLabel = i18n.t(`payClock.${labelGroup}.${wrapsNextDay ? 'wrapNextDay' : 'wrap'}`);
  return [
    buildFigure(i18n.t('payClock.times.call'), callTime && formatClockTime(callTime)),
    buildFigure(wrapLabel, wrapTime && formatClockTime(wrapTime)),
    buildFigure(i18n.t('pay.voucher.hours'), isPriced ? formatHours(workedMinutes) : null),
    canEarnMealPenalty(shoot) &&
      buildFigure(
        i18n.t('pay.voucher.penalties', { count }),
        isPriced && basis !== 'meal_unanswered' ? String(count) : null,
      ),
  ].filter(Boolean);
}

function describeMeal({ start, end, isPaid, isPlanned, isGrace }) {
  const range =
    end === null
      ? i18n.t('pay.voucher.openRange', { time: formatClockTime(start) })
      : formatClockRange(start, end);
  return [
    i18n.t(isPaid ? 'pay.voucher.paidMeal' : 'pay.voucher.meal', { range }),
    isGrace && i18n.t('pay.voucher.grace'),
    isPlanned && i18n.t('pay.voucher.planned'),
  ]
    .filter(Boolean)
    .join(', ');
}

function listMealNotes(shoot) {
  if (shoot.mealBreaks.length === 0) {
    return [i18n.t('pay.voucher.noMeals')];
  }
  return shoot.callTime === null
    ? shoot.mealBreaks.map(describeMeal)
    : resolveShootTimes(shoot).meals.map(({ mealBreak }) => describeMeal(mealBreak));
}

/** Returns one line of text for each meal, and for travel and changing-out time that count. */
export function listVoucherNotes(shoot) {
  if (hasFixedPay(shoot)) {
    return [i18n.t('pay.voucher.fixedPay')];
  }
  const { hasTravel, hasChangeOut } = getTimeInputs(shoot);
  const durationNotes = [hasTravel && 'travelMinutes', hasChangeOut && 'changeOutMinutes']
    .filter((field) => field && shoot[field] > 0)
    .map((field) => i18n.t(`pay.voucher.${field}`, { duration: formatDuration(shoot[field]) }));
  return [...listMealNotes(shoot), ...durationNotes];
}
