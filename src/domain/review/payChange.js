// Prices a change to days before the actor accepts it, and builds the fix that applies it.
import { applyShootChanges, getDayPay, sumGrossCents } from '../pay/dayPay';
import { RECORD_DEFAULTS } from '../recordDefaults';

// The override key of the line that each shoot field determines.
const OVERRIDE_KEYS = { dayType: 'base', rateCents: 'base', isForcedCall: 'forced_call' };

/** Returns the Days of the weekly period of `day`, or only `day` on another rate. */
export function listPeriodDays(day, { daysByProductionId }) {
  return day.periodShoots.length === 0
    ? [day]
    : daysByProductionId
        .get(day.production.id)
        .filter(({ shoot }) => day.periodShoots.includes(shoot));
}

export function applyPaycheckChanges(day, changes) {
  return { ...day, paycheck: { ...RECORD_DEFAULTS.paychecks, ...day.paycheck, ...changes } };
}

/**
 * Returns the override that would keep `changes` from taking effect: one below a raised line, or
 * above a lowered line.
 */
function findBlockingOverride(day, changedDay, changes) {
  const keys = Object.keys(changes).map((field) => OVERRIDE_KEYS[field]);
  const getCalculatedCents = (pricedDay, key) =>
    getDayPay(pricedDay).payLines.find(({ id }) => id === key)?.calculatedCents ?? 0;
  return day.paycheck?.lineOverrides.find(({ id, amountCents }) => {
    const newCents = getCalculatedCents(changedDay, id);
    const direction = Math.sign(newCents - getCalculatedCents(day, id));
    return keys.includes(id) && direction * (newCents - amountCents) > 0;
  });
}

/**
 * Returns the Finding fields of applying the shoot `changes` to `days`, which are one day or share
 * a weekly period. `amountCents` covers the whole period. `replacedOverride` is the first override
 * that the fix removes, or null.
 */
export function planShootChange(days, changes, context) {
  const periodDays = listPeriodDays(days[0], context);
  const shootIds = days.map(({ shoot }) => shoot.id);
  const changedDays = applyShootChanges(periodDays, shootIds, changes);
  const edits = [];
  const replacedOverrides = [];
  for (const day of days) {
    const index = periodDays.indexOf(day);
    const override = findBlockingOverride(day, changedDays[index], changes);
    const edit = { shootId: day.shoot.id, shootChanges: changes };
    if (override) {
      const lineOverrides = day.paycheck.lineOverrides.filter((other) => other !== override);
      edit.paycheckChanges = { lineOverrides };
      changedDays[index] = applyPaycheckChanges(changedDays[index], edit.paycheckChanges);
      replacedOverrides.push(override);
    }
    edits.push(edit);
  }
  return {
    days,
    amountCents: sumGrossCents(changedDays) - sumGrossCents(periodDays),
    fixes: [{ action: 'editDays', parameters: [edits] }],
    replacedOverride: replacedOverrides[0] ?? null,
  };
}

/** Returns the Finding fields of applying `paycheckChanges` to `day`. */
export function planPaycheckChange(day, paycheckChanges) {
  const changedDay = applyPaycheckChanges(day, paycheckChanges);
  return {
    days: [day],
    amountCents: getDayPay(changedDay).grossCents - getDayPay(day).grossCents,
    fixes: [{ action: 'editDays', parameters: [[{ shootId: day.shoot.id, paycheckChanges }]] }],
  };
}
