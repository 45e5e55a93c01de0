import { buildMileageLog, formatMiles, parseMiles } from '../../../src/domain/earnings/mileage';
import { fillRatesDefaults } from '../../../src/domain/recordDefaults';
import { buildExpense } from '../../support/factories';
import { RATES } from '../../support/rates';

function buildLog(distances, dates) {
  const trips = distances.map((miles, index) =>
    buildExpense({ category: 'mileage', amountCents: null, miles, date: dates[index] ?? dates[0] }),
  );
  return buildMileageLog(trips, RATES.mileageRates);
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
    { dates: ['2025-12-31'], valueCents: 82880 },
    { dates: ['2026-06-30'], valueCents: 85840 },
    { dates: ['2026-06-30', '2026-07-01'], valueCents: 86484 },
    { dates: ['2026-12-31'], valueCents: 89984 },
    { dates: ['2027-01-01'], valueCents: null },
  ])('values 1,000 and 184 miles on $dates at $valueCents', ({ dates, valueCents }) => {
    expect(buildLog([1000, 184], dates)).toMatchObject({ miles: 1184, valueCents });
  });

  test('applies a cached rate of format 2 to its whole year', () => {
    const rates = fillRatesDefaults({ mileageRates: [{ year: 2026, centsPerMile: 72.5 }] });
    const trip = buildExpense({ category: 'mileage', miles: 100, date: '2026-08-01' });

    expect(buildMileageLog([trip], rates.mileageRates).valueCents).toBe(7250);
  });

  test('rounds the entries so that they add up to the total', () => {
    expect(buildLog([1, 1, 1], ['2026-03-02'])).toMatchObject({
      entries: [{ valueCents: 73 }, { valueCents: 72 }, { valueCents: 73 }],
      valueCents: 218,
    });
  });
});
