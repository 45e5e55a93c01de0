import { findCode, parseCodeInput } from '../../../src/domain/account/emailCode';

describe('findCode', () => {
  test.each([
    '042917',
    ' 042 917\n',
    '042-917',
    'Within 15 minutes, enter your Callwrap code: 042917.',
  ])('returns the digits in %j', (text) => {
    expect(findCode(text)).toBe('042917');
  });

  test.each(['', '04291', '0429170'])('returns null for %j', (text) => {
    expect(findCode(text)).toBeNull();
  });
});

describe('parseCodeInput', () => {
  test.each([
    { edit: 'a typed digit', previousValue: '04', text: '042', expected: '042' },
    { edit: 'a typed letter', previousValue: '04', text: '04a', expected: '04' },
    { edit: 'a deletion', previousValue: '042917', text: '04291', expected: '04291' },
    { edit: 'a paste after digits', previousValue: '55', text: '55042917', expected: '042917' },
    { edit: 'autofill over digits', previousValue: '55', text: '042917', expected: '042917' },
    { edit: 'a digit after a whole code', previousValue: '042917', text: '0429178', expected: '8' },
  ])('returns $expected for $edit', ({ text, previousValue, expected }) => {
    expect(parseCodeInput(text, previousValue)).toBe(expected);
  });
});
