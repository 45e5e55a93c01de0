// Compares the rows that the account already has with what it stores.
import { groupBy, sumBy } from '../../collections';
import { getDayPay } from '../../pay/dayPay';
import { getDayRateCents } from '../../pay/dayRate';
import { getKnownGrossCents } from '../../payments/allocation';
import { validateRate } from '../../shoots/rateQuote';

/**
 * @typedef {object} Difference
 * @property {string} id Shared by a check and its days, which are updated together.
 * @property {object} draft The first row concerned.
 * @property {string} [title] The stored spelling of the row's title.
 * @property {{ name: string, fromCents: ?number, toCents: number }[]} amounts
 * @property {{ collection: string, id: string, changes: object }} update
 */

const PAYMENT_AMOUNT_NAMES = { payStubGrossCents: 'stubGross', receivedCents: 'received' };

/** Returns the flat rate at which `day` pays `grossCents` with its bumps and added lines, or null. */
function getFlatRateChanges(day, grossCents) {
  const buildChanges = (rateCents) => ({ rateCents, rateUnit: 'flat', guaranteedHours: null });
  const priceDay = (changes) =>
    getDayPay({ ...day, shoot: { ...day.shoot, ...changes } }).grossCents;
  const otherLinesCents = priceDay(buildChanges(grossCents)) - grossCents;
  const changes = buildChanges(grossCents - otherLinesCents);
  return validateRate(changes) === null && priceDay(changes) === grossCents ? changes : null;
}

function compareDay({ draft, day }) {
  const fromCents = getDayPay(day).grossCents;
  const toCents = getDayRateCents(draft.fields);
  // A row with only a quote says nothing about the overtime of a day that has the same rate.
  const isSameRate = !draft.hasOwnGross && toCents === getDayRateCents(day.shoot);
  if (draft.isGrossPaid || draft.fields.isCanceled || isSameRate || fromCents === toCents) {
    return [];
  }
  const { rateCents, rateUnit, guaranteedHours } = draft.fields;
  const isQuoteChange = !draft.hasOwnGross && rateUnit === day.shoot.rateUnit;
  const changes = isQuoteChange ? { rateCents, guaranteedHours } : getFlatRateChanges(day, toCents);
  const shoot = { ...day.shoot, ...changes };
  return {
    id: day.payments[0]?.id ?? shoot.id,
    draft,
    title: day.production.title,
    amounts: [
      {
        name: 'gross',
        fromCents,
        toCents: changes ? getDayPay({ ...day, shoot }).grossCents : toCents,
      },
    ],
    update: changes && { collection: 'shoots', id: shoot.id, changes },
  };
}

/** Returns the Difference between a stored payment and the file's non-null `amountsByField`. */
export function comparePayment(draft, payment, amountsByField) {
  const storedAmounts = { ...payment, payStubGrossCents: getKnownGrossCents(payment) };
  // The file's gross excludes the reimbursements that a stored stub or 1099 amount may include.
  const includedCents = {
    payStubGrossCents: amountsByField.reimbursedCents ?? 0,
    receivedCents: 0,
  };
  const isSameAmount = (field) =>
    [amountsByField[field], amountsByField[field] + includedCents[field]].includes(
      storedAmounts[field],
    );
  const fields = Object.keys(PAYMENT_AMOUNT_NAMES).filter(
    (field) => amountsByField[field] !== null && !isSameAmount(field),
  );
  const changes = Object.fromEntries(fields.map((field) => [field, amountsByField[field]]));
  const amounts = fields.map((field) => ({
    name: PAYMENT_AMOUNT_NAMES[field],
    fromCents: storedAmounts[field],
    toCents: changes[field],
  }));
  const update = { collection: 'payments', id: payment.id, changes };
  return fields.length === 0 ? [] : { id: payment.id, draft, amounts, update };
}

/** Compares a stored payment with its rows, if the file has all of them and each has one payment. */
function compareWages(payment, matches, account) {
  const dayCount = payment.shootIds.filter((id) => id in account.shoots).length;
  const isSinglePayment = ({ draft, day }) =>
    draft.payments.length === 1 && day.payments.length === 1;
  if (matches.length < dayCount || !matches.every(isSinglePayment)) {
    return [];
  }
  const drafts = matches.map(({ draft }) => draft);
  const sumKnown = (amounts) =>
    amounts.includes(null) ? null : sumBy(amounts, (cents) => cents) || null;
  // A job list's paid row was paid its gross, which corrects a stub only where one is stored.
  const stubAmounts = drafts.map(({ payments: [{ payStubGrossCents }], fields, hasOwnGross }) => {
    const isImplied = hasOwnGross && payment.payStubGrossCents !== null;
    const impliedCents = isImplied ? fields.rateCents : null;
    return payStubGrossCents === undefined ? impliedCents : payStubGrossCents;
  });
  const hasEstimatedStub = drafts.some((draft) => draft.isStubEstimated);
  return comparePayment(drafts[0], payment, {
    payStubGrossCents: hasEstimatedStub ? null : sumKnown(stubAmounts),
    receivedCents: sumKnown(drafts.map(({ payments }) => payments[0].receivedCents ?? 0)),
    reimbursedCents: sumBy(drafts, (draft) => draft.reimbursedCents ?? 0),
  });
}

/** Resolves with the Differences of the results of `planDays` that matched a stored day. */
export async function listDayDifferences(matches, { account, mapInChunks }) {
  const dayDifferences = await mapInChunks(matches, compareDay);
  const matchesByPayment = groupBy(matches, ({ day }) => day.payments[0]);
  matchesByPayment.delete(undefined);
  return [
    ...dayDifferences.flat(),
    ...[...matchesByPayment].flatMap(([payment, group]) => compareWages(payment, group, account)),
  ];
}

/** Counts the updates of a check and its days as one, and leaves out the confirmation of a hold. */
export function countUpdates(updates) {
  return new Set(updates.flatMap(({ differenceId }) => differenceId ?? [])).size;
}
