import { calculateGoalProgress, suggestTargetCents } from '../../../src/domain/planning/goals';
import { buildGoal } from '../../support/factories';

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
      expect(calculateGoalProgress({ earnedCents, bookedCents: 0, targetCents: 100000 })).toEqual({
        ...expected,
        bookedPct: 0,
      });
    },
  );

  test.each([
    { earnedCents: 30000, bookedCents: 25000, expected: 25 },
    { earnedCents: 30000, bookedCents: 90000, expected: 70 },
    { earnedCents: 120000, bookedCents: 25000, expected: 0 },
  ])(
    'gives bookedPct $expected for $bookedCents booked after $earnedCents earned',
    ({ expected, ...amounts }) => {
      expect(calculateGoalProgress({ ...amounts, targetCents: 100000 }).bookedPct).toBe(expected);
    },
  );

  test('returns null for a target of 0', () => {
    expect(calculateGoalProgress({ earnedCents: 500, bookedCents: 0, targetCents: 0 })).toBeNull();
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
