// A follow-up is stored on one shoot, and belongs to the whole check of that shoot.
import { selectShootFollowUps } from './childSelectors';
import { createSelector } from './createSelector';
import { selectDatedPayments, selectDay, selectDays } from './daySelectors';
import { groupBy } from '../../domain/collections';
import { isPayableShoot } from '../../domain/pay/cancellation';
import { isPaidDay } from '../../domain/payments/checkStatus';
import { getWorkWeekId } from '../../domain/payments/expectedChecks';

const selectPaidShootIds = createSelector(
  [selectDatedPayments],
  (payments) => new Set(payments.flatMap(({ shootIds }) => shootIds)),
);

/**
 * Returns a Map from work week id to the `{ shoot }`s that have follow-ups but are on no check: those
 * that are unpaid and are deleted, on hold or canceled without pay.
 */
const selectDetachedDaysByWeek = createSelector(
  [
    (state) => state.followUps,
    (state) => state.shoots,
    (state) => state.deletedShoots,
    selectPaidShootIds,
  ],
  (followUps, shoots, deletedShoots, paidShootIds) => {
    const days = Object.values(followUps)
      .flatMap(({ shootId }) => shoots[shootId] ?? deletedShoots[shootId] ?? [])
      .filter((shoot) => !paidShootIds.has(shoot.id) && (shoot.deletedAt || !isPayableShoot(shoot)))
      .map((shoot) => ({ shoot }));
    return groupBy(days, getWorkWeekId);
  },
);

/**
 * Returns the follow-ups of a check, the latest first. They include those of every payment for its
 * days, so that a remainder continues the log of the check that it completes, and those of the days
 * that were deleted or canceled in its weeks.
 */
export function selectCheckFollowUps(state, { days, weekDays = days }) {
  const detachedDaysByWeek = selectDetachedDaysByWeek(state);
  const shootIds = weekDays.flatMap((day) => [
    day.shoot.id,
    ...day.payments.flatMap((payment) => payment.shootIds),
    ...(detachedDaysByWeek.get(getWorkWeekId(day)) ?? []).map(({ shoot }) => shoot.id),
  ]);
  return [...new Set(shootIds)]
    .flatMap((shootId) => selectShootFollowUps(state, shootId))
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
}

/** Returns every follow-up that is shown. One of a deleted shoot has the id of a day of its check. */
export function selectLinkedFollowUps(state) {
  const checkDays = selectDays(state).filter((day) => isPaidDay(day) || isPayableShoot(day.shoot));
  const shootIdsByFollowUp = new Map(
    checkDays.flatMap((day) =>
      selectCheckFollowUps(state, { days: [day] }).map((followUp) => [followUp, day.shoot.id]),
    ),
  );
  return Object.values(state.followUps).flatMap((followUp) => {
    const shootId = state.shoots[followUp.shootId]?.id ?? shootIdsByFollowUp.get(followUp);
    return shootId ? [{ ...followUp, shootId }] : [];
  });
}

/** Returns the follow-ups that no check would show if the shoot with `shootId` were deleted. */
export function selectSoleFollowUps(state, shootId) {
  const day = selectDay(state, shootId);
  if (!day) {
    return [];
  }
  const weekId = getWorkWeekId(day);
  const sharesCheck = (other) =>
    isPaidDay(day)
      ? other.payments.some((payment) => day.payments.includes(payment))
      : other.production === day.production &&
        isPayableShoot(other.shoot) &&
        getWorkWeekId(other) === weekId;
  const hasOtherDay = selectDays(state).some((other) => other !== day && sharesCheck(other));
  return hasOtherDay ? [] : selectCheckFollowUps(state, { days: [day] });
}
