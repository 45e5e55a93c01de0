import { splitPlan } from '../../src/domain/import/planImport';
import { getDayPay } from '../../src/domain/pay/dayPay';
import { getImportAccount } from '../../src/features/import/getImportAccount';
import {
  selectDays,
  selectImports,
  selectOwedSummary,
  selectYearEarnings,
} from '../../src/store/selectors';
import { planFile } from '../domain/import/support';
import { DEFAULT_CLOCK } from '../support/buildState';
import { createTestClient } from '../support/createTestClient';
import { buildDay, buildRecords } from '../support/factories';
import { JOBS_CSV, RESIDUALS_CSV } from '../support/importFiles';

const HEADER = 'Date,Show,Gross,Amount paid,Balance,Paid on\n';

function planContent({ store }, content, config) {
  return planFile(content, { state: getImportAccount(store), config });
}

/** Imports `content` under an id of its own, with every difference accepted. */
async function importFile(client, content) {
  const { differences } = await planContent(client, content);
  const plan = await planContent(client, content, { updatedIds: differences.map(({ id }) => id) });
  for (const batch of splitPlan(plan)) {
    await client.actions.importBatch({ importId: content, fileName: 'jobs.csv' }, batch);
  }
  return plan;
}

async function undoImport({ store, actions }, content) {
  const { batchIds } = selectImports(store.getState()).find(({ importId }) => importId === content);
  for (const batchId of batchIds) {
    await actions.undoImportBatch(batchId);
  }
}

function getTotals({ store }) {
  const { grossCents, receivedCents } = selectYearEarnings(store.getState(), 2026);
  const owedCents = selectOwedSummary(store.getState(), DEFAULT_CLOCK).totalCents;
  return { paidCents: grossCents, receivedCents, owedCents };
}

test.each([
  JOBS_CSV,
  RESIDUALS_CSV,
  `${HEADER}5/4/26,A,600,200,400,\n5/5/26,B,250,0,250,\n5/6/26,C,250,250,0,`,
  `${HEADER}5/4/26,A,150,240,,5/18/26\n5/5/26,B,150,240,,5/18/26`,
  `${HEADER}5/4/26,A,150,400,,5/18/26`,
  'Date,Show,Rate,Days,Hours,Paid\n5/4/26,A,187/10,3,,y\n6/4/26,B,22/hr,,5,n',
])("the preview's totals are those of Earnings and Payments for file %#", async (content) => {
  const client = await createTestClient();

  const plan = await importFile(client, content);

  expect(plan).toMatchObject(getTotals(client));
  expect(await planContent(client, content)).toMatchObject({ differences: [], paymentCount: 0 });
});

describe('a file with corrected amounts', () => {
  const ORIGINAL = `${HEADER}5/4/26,Pine Ridge,200,170,0,5/18/26`;
  const CORRECTED = `${HEADER}5/4/26,Pine Ridge,260,220,0,5/18/26`;
  let client;
  beforeEach(async () => {
    client = await createTestClient();
    await importFile(client, ORIGINAL);
  });

  test('lists them, and writes nothing by default', async () => {
    const plan = await planContent(client, CORRECTED);

    expect(plan.differences.flatMap(({ amounts }) => amounts)).toEqual([
      { name: 'gross', fromCents: 20000, toCents: 26000 },
      { name: 'stubGross', fromCents: 20000, toCents: 26000 },
      { name: 'received', fromCents: 17000, toCents: 22000 },
    ]);
    expect(splitPlan(plan)).toEqual([]);
  });

  test('updates the day with its check', async () => {
    await importFile(client, CORRECTED);

    expect(getTotals(client)).toEqual({ paidCents: 26000, receivedCents: 22000, owedCents: 0 });
  });

  test('is undone', async () => {
    await importFile(client, CORRECTED);

    await undoImport(client, CORRECTED);

    expect(getTotals(client)).toEqual({ paidCents: 20000, receivedCents: 17000, owedCents: 0 });
  });

  test('keeps a later edit when it is undone', async () => {
    await importFile(client, CORRECTED);
    await client.actions.updateShoot(client.listRecords('shoots')[0].id, { rateCents: 30000 });

    await undoImport(client, CORRECTED);

    expect(client.listRecords('shoots')).toMatchObject([{ rateCents: 30000 }]);
  });

  test('corrects a residual instead of adding it again', async () => {
    await importFile(client, RESIDUALS_CSV);

    const plan = await importFile(
      client,
      RESIDUALS_CSV.replaceAll('$10.50,$8.00', '$15.50,$12.00'),
    );

    expect(plan).toMatchObject({ paymentCount: 0, updateCount: 1 });
  });
});

describe('a row for a day that was logged by hand', () => {
  const day = buildDay({ production: { title: 'Pine Ridge' }, shoot: { date: '2026-05-04' } });
  const hold = { ...day.shoot, id: buildDay().shoot.id, isTentative: true, wrapTime: null };
  const createClient = (shoots = [day.shoot]) =>
    createTestClient({ records: { ...buildRecords([day]), shoots } });
  const createFlatClient = () =>
    createClient([{ ...day.shoot, rateUnit: 'flat', rateCents: 175000 }]);
  const PAID_ROW = `${HEADER}5/4/26,Pine Ridge,1000,,,5/18/26`;

  test("takes the file's gross, with its bump as a part of it", async () => {
    const bump = { id: 'bump', label: 'Smoke', amountCents: 1400, isBaseRateAdjustment: false };
    const client = await createClient([{ ...day.shoot, adjustments: [bump] }]);

    await importFile(client, PAID_ROW);

    expect(getDayPay(selectDays(client.store.getState())[0]).grossCents).toBe(100000);
  });

  test('pays the worked day, not a hold of its date and rate', async () => {
    const { records } = await planContent(await createClient([hold, day.shoot]), PAID_ROW);

    expect(records.payments).toMatchObject([{ shootIds: [day.shoot.id] }]);
  });

  test('confirms a hold that it pays', async () => {
    const client = await createClient([hold]);

    await importFile(client, PAID_ROW);

    expect(client.listRecords('shoots')).toMatchObject([{ isTentative: false }]);
  });

  test.each([
    { title: 'Pine Ridge S2', gross: 1750, dayCount: 0 },
    { title: 'Pine Rigde', gross: 1750, dayCount: 0 },
    { title: 'PR', gross: 1750, dayCount: 0 },
    { title: 'Pine Ridge S2', gross: 900, dayCount: 1 },
    { title: 'Late Bus', gross: 1750, dayCount: 1 },
    { title: 'Wine Bridge', gross: 1750, dayCount: 1 },
  ])('titled $title at $gross adds $dayCount days', async ({ title, gross, dayCount }) => {
    const plan = await planContent(
      await createFlatClient(),
      `${HEADER}5/4/26,${title},${gross},,,`,
    );

    expect(plan.dayCount).toBe(dayCount);
    expect(plan.questions).toMatchObject(dayCount === 0 ? [{ name: 'isSameDay' }] : []);
  });

  test('under a similar title is added if the actor says that it is another job', async () => {
    const [client, content] = [await createFlatClient(), `${HEADER}5/4/26,Pine Ridge S2,1750,,,`];
    const [{ id }] = (await planContent(client, content)).questions;

    expect((await planContent(client, content, { answers: { [id]: false } })).dayCount).toBe(1);
  });
});
