import { isWages } from './incomeKinds';
import { normalizeText } from '../text';

const MAX_SUGGESTION_COUNT = 3;
// Spaces, ASCII punctuation and the General Punctuation block.
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u2010-\u205e]/g;

/** Returns a key that ignores case, accents, punctuation and spacing. Null becomes ''. */
export function getPayerKey(payerName) {
  return normalizeText(payerName).replace(SEPARATOR_PATTERN, '');
}

/** Returns the payment's own payer, else for wages the production's payroll company, else null. */
export function getPayerName(payment, production) {
  const payrollCompany = isWages(payment) ? production?.payrollCompany : null;
  return payment.payerName ?? payrollCompany ?? null;
}

/** Keeps the first spelling of each payer in the nullable `payerNames`. */
export function listDistinctPayers(payerNames) {
  const namesByKey = new Map();
  for (const payerName of new Set(payerNames)) {
    const key = getPayerKey(payerName);
    if (key !== '' && !namesByKey.has(key)) {
      namesByKey.set(key, payerName);
    }
  }
  return [...namesByKey.values()];
}

/** Returns up to three `names` that contain `text`, or none if `text` is already one of `names`. */
export function suggestNames(names, text) {
  const key = getPayerKey(text);
  if (key === '' || names.includes(text.trim())) {
    return [];
  }
  const matches = names.filter((name) => getPayerKey(name).includes(key));
  return [...new Set(matches)].slice(0, MAX_SUGGESTION_COUNT);
}
