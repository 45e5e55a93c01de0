import * as fastCheck from 'fast-check';

import { openStore } from '../../src/store/openStore';
import { buildShootRows } from '../../src/store/shootRows';
import { mergeServerRecords } from '../../src/sync/mergeServerRecords';
import { createTestServices } from '../support/createTestServices';

const idArbitrary = fastCheck.constantFrom('id-1', 'id-2', 'id-3', 'id-4');

function createRecordsArbitrary(fields) {
  const deletedAt = fastCheck.constantFrom(null, null, '2027-01-01T00:00:00.000Z');
  return fastCheck.uniqueArray(fastCheck.record({ id: idArbitrary, deletedAt, ...fields }), {
    selector: (record) => record.id,
    maxLength: 3,
  });
}

const pageArbitrary = fastCheck.record({
  productions: createRecordsArbitrary({ year: fastCheck.nat() }),
  shoots: createRecordsArbitrary({
    productionId: idArbitrary,
    date: fastCheck.constantFrom('2027-01-11', '2027-01-12'),
    callTime: fastCheck.constantFrom('07:00', '18:00'),
  }),
  paychecks: createRecordsArbitrary({ grossCents: fastCheck.nat() }),
  paycheckPayments: createRecordsArbitrary({ receivedCents: fastCheck.nat() }),
});

test('updateShootRows equals buildShootRows after any sequence of pulled pages', () =>
  fastCheck.assert(
    fastCheck.asyncProperty(fastCheck.array(pageArbitrary), async (pages) => {
      const store = await openStore(createTestServices().storage, 'user-1');

      for (const page of pages) {
        await mergeServerRecords(store, page);
      }

      expect(store.getState().shootRows).toEqual(buildShootRows(store.getState()));
    }),
    { seed: 20270112, numRuns: 300 },
  ));
