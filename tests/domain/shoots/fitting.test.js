import { resolveFittingMinutes } from '../../../src/domain/shoots/fitting';
import { buildShoot, buildWardrobeItem } from '../../support/factories';

function buildItems(flagCount) {
  return [0, 1].map((index) => buildWardrobeItem({ fitting: index < flagCount }));
}

describe('resolveFittingMinutes', () => {
  test.each([
    { fittingMinutes: 0, previousCount: 0, nextCount: 1, expected: 120 },
    { fittingMinutes: 150, previousCount: 0, nextCount: 1, expected: 150 },
    { fittingMinutes: 150, previousCount: 2, nextCount: 1, expected: 150 },
    { fittingMinutes: 150, previousCount: 0, nextCount: 0, expected: 150 },
    { fittingMinutes: 150, previousCount: 1, nextCount: 0, expected: 0 },
  ])(
    'turns $fittingMinutes into $expected when the flags go from $previousCount to $nextCount',
    ({ fittingMinutes, previousCount, nextCount, expected }) => {
      const shoot = buildShoot({
        contractType: 'sag_aftra',
        roleType: 'background',
        fittingMinutes,
      });

      expect(resolveFittingMinutes(shoot, buildItems(previousCount), buildItems(nextCount))).toBe(
        expected,
      );
    },
  );
});
