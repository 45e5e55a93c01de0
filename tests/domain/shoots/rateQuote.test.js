import {
  isAmbiguousQuote,
  parseRateQuote,
  parseScaleQuote,
} from '../../../src/domain/shoots/rateQuote';

describe('parseRateQuote', () => {
  test.each([
    { text: '187/10', rateCents: 18700, guaranteedHours: 10 },
    { text: '$154/12', rateCents: 15400, guaranteedHours: 12 },
    { text: ' $ 187.50 / 10 HRS. ', rateCents: 18750, guaranteedHours: 10 },
    { text: '１８７／１０', rateCents: 18700, guaranteedHours: 10 },
    { text: '1,200 for 12 hours', rateCents: 120000, guaranteedHours: 12 },
    { text: '60/3 hours', rateCents: 6000, guaranteedHours: 3 },
    { text: '64/8', rateCents: 6400, guaranteedHours: null },
    { text: '1283/day', rateCents: 128300, guaranteedHours: null },
  ])('reads "$text" as a daily rate', ({ text, ...expected }) => {
    expect(parseRateQuote(text)).toEqual({ rateUnit: 'daily', ...expected });
  });

  test.each([
    { text: '25/hr', rateCents: 2500, rateUnit: 'hourly' },
    { text: '$25 an hour', rateCents: 2500, rateUnit: 'hourly' },
    { text: '4,785 per week', rateCents: 478500, rateUnit: 'weekly' },
    { text: '3252/3 days', rateCents: 325200, rateUnit: 'three_day' },
    { text: '$3,252 for three days', rateCents: 325200, rateUnit: 'three_day' },
    { text: '3252/3-Day', rateCents: 325200, rateUnit: 'three_day' },
    { text: '$100 flat', rateCents: 10000, rateUnit: 'flat' },
  ])('reads "$text" as $rateUnit', ({ text, ...expected }) => {
    expect(parseRateQuote(text)).toEqual({ guaranteedHours: null, ...expected });
  });

  test.each([
    '',
    '187',
    '187/',
    '/10',
    '4500/3',
    '187/0',
    '187/17',
    '187/10.5',
    '1/5/2027',
    'TBD/10',
  ])('returns null for "%s"', (text) => {
    expect(parseRateQuote(text)).toBeNull();
  });
});

describe('isAmbiguousQuote', () => {
  test.each([
    { text: '4500/3', expected: true },
    { text: '$4,500 for 3 ', expected: true },
    { text: '4500/3 days', expected: false },
    { text: '4500/4', expected: false },
    { text: '/3', expected: false },
  ])('returns $expected for "$text"', ({ text, expected }) => {
    expect(isAmbiguousQuote(text)).toBe(expected);
  });
});

describe('parseScaleQuote', () => {
  test.each([
    { text: 'scale', expected: 128300 },
    { text: 'scale+10', expected: 141130 },
    { text: ' Scale + 10% ', expected: 141130 },
    { text: 'scale plus ten', expected: 141130 },
    { text: 'scale+1', expected: null },
  ])('returns $expected for "$text" on a scale of $1,283', ({ text, expected }) => {
    expect(parseScaleQuote(text, 128300)).toBe(expected);
  });
});
