import { multiplyCents } from '../../src/domain/arithmetic';

describe('multiplyCents', () => {
  test('rounds up half a cent that floating-point multiplication puts below the half', () => {
    expect(multiplyCents(100, [1.005])).toBe(101);
  });

  test('rounds a negative half cent away from zero', () => {
    expect(multiplyCents(-101, [1.5])).toBe(-152);
  });

  test('stays exact when the product exceeds 2^53', () => {
    expect(multiplyCents(Number.MAX_SAFE_INTEGER, [1441], 1441)).toBe(Number.MAX_SAFE_INTEGER);
  });

  test('throws for a fraction of a cent', () => {
    expect(() => multiplyCents(12.5, [1])).toThrow('cents must be an integer, received 12.5');
  });
});
