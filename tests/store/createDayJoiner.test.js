import * as fc from 'fast-check';

import { addDays } from '../../src/domain/dates';
import { createDayJoiner } from '../../src/store/selectors/createDayJoiner';
import { patchTable } from '../../src/store/state';
import { buildProduction, buildShoot } from '../support/factories';

const PRODUCTIONS = [buildProduction(), buildProduction({ title: 'Night Desk' })];
const PRODUCTION_IDS = PRODUCTIONS.map(({ id }) => id);
const PRODUCTIONS_BY_ID = Object.fromEntries(PRODUCTIONS.map((item) => [item.id, item]));

const shootFieldsArbitrary = fc.record({
  productionId: fc.constantFrom(...PRODUCTION_IDS, 'missing-production'),
  date: fc.nat(20).map((dayOffset) => addDays('2027-01-04', dayOffset)),
  rateUnit: fc.constantFrom('daily', 'weekly'),
});
// Null fields delete the shoot.
const writeArbitrary = fc.tuple(fc.constantFrom(...'abcdefgh'), fc.option(shootFieldsArbitrary));

function createJoiner() {
  return createDayJoiner(PRODUCTIONS_BY_ID, {}, new Map(), new Set());
}

describe('createDayJoiner', () => {
  test('returns the Days of a first call after any sequence of saves and deletions', () => {
    const commitsArbitrary = fc.array(fc.array(writeArbitrary, { maxLength: 3 }), {
      size: 'medium',
    });

    fc.assert(
      fc.property(commitsArbitrary, (commits) => {
        const joinDays = createJoiner();
        let shoots = {};
        for (const writes of commits) {
          const pairs = writes.map(([id, fields]) => [id, fields && buildShoot({ id, ...fields })]);
          shoots = patchTable(shoots, pairs);

          expect(joinDays(shoots)).toEqual(createJoiner()(shoots));
        }
      }),
      { numRuns: 30 },
    );
  });
});
