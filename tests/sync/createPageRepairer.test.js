import { createOnlineClient } from './support';
import { selectShootRow } from '../../src/store/selectors';
import { PAYCHECK, PAYMENT, PRODUCTION, SHOOT } from '../store/support';
import { flushPromises } from '../support/clock';
import { buildPullPage } from '../support/createFakeApi';

const STALE_PAYCHECK = { ...PAYCHECK, grossCents: 100000 };

/** Resolves with a client that holds `SHOOT`. `pullPages` takes the records of each page. */
async function createClientWithPulls(records = { productions: [PRODUCTION], shoots: [SHOOT] }) {
  const { store, sync, routes } = await createOnlineClient(records);

  async function pullPages(...pages) {
    pages.forEach((pageRecords, index) =>
      routes['GET /sync'].mockReturnValueOnce(
        buildPullPage({ records: pageRecords, hasMore: index < pages.length - 1 }),
      ),
    );
    const hasSynced = await sync.syncNow();
    await flushPromises();
    return hasSynced;
  }

  const getRow = () => selectShootRow(store.getState(), SHOOT.id);
  return { pullPages, getRow, pushRoute: routes['POST /sync'] };
}

describe('a pull', () => {
  test('pushes nothing for a paycheck that matches its shoot', async () => {
    const { pullPages, pushRoute } = await createClientWithPulls();

    await pullPages({ paychecks: [PAYCHECK] });

    expect(pushRoute).not.toHaveBeenCalled();
  });

  test('recalculates a stale paycheck from an earlier page', async () => {
    const { pullPages, getRow } = await createClientWithPulls();

    await pullPages({ paychecks: [STALE_PAYCHECK] }, {});

    expect(getRow().paycheck.grossCents).toBe(175000);
  });

  test('keeps the amount of a paycheck whose payment is on a later page', async () => {
    const { pullPages, getRow } = await createClientWithPulls();

    await pullPages({ paychecks: [STALE_PAYCHECK] }, { paycheckPayments: [PAYMENT] });

    expect(getRow().paycheck).toEqual(STALE_PAYCHECK);
  });

  test('repairs one shoot at most three times', async () => {
    const { pullPages, pushRoute } = await createClientWithPulls();

    for (let pullIndex = 0; pullIndex < 5; pullIndex += 1) {
      await pullPages({ paychecks: [STALE_PAYCHECK] });
    }

    expect(pushRoute).toHaveBeenCalledTimes(3);
  });

  test('succeeds for a shoot whose times are invalid', async () => {
    const { pullPages } = await createClientWithPulls();

    expect(await pullPages({ shoots: [{ ...SHOOT, wrapTime: '06:00' }] })).toBe(true);
  });
});

describe('a pulled shoot without a production', () => {
  test('is titled with its date', async () => {
    const { pullPages, getRow } = await createClientWithPulls({});

    await pullPages({ shoots: [SHOOT] });

    expect(getRow().production.title).toBe(SHOOT.date);
  });

  test('gets a production that is older than the real one', async () => {
    const { pullPages, getRow } = await createClientWithPulls({});

    await pullPages({ shoots: [SHOOT] });

    expect(getRow().production.updatedAt).toBe('1970-01-01T00:00:00.000Z');
  });
});
