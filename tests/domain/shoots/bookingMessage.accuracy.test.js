import { parseBookingMessage } from '../../../src/domain/shoots/bookingMessage';
import set1 from '../../fixtures/bookingMessages/set1.json';
import set2 from '../../fixtures/bookingMessages/set2.json';
import set3 from '../../fixtures/bookingMessages/set3.json';
import set4 from '../../fixtures/bookingMessages/set4.json';
import set5 from '../../fixtures/bookingMessages/set5.json';

// The rules were tuned on these messages, so the limits detect a regression and predict nothing.
const MIN_READ_RATIO = 0.95;
const MAX_WRONG_RATIO = 0.01;

/** Joins dates into one value, and ignores the case of a title or address. */
function buildComparisonKey(value) {
  return String(value ?? '').toLowerCase();
}

function compareFields(messages) {
  return messages.flatMap(({ text, today, expected }) =>
    Object.entries(parseBookingMessage(text, { today })).map(([field, value]) => ({
      actual: buildComparisonKey(value),
      expected: buildComparisonKey(expected[field]),
    })),
  );
}

describe.each(Object.entries({ set1, set2, set3, set4, set5 }))(
  'parseBookingMessage on %s',
  (_name, messages) => {
    const fields = compareFields(messages);
    const statedFields = fields.filter(({ expected }) => expected !== '');

    test('reads at least 95% of the stated values', () => {
      const readFields = statedFields.filter(({ actual, expected }) => actual === expected);

      expect(readFields.length / statedFields.length).toBeGreaterThanOrEqual(MIN_READ_RATIO);
    });

    test('returns at most 1 wrong value per 100 stated values', () => {
      const wrongFields = fields.filter(({ actual, expected }) => ![expected, ''].includes(actual));

      expect(wrongFields.length / statedFields.length).toBeLessThanOrEqual(MAX_WRONG_RATIO);
    });
  },
);
