import { splitPlan } from '../../src/domain/import/planImport';
import { getImportAccount } from '../../src/features/import/getImportAccount';
import {
  findOrCreateProduction,
  renameProduction,
} from '../../src/store/actions/productionActions';
import { selectImports, selectProfile } from '../../src/store/selectors';
import { planFile } from '../domain/import/support';
import { createTestClient } from '../support/createTestClient';
import { buildDay, buildRecords } from '../support/factories';
import { buildJobRows, JOBS_CSV, RESIDUALS_CSV } from '../support/importFiles';
import { runTestAction } from '../support/transactions';

const SOURCE = { importId: 'import-1', fileName: 'jobs.csv' };
const HEADER = 'Date,Show,Gross,Paid on\n';

async function importFile({ store, actions }, content, maxBatchCount = Infinity) {
  const plan = await planFile(content, { state: getImportAccount(store) });
  for (const batch of splitPlan(plan).slice(0, maxBatchCount)) {
    await actions.importBatch(SOURCE, batch);
  }
  return plan;
}

async function undoImport({ store, actions }) {
  for (const batchId of selectImports(store.getState())[0].batchIds) {
    await actions.undoImportBatch(batchId);
  }
}

function getImportedTables({ store }) {
  const { productions, shoots, payments } = store.getState();
  return { productions, shoots, payments };
}

describe('importing again', () => {
  test.each([JOBS_CSV, RESIDUALS_CSV])('adds nothing for the same file %#', async (content) => {
    const client = await createTestClient();
    await importFile(client, content);

    expect(splitPlan(await importFile(client, content))).toEqual([]);
  });

  test('adds the one new row of a longer file, wherever it is', async () => {
    const client = await createTestClient();
    await importFile(client, `${HEADER}5/4/26,Pine Ridge,100,`);

    await importFile(client, `${HEADER}5/4/26,Pine Ridge,50,\n5/4/26,Pine Ridge,100,`);

    expect(client.listRecords('shoots').map(({ rateCents }) => rateCents)).toEqual([10000, 5000]);
  });

  test('adds only the check of a row that has been paid since', async () => {
    const client = await createTestClient();
    await importFile(client, `${HEADER}5/4/26,Pine Ridge,100,`);

    const plan = await importFile(client, `${HEADER}5/4/26,Pine Ridge,100,5/18/26`);

    expect(plan).toMatchObject({ dayCount: 0, paymentCount: 1, newlyPaidCount: 1 });
  });

  test('recognizes a day that was moved and whose production was renamed', async () => {
    const client = await createTestClient();
    await importFile(client, JOBS_CSV);
    const [{ id, productionId }] = client.listRecords('shoots');
    await client.actions.updateShoot(id, { date: '2026-05-01' });
    await runTestAction(client, renameProduction, productionId, 'Pine Ridge, Season 2');

    expect(splitPlan(await importFile(client, JOBS_CSV))).toEqual([]);
  });

  test.each([
    { name: 'day', content: JOBS_CSV, collection: 'shoots' },
    { name: 'check', content: JOBS_CSV, collection: 'payments' },
    { name: 'residual', content: RESIDUALS_CSV, collection: 'payments' },
  ])('leaves out a $name that the actor deleted', async ({ content, collection }) => {
    const client = await createTestClient();
    await importFile(client, content);
    await client.actions.deleteRecord(collection, client.listRecords(collection)[0].id);

    const plan = await importFile(client, content);

    expect(plan).toMatchObject({ dayCount: 0, paymentCount: 0, deletedCount: 1 });
  });

  test('completes an interrupted import', async () => {
    const content = buildJobRows(400).join('\n');
    const [client, referenceClient] = [await createTestClient(), await createTestClient()];
    await importFile(referenceClient, content);
    await importFile(client, content, 1);

    await importFile(client, content);

    expect(getImportedTables(client)).toEqual(getImportedTables(referenceClient));
  });
});

test('an imported title gets the id of the same title typed on another device', async () => {
  const [client, otherClient] = [await createTestClient(), await createTestClient()];
  const { id } = await runTestAction(otherClient, findOrCreateProduction, 'PINE RIDGE');

  await importFile(client, JOBS_CSV);

  expect(client.store.getState().productions[id].title).toBe('Pine Ridge');
});

describe('undoImportBatch', () => {
  test('leaves only what the account had before', async () => {
    const day = buildDay({ production: { title: 'Pine Ridge' }, shoot: { date: '2026-05-04' } });
    const client = await createTestClient({ records: buildRecords([day]) });
    await importFile(client, JOBS_CSV);

    await undoImport(client);

    expect([...client.listRecords('shoots'), ...client.listRecords('payments')]).toEqual([
      { ...day.shoot, updatedAt: expect.any(String), changedAtByField: expect.any(Object) },
    ]);
  });

  test('lets the file be imported again', async () => {
    const client = await createTestClient();
    await importFile(client, JOBS_CSV);
    await undoImport(client);

    await importFile(client, JOBS_CSV);

    expect(selectImports(client.store.getState())).toMatchObject([
      { dayCount: 4, paymentCount: 2 },
    ]);
  });

  test("lets a corrected file replace a production's payroll company", async () => {
    const client = await createTestClient();
    await importFile(client, 'Date,Show,Gross,Payroll\n5/4/26,Pine Ridge,100,Crowd Scene');
    await undoImport(client);

    await importFile(client, 'Date,Show,Gross,Payroll\n5/4/26,Pine Ridge,100,Marquee');

    expect(client.listRecords('productions')).toMatchObject([{ payrollCompany: 'Marquee' }]);
  });

  test('deletes a later edit of the pay, which would otherwise return with its day', async () => {
    const client = await createTestClient();
    await importFile(client, JOBS_CSV);
    await client.actions.saveRecord('paychecks', {
      id: client.listRecords('shoots')[0].id,
      dueDays: 30,
    });

    await undoImport(client);

    expect(client.listRecords('paychecks')).toEqual([]);
  });

  test('resets the imported settings that the actor has not changed since', async () => {
    const client = await createTestClient();
    await client.actions.importBatch(SOURCE, {
      items: [],
      profileChanges: { taxRatePct: 30, agentCommissionPct: 10 },
    });
    await client.actions.updateProfile({ taxRatePct: 18 });

    await undoImport(client);

    expect(selectProfile(client.store.getState())).toMatchObject({
      taxRatePct: 18,
      agentCommissionPct: 0,
    });
  });
});
