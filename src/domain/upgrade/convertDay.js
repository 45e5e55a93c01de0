// Alembic revision 0011 is the same conversion on the server, and both must give equal records.
import { PERCENT } from '../arithmetic';
import { sumBy } from '../collections';
import { MAX_AMOUNT_CENTS } from '../limits';
import { getDayPay } from '../pay/dayPay';
import { fillRecordDefaults } from '../recordDefaults';
import { getElapsedMinute, getLocalTime, resolveShootTimes } from '../times/shootTimes';

// Frozen at their format 1 values: do not replace them with the app's current constants.
const TOLERANCE_CENTS = 5;
const DEFAULT_TAX_RATE_PCT = 25;
const MAX_TOTAL_CENTS = 2_000_000_000;
const CUSTOM_LINE_PREFIX = 'custom_';
const ESTIMATE_NOTE = 'The amount received is an estimate.';

function isLive(record) {
  return record?.deletedAt === null;
}

function isPaid({ paycheck, payment }) {
  return isLive(paycheck) && isLive(payment) && payment.receivedDate !== null;
}

/** Returns true if the shoot has a wrap and is paid or has a paycheck saved on or after its date. */
function hasConfirmedTimes(source) {
  const { shoot, paycheck } = source;
  if (shoot.wrapTime === null || !isLive(paycheck)) {
    return false;
  }
  return isPaid(source) || getLocalTime(shoot, Date.parse(paycheck.updatedAt)).date >= shoot.date;
}

function convertTimes(source) {
  const { shoot } = source;
  const savedMinute = hasConfirmedTimes(source)
    ? Infinity
    : getElapsedMinute(shoot, Date.parse(shoot.updatedAt));
  const { wrapMinute, meals } = resolveShootTimes(shoot);
  return {
    isWrapPlanned: wrapMinute !== null && wrapMinute > savedMinute,
    mealBreaks: shoot.mealBreaks.map((mealBreak, index) => ({
      ...mealBreak,
      id: `meal_${index}`,
      isPlanned: meals.find((meal) => meal.index === index).startMinute > savedMinute,
    })),
  };
}

function convertShoot(source) {
  const { shoot, hasFitting } = source;
  const derivedFittingMinutes = hasFitting ? shoot.payRules.fittingMinimumMinutes : 0;
  return fillRecordDefaults('shoots', {
    ...shoot,
    ...convertTimes(source),
    fittingMinutes: shoot.fittingMinutes === derivedFittingMinutes ? null : shoot.fittingMinutes,
    cancellationPayPct: shoot.isCanceled && isPaid(source) ? PERCENT : 0,
  });
}

function listLineOverrides(source) {
  const { payLines, grossCents } = source.paycheck;
  const overrides = payLines
    .filter((line) => line.isEdited && line.calculatedCents !== null)
    .filter((line) => line.kind !== 'meal_penalty')
    .map(({ id, amountCents }) => ({ id, amountCents }));
  const penaltyLines = payLines.filter((line) => line.kind === 'meal_penalty');
  if (penaltyLines.some((line) => line.isEdited)) {
    const amountCents = sumBy(penaltyLines, (line) => line.amountCents);
    overrides.push({ id: 'meal_penalty', amountCents });
  }
  // Format 1 counted a canceled day that was paid at its whole gross.
  if (source.shoot?.isCanceled && isPaid(source)) {
    overrides.push({ id: 'cancellation', amountCents: grossCents });
  }
  return overrides;
}

function convertPaycheck(source) {
  const { id, updatedAt, deletedAt, payLines, dueDays, ...fields } = source.paycheck;
  return fillRecordDefaults('paychecks', {
    id,
    updatedAt,
    deletedAt,
    dueDays,
    expectedDate: fields.isExpectedDateEdited ? fields.expectedDate : null,
    lineOverrides: listLineOverrides(source),
    customLines: payLines
      .filter((line) => line.calculatedCents === null)
      .map((line) => ({
        id: line.id.replace(CUSTOM_LINE_PREFIX, '') || line.id,
        label: line.label ?? '',
        amountCents: line.amountCents,
      })),
  });
}

/**
 * Returns the cents to dismiss so that only a shortfall that was open in format 1 stays open.
 * @param {number} differenceCents The recalculated gross minus the stored gross.
 */
function calculateDismissedCents({ paycheck, payment }, differenceCents) {
  const storedShortfallCents =
    paycheck.grossCents - (payment.payStubGrossCents ?? paycheck.grossCents);
  const wasShown = storedShortfallCents > TOLERANCE_CENTS && !payment.isShortfallDismissed;
  const dismissedCents = differenceCents + (wasShown ? 0 : storedShortfallCents);
  return dismissedCents > TOLERANCE_CENTS ? Math.min(dismissedCents, MAX_TOTAL_CENTS) : 0;
}

function convertPayment({ shoot, paycheck, payment }, differenceCents) {
  const { isShortfallDismissed: _isShortfallDismissed, ...fields } = payment;
  const hasAmount = payment.receivedCents !== null || payment.payStubGrossCents !== null;
  // A payment without amounts is estimated from the gross. If the recalculation changes the gross,
  // the format 1 estimate is stored so that past income stays the same.
  const storesEstimate = !hasAmount && differenceCents !== 0;
  return fillRecordDefaults('payments', {
    ...fields,
    taxRatePct: paycheck?.taxRatePct ?? DEFAULT_TAX_RATE_PCT,
    productionId: shoot?.productionId ?? null,
    shootIds: [payment.id],
    ...(storesEstimate && {
      receivedCents: Math.min(paycheck.takeHomeCents, MAX_AMOUNT_CENTS),
      note: ESTIMATE_NOTE,
    }),
  });
}

/**
 * Converts the format 1 records that share one id.
 * @param {{ shoot?, paycheck?, payment?, hasFitting: boolean }} source Any record may be missing.
 * @returns {{ shoot?, paycheck?, payment? }} One current record for each record of `source`.
 */
export function convertDay(source) {
  const shoot = source.shoot && convertShoot(source);
  const paycheck = source.paycheck && convertPaycheck(source);
  let differenceCents = 0;
  if (shoot && isPaid(source)) {
    const { grossCents } = getDayPay({ shoot, paycheck, hasFitting: source.hasFitting });
    differenceCents = grossCents - source.paycheck.grossCents;
    paycheck.dismissedShortfallCents = calculateDismissedCents(source, differenceCents);
  }
  return { shoot, paycheck, payment: source.payment && convertPayment(source, differenceCents) };
}
