import * as fastCheck from 'fast-check';

import {
  formatCompactMoney,
  formatRate,
  formatMoney,
  formatMoneyInput,
  formatPlainMoney,
  formatShortMoney,
  formatWholeDollars,
  parseDecimal,
  parseMoney,
} from '../../src/domain/money';

describe('parseMoney', () => {
  test.each([
    { text: '19.99', expected: 1999 },
    { text: '187,50', expected: 18750 },
    { text: '1,250', expected: 125000 },
    { text: ' $1,250.50 ', expected: 125050 },
    { text: '1.250,50', expected: 125050 },
    { text: '1\u00a0250,5', expected: 125050 },
    { text: '\u202a$210.50\u202c', expected: 21050 },
    { text: '.5', expected: 50 },
    { text: '12.', expected: 1200 },
    { text: '１２', expected: 1200 },
    { text: '+ $5', expected: 500 },
    { text: '-25', expected: -2500 },
    { text: '−$25.00', expected: -2500 },
    { text: '$-25', expected: -2500 },
    { text: '-0', expected: 0 },
  ])('returns $expected for $text', ({ text, expected }) => {
    expect(parseMoney(text)).toBe(expected);
  });

  test.each([
    '',
    '$',
    '.',
    '-',
    '1.2.3',
    '1e3',
    '1.999',
    '0,500',
    '1,25,0',
    '--5',
    '5%',
    'ten',
    '9'.repeat(20),
  ])('returns null for "%s"', (text) => {
    expect(parseMoney(text)).toBeNull();
  });

  test.each([formatMoney, formatMoneyInput, formatPlainMoney, formatShortMoney])(
    'reverses %p',
    (format) => {
      fastCheck.assert(
        fastCheck.property(fastCheck.integer(), (cents) => parseMoney(format(cents)) === cents),
        { seed: 1 },
      );
    },
  );
});

describe('parseDecimal', () => {
  test.each([
    { text: '22,5 %', expected: 22.5 },
    { text: '7.125', expected: 7.125 },
    { text: '7,125', expected: 7.125 },
    { text: '-3', expected: -3 },
    { text: '1e2', expected: null },
    { text: '$5', expected: null },
    { text: '', expected: null },
  ])('returns $expected for $text', ({ text, expected }) => {
    expect(parseDecimal(text)).toBe(expected);
  });
});

describe('money formats', () => {
  test.each([
    { format: formatMoney, cents: 175000, expected: '$1,750.00' },
    { format: formatMoney, cents: -2500, expected: '−$25.00' },
    { format: formatMoney, cents: 5, expected: '$0.05' },
    { format: formatMoneyInput, cents: 123456789, expected: '1,234,567.89' },
    { format: formatPlainMoney, cents: -175000, expected: '-1750.00' },
    { format: formatWholeDollars, cents: 808350, expected: '$8,084' },
    { format: formatWholeDollars, cents: -20, expected: '$0' },
    { format: formatShortMoney, cents: 2500, expected: '$25' },
    { format: formatShortMoney, cents: 750, expected: '$7.50' },
    { format: formatRate, cents: 12500, expected: '$125.00' },
    { format: formatRate, cents: 2712.5, expected: '$27.125' },
    { format: formatCompactMoney, cents: 78600, expected: '$786' },
    { format: formatCompactMoney, cents: 99950, expected: '$1k' },
    { format: formatCompactMoney, cents: 294640, expected: '$2.9k' },
    { format: formatCompactMoney, cents: 2946400, expected: '$29k' },
    { format: formatCompactMoney, cents: 99990000, expected: '$1M' },
  ])('$format.name formats $cents as $expected', ({ format, cents, expected }) => {
    expect(format(cents)).toBe(expected);
  });

  test('formatMoney throws for a fraction of a cent', () => {
    expect(() => formatMoney(12.5)).toThrow('cents must be an integer, received 12.5');
  });
});
