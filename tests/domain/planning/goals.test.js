import {
  calculateGoalProgress,
  suggestTargetCents,
  sumEarnedCents,
} from '../../../src/domain/planning/goals';
import { buildGoal, buildDay } from '../../support/factories';

describe('sumEarnedCents for January', () => {
  test.each([
    { name: 'an unpaid January shoot', row: { paycheck: {} }, expected: 175000 },
    { name: 'a booking', row: {}, expected: 0 },
    {
      name: 'a December shoot paid in January',
      row: { shoot: { date: '2026-12-31' }, paycheck: {}, payment: {} },
      expected: 0,
    },
    { name: 'a canceled shoot', row: { shoot: { isCanceled: true }, paycheck: {} }, expected: 0 },
    {
      name: 'a canceled shoot that was paid',
      row: { shoot: { isCanceled: true }, paycheck: {}, payment: {} },
      expected: 175000,
    },
  ])('returns $expected for $name', ({ row, expected }) => {
    expect(sumEarnedCents([buildDay(row)], '2027-01')).toBe(expected);
  });
});

describe('calculateGoalProgress', () => {
  test.each([
    { earnedCents: 79900, progressPct: 79, remainingCents: 20100, milestone: null },
    { earnedCents: 80000, progressPct: 80, remainingCents: 20000, milestone: 'near' },
    { earnedCents: 99999, progressPct: 99, remainingCents: 1, milestone: 'near' },
    { earnedCents: 100000, progressPct: 100, remainingCents: 0, milestone: 'reached' },
    { earnedCents: 125000, progressPct: 125, remainingCents: 0, milestone: 'reached' },
  ])(
    'returns $progressPct percent and the milestone $milestone for $earnedCents of 100000',
    ({ earnedCents, ...expected }) => {
      expect(calculateGoalProgress(earnedCents, 100000)).toEqual(expected);
    },
  );

  test('returns null for a target of 0', () => {
    expect(calculateGoalProgress(500, 0)).toBeNull();
  });
});

describe('suggestTargetCents', () => {
  const goals = [
    buildGoal({ id: '2026-08', targetCents: 400000 }),
    buildGoal({ id: '2027-01', targetCents: 0 }),
    buildGoal({ id: '2026-10', targetCents: 500000 }),
  ];

  test.each([
    { name: 'after earlier goals', month: '2026-12', expected: 500000 },
    { name: 'with its own goal', month: '2026-10', expected: null },
    { name: 'before any goal', month: '2026-07', expected: null },
    { name: 'after the goal was set to 0', month: '2027-02', expected: null },
  ])('returns $expected for a month $name', ({ month, expected }) => {
    expect(suggestTargetCents(goals, month)).toBe(expected);
  });
});
