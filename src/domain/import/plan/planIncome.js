import { createIdSequence, pairItems } from './matching';
import { countDaysBetween } from '../../dates';
import { getPayerKey } from '../../payments/payers';
import { RECORD_DEFAULTS } from '../../recordDefaults';

// A residual passes through the union, so the actor logs it up to this long after its check date.
const MAX_MAILING_DAYS = 60;

function isSamePayment(payment, candidate) {
  const maxDayCount = payment.kind === 'residual' ? MAX_MAILING_DAYS : 0;
  const hasConflict = (getValue) =>
    getValue(payment) && getValue(candidate) && getValue(payment) !== getValue(candidate);
  const dayCount = countDaysBetween(payment.receivedDate, candidate.receivedDate);
  return (
    dayCount >= 0 &&
    dayCount <= maxDayCount &&
    !hasConflict(({ checkNumber }) => checkNumber?.replace(/^0+/, '')) &&
    !hasConflict(({ payStubGrossCents }) => payStubGrossCents) &&
    // Unless both have a check number, different productions mean different payments.
    (Boolean(payment.checkNumber && candidate.checkNumber) ||
      !hasConflict(({ productionId }) => productionId))
  );
}

function buildAmountRule(field) {
  const getKey = (payment) =>
    payment[field] === null ? null : `${payment.kind}/${payment[field]}`;
  return { getKey, isMatch: isSamePayment };
}

const INCOME_RULES = [
  { getKey: ({ id }) => id },
  {
    getKey: ({ kind, receivedDate, payStubGrossCents, receivedCents }) =>
      [kind, receivedDate, payStubGrossCents, receivedCents].join('/'),
    isMatch: isSamePayment,
  },
  buildAmountRule('payStubGrossCents'),
  buildAmountRule('receivedCents'),
  // The same check with a corrected amount.
  {
    getKey: ({ kind, receivedDate, payerName, checkNumber }) =>
      checkNumber && [kind, receivedDate, getPayerKey(payerName), checkNumber].join('/'),
    isMatch: (_payment, candidate) => candidate.shootIds.length === 0,
  },
];

const getWagesKey = ({ productionId, receivedDate }) => `${productionId}/${receivedDate}`;

/** Returns `{ draft, payment, isNew, match }` for each IncomeDraft. `match` is its stored payment. */
export async function planIncome(incomeDrafts, productionIndex, { account, mapInChunks }) {
  const deriveRowId = createIdSequence('importedIncome');
  const payments = await mapInChunks(incomeDrafts, ({ title, fields }) => {
    const { kind, payerName, checkNumber, receivedDate, payStubGrossCents, receivedCents } = fields;
    const key = [
      kind,
      getPayerKey(payerName),
      checkNumber,
      receivedDate,
      payStubGrossCents ?? receivedCents,
    ].join('/');
    return {
      ...RECORD_DEFAULTS.payments,
      taxRatePct: account.profile.taxRatePct,
      ...fields,
      id: deriveRowId(key),
      productionId: title && productionIndex.resolveId(title),
    };
  });
  const candidates = Object.values(account.payments).filter(({ receivedDate }) => receivedDate);
  const pairs = pairItems(payments, candidates, INCOME_RULES);
  // A remainder row holds only one day's share, so it is matched by production and date instead.
  const wagesKeys = new Set(
    candidates.filter(({ shootIds }) => shootIds.length > 0).map(getWagesKey),
  );

  return payments.map((payment, index) => {
    const draft = incomeDrafts[index];
    const isLoggedRemainder = draft.isDayShare && wagesKeys.has(getWagesKey(payment));
    return {
      draft,
      payment,
      match: draft.isDayShare ? null : pairs.get(payment),
      isNew: !pairs.has(payment) && !isLoggedRemainder && !(payment.id in account.payments),
    };
  });
}
