import { getDayPay } from '../../src/domain/pay/dayPay';
import { RECORD_SCHEMAS } from '../../src/store/collections';
import {
  selectDay,
  selectIsReady,
  selectLedger,
  selectUploadState,
} from '../../src/store/selectors';
import { SESSION_KEY } from '../../src/sync/createSessionManager';
import { buildAccount, buildAuthSession } from '../support/accounts';
import { bookDayPerRateRow } from '../support/bookDayPerRateRow';
import { startTestClient } from '../support/createTestClient';
import { createTestServices } from '../support/createTestServices';
import {
  FORMAT_2_CHECKS,
  FORMAT_2_DAYS,
  FORMAT_2_UNSENT_IDS,
  FORMAT_2_USER,
  getFormat2Texts,
  listFormat2Entries,
} from '../support/format2';

const listNamed = (results) => Object.entries(results).map(([name, item]) => ({ name, ...item }));
const LIVE_DAYS = listNamed(FORMAT_2_DAYS).filter(({ grossCents }) => grossCents !== null);

async function launchUpgradedApp() {
  const services = createTestServices();
  services.device.setOnline(false);
  await services.storage.setMany(getFormat2Texts());
  const authSession = buildAuthSession(buildAccount(FORMAT_2_USER));
  await services.secureStorage.setItem(SESSION_KEY, JSON.stringify(authSession));
  return startTestClient(services);
}

function getGrossCents(store, shootId) {
  return getDayPay(selectDay(store.getState(), shootId)).grossCents;
}

describe('an offline launch on format 2 data', () => {
  test('is ready without a sync', async () => {
    const { store } = await launchUpgradedApp();

    expect(selectIsReady(store.getState())).toBe(true);
  });

  test('keeps every stored value, sync status and unsent edit', async () => {
    const { store } = await launchUpgradedApp();

    for (const entry of listFormat2Entries()) {
      expect(store.getEntry(entry.collection, entry.record.id)).toMatchObject(entry);
    }
  });

  test('opens every record in a valid current shape', async () => {
    const { store } = await launchUpgradedApp();

    expect(store.listEntries()).toHaveLength(61);
    for (const { collection, record } of store.listEntries()) {
      expect(RECORD_SCHEMAS[collection].parse(record)).toEqual(record);
    }
  });

  test.each(LIVE_DAYS)('keeps the gross of the day "$name"', async ({ id, grossCents }) => {
    const { store } = await launchUpgradedApp();

    expect(getGrossCents(store, id)).toBe(grossCents);
  });

  test("keeps every day's gross after an edit of its notes", async () => {
    const { store, actions } = await launchUpgradedApp();

    for (const { id } of LIVE_DAYS) {
      await actions.updateShoot(id, { notes: 'Bring boots' });
    }

    expect(LIVE_DAYS.map((day) => ({ ...day, grossCents: getGrossCents(store, day.id) }))).toEqual(
      LIVE_DAYS,
    );
  });

  test.each(listNamed(FORMAT_2_CHECKS))(
    'keeps the amounts of the check "$name"',
    async ({ id, receivedCents, shortfallCents, dismissedCents }) => {
      const state = (await launchUpgradedApp()).store.getState();

      const check = selectLedger(state).getCheck(state.payments[id]);

      expect(check).toMatchObject({ receivedCents, shortfallCents, dismissedCents });
    },
  );

  test('keeps a queued file pending', async () => {
    const { store } = await launchUpgradedApp();

    expect(selectUploadState(store.getState(), FORMAT_2_UNSENT_IDS.queuedFile)).toBe('pending');
  });

  test('books a day at its rate under each contract and role of the cached rates', async () => {
    const client = await launchUpgradedApp();

    const grossCents = await bookDayPerRateRow(client, 150000);

    expect(new Set(grossCents)).toEqual(new Set([150000]));
  });
});
