import { findStateCode } from '../../src/domain/usStates';

test.each([
  { text: 'ga', expected: 'GA' },
  { text: ' new  YORK ', expected: 'NY' },
  { text: 'D.C.', expected: 'DC' },
  { text: 'Ontario', expected: null },
])('findStateCode returns $expected for "$text"', ({ text, expected }) => {
  expect(findStateCode(text)).toBe(expected);
});
