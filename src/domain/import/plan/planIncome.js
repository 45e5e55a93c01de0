import { createIdSequence, pairItems } from './matching';
import { countDaysBetween } from '../../dates';
import { getPayerKey } from '../../payments/payers';
import { RECORD_DEFAULTS } from '../../recordDefaults';

// A residual passes through the union, so the actor logs it up to this long after its check date.
const MAX_MAILING_DAYS = 60;

function isSameCheck(payment, candidate) {
  const maxDayCount = payment.kind === 'residual' ? MAX_MAILING_DAYS : 0;
  const isContradicted = (getValue) =>
    getValue(payment) && getValue(candidate) && getValue(payment) !== getValue(candidate);
  const dayCount = countDaysBetween(payment.receivedDate, candidate.receivedDate);
  return (
    dayCount >= 0 &&
    dayCount <= maxDayCount &&
    !isContradicted(({ checkNumber }) => checkNumber?.replace(/^0+/, '')) &&
    !isContradicted(({ payStubGrossCents }) => payStubGrossCents) &&
    // Without two check numbers, only the production tells equal amounts apart.
    (Boolean(payment.checkNumber && candidate.checkNumber) ||
      !isContradicted(({ productionId }) => productionId))
  );
}

function buildAmountRule(field) {
  const getKey = (payment) =>
    payment[field] === null ? null : `${payment.kind}/${payment[field]}`;
  return { getKey, isMatch: isSameCheck };
}

const INCOME_RULES = [
  { getKey: ({ id }) => id },
  {
    getKey: ({ kind, receivedDate, payStubGrossCents, receivedCents }) =>
      [kind, receivedDate, payStubGrossCents, receivedCents].join('/'),
    isMatch: isSameCheck,
  },
  buildAmountRule('payStubGrossCents'),
  buildAmountRule('receivedCents'),
];

const getWagesKey = ({ productionId, receivedDate }) => `${productionId}/${receivedDate}`;

/** Returns `{ draft, payment, isNew }` for each IncomeDraft. */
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
  // A remainder's row holds one day's share, so its amount need not be that of the whole check.
  const wagesKeys = new Set(
    candidates.filter(({ shootIds }) => shootIds.length > 0).map(getWagesKey),
  );

  return payments.map((payment, index) => {
    const draft = incomeDrafts[index];
    const isLoggedRemainder = draft.isDayShare && wagesKeys.has(getWagesKey(payment));
    return {
      draft,
      payment,
      isNew: !pairs.has(payment) && !isLoggedRemainder && !(payment.id in account.payments),
    };
  });
}
