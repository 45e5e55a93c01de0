import { listAdjustmentOptions } from '../../../src/common/payItems/adjustmentOptions';
import { buildAdjustment, buildDay, buildShoot } from '../../support/factories';
import { RATES } from '../../support/rates';

const UNION_PRINCIPAL = { contractType: 'sag_aftra', roleType: 'principal' };
const UNION_BACKGROUND = { contractType: 'sag_aftra', roleType: 'background' };
const NON_UNION_BACKGROUND = { contractType: 'non_union', roleType: 'background' };
const SMOKE_DAY = {
  ...NON_UNION_BACKGROUND,
  adjustments: [buildAdjustment({ amountCents: 1000 })],
};

function listOptions(shoot, pastShoots = []) {
  const days = pastShoots.map((pastShoot) => buildDay({ shoot: pastShoot }));
  const options = listAdjustmentOptions(buildShoot(shoot), RATES.adjustmentPresets, days);
  return options.map(({ label, amountCents }) => [label, amountCents]);
}

describe('listAdjustmentOptions', () => {
  test('offers a stunt performer only the stunt adjustment', () => {
    expect(listOptions({ roleType: 'stunt' })).toEqual([['Stunt adjustment', null]]);
  });

  test.each(['sag_aftra', 'standard'])('offers a principal no preset under %s', (contractType) => {
    expect(listOptions({ contractType, roleType: 'principal' })).toEqual([]);
  });

  test("offers non-union background no union's amount", () => {
    expect(listOptions(NON_UNION_BACKGROUND)).toEqual([
      ['Wet', null],
      ['Smoke', null],
      ['Wardrobe change', null],
      ['Car', null],
    ]);
  });

  test("remembers the latest amount of the actor's own bump, in any spelling", () => {
    const pastShoots = [
      { adjustments: [buildAdjustment({ id: 'first', label: 'skates', amountCents: 1000 })] },
      { adjustments: [buildAdjustment({ id: 'second', label: 'Skates', amountCents: 1200 })] },
    ];

    expect(listOptions(UNION_PRINCIPAL, pastShoots)).toEqual([['Skates', 1200]]);
  });

  test.each([
    { shoot: NON_UNION_BACKGROUND, expected: 1000 },
    { shoot: UNION_BACKGROUND, expected: 1400 },
  ])(
    'offers smoke at $expected cents under $shoot.contractType after a $10 non-union bump',
    ({ shoot, expected }) => {
      const smokeOptions = listOptions(shoot, [SMOKE_DAY]).filter(([label]) => label === 'Smoke');

      expect(smokeOptions).toEqual([['Smoke', expected]]);
    },
  );
});
