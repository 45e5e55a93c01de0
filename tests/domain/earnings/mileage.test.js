import { buildMileageLog, formatMiles, parseMiles } from '../../../src/domain/earnings/mileage';
import { buildExpense } from '../../support/factories';
import { RATES } from '../../support/rates';

function buildLog(distances, year) {
  const trips = distances.map((miles) =>
    buildExpense({ category: 'mileage', amountCents: null, miles }),
  );
  return buildMileageLog(trips, RATES.mileageRates, year);
}

describe('parseMiles', () => {
  test.each([
    { text: '24.5', expected: 24.5 },
    { text: '24,5', expected: 24.5 },
    { text: '1,184', expected: 1184 },
    { text: ' 42 Miles ', expected: 42 },
    { text: '42mi', expected: 42 },
    { text: '42 km', expected: null },
    { text: '$42', expected: null },
    { text: '', expected: null },
  ])('returns $expected for "$text"', ({ text, expected }) => {
    expect(parseMiles(text)).toBe(expected);
  });
});

describe('formatMiles', () => {
  test.each([
    { miles: 1180, expected: '1,180' },
    { miles: 12.25, expected: '12.25' },
    { miles: 0.1 + 0.2, expected: '0.3' },
  ])('returns $expected for $miles', ({ miles, expected }) => {
    expect(formatMiles(miles)).toBe(expected);
  });
});

describe('buildMileageLog', () => {
  test.each([
    { year: 2025, valueCents: 82880 },
    { year: 2026, valueCents: 85840 },
    { year: 2027, valueCents: null },
  ])('values 1,184 miles of $year at $valueCents', ({ year, valueCents }) => {
    expect(buildLog([1000, 184], year)).toMatchObject({ miles: 1184, valueCents });
  });

  test('rounds the entries so that they add up to the total', () => {
    expect(buildLog([1, 1, 1], 2026)).toMatchObject({
      entries: [{ valueCents: 73 }, { valueCents: 72 }, { valueCents: 73 }],
      valueCents: 218,
    });
  });
});
