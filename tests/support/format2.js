// The fixtures were written by version 2.0.0 of the app and its server. Do not edit them.
import DAY_RESULTS from '../fixtures/format2/dayResults.json';
import DEVICE_VALUES from '../fixtures/format2/deviceStorage.json';

/** `{ id, receivedCents, shortfallCents, dismissedCents }` of each payment in 2.0.0, by name. */
export { default as FORMAT_2_CHECKS } from '../fixtures/format2/checkResults.json';

/**
 * `{ id, grossCents }` of each day in 2.0.0, by name. A deleted day's gross is null. The one exception
 * is `ruleOverrides`, a $500 day with overtime after 10 hours, whose ninth and tenth hours 2.0.0 left
 * unpaid: $915.00 + 2 × $62.50 = $1,040.00.
 */
export const FORMAT_2_DAYS = {
  ...DAY_RESULTS,
  ruleOverrides: { ...DAY_RESULTS.ruleOverrides, grossCents: 104000 },
};

const buildId = (number) => `f2000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const FORMAT_2_USER = { id: buildId(900), email: 'format2@example.com' };

/** The records with unsent changes, apart from the days and the payment named `pending…`. */
export const FORMAT_2_UNSENT_IDS = {
  deletedExpense: buildId(203),
  editedContact: buildId(205),
  queuedFile: buildId(502),
};

/** Returns the device's AsyncStorage contents by key. */
export function getFormat2Texts() {
  return Object.fromEntries(
    Object.entries(DEVICE_VALUES).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

/** Returns the device's stored entries, as version 2.0.0 wrote them. */
export function listFormat2Entries() {
  return Object.values(DEVICE_VALUES).filter((value) => value.record);
}
