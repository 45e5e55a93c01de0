import { convertEntries } from '../../src/store/upgrade/convertEntries';
import { buildFormat1Record } from '../support/format1';

const SAVED_AHEAD = { updatedAt: '2020-01-01T00:00:00.000Z' };

test.each([
  {
    name: 'confirms its times',
    fields: SAVED_AHEAD,
    expected: { isWrapPlanned: false },
  },
  {
    name: 'gives it cancellation pay',
    fields: { isCanceled: true },
    expected: { cancellationPayPct: 100 },
  },
])('convertEntries queues a synced shoot when a pending payment $name', ({ fields, expected }) => {
  const buildEntry = (collection, syncStatus, overrides) => ({
    collection,
    syncStatus,
    record: buildFormat1Record(collection, overrides),
  });

  const entries = convertEntries([
    buildEntry('shoots', 'synced', fields),
    buildEntry('paychecks', 'synced', SAVED_AHEAD),
    buildEntry('paycheckPayments', 'pending'),
  ]);

  expect(entries.find(({ collection }) => collection === 'shoots')).toMatchObject({
    syncStatus: 'pending',
    record: expected,
  });
});
