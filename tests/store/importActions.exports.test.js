import { CSV_LABELS } from '../../src/common/export/csvLabels';
import { buildEarningsCsv, listExportRows } from '../../src/domain/export/earningsCsv';
import { splitPlan } from '../../src/domain/import/planImport';
import { MAX_MEAL_COUNT } from '../../src/domain/limits';
import { divideJobFee } from '../../src/domain/shoots/jobFee';
import { getImportAccount } from '../../src/features/import/getImportAccount';
import { buildDataExport } from '../../src/features/profile/buildDataExport';
import { selectExportSource, selectProfile } from '../../src/store/selectors';
import { planFile } from '../domain/import/support';
import { buildState, DEFAULT_CLOCK } from '../support/buildState';
import { createTestClient } from '../support/createTestClient';
import {
  buildMealBreak,
  buildPaycheck,
  buildPayment,
  buildProduction,
  buildShoot,
  buildWrappedShoot,
  createTestId,
} from '../support/factories';
import { readCsv, sumColumnCents } from '../support/readCsv';

const ALL_TIME = { year: null, yearBasis: 'worked' };
const BY_DATE_PAID = { year: 2026, yearBasis: 'paid' };
const PRODUCTION = buildProduction({ title: 'Pine Ridge' });

const exportJson = (state) => buildDataExport(state, { today: DEFAULT_CLOCK.today }).content;

function exportCsv(state, period) {
  const source = selectExportSource(state, DEFAULT_CLOCK);
  return buildEarningsCsv(listExportRows(source, period), source, CSV_LABELS);
}

async function importIntoNewClient(content) {
  const client = await createTestClient();
  const plan = await planFile(content, { state: getImportAccount(client.store) });
  for (const batch of splitPlan(plan)) {
    await client.actions.importBatch({ importId: 'import-1', fileName: 'export' }, batch);
  }
  return client;
}

describe('a list that a merge left over its limit', () => {
  test('is imported whole in a shoot', async () => {
    const mealBreaks = Array.from({ length: MAX_MEAL_COUNT + 1 }, (_item, index) =>
      buildMealBreak(`${10 + index}:00`, `${10 + index}:30`),
    );
    const shoots = [buildWrappedShoot({ productionId: PRODUCTION.id, mealBreaks })];

    const client = await importIntoNewClient(
      exportJson(buildState({ productions: [PRODUCTION], shoots })),
    );

    expect(client.listRecords('shoots')).toMatchObject([{ mealBreaks }]);
  });

  test('is imported whole in the profile', async () => {
    const customStudioZones = Array.from({ length: 21 }, (_item, index) => ({
      id: createTestId(),
      name: `Zone ${index}`,
      lat: 34,
      lng: -118,
      radiusMiles: 30,
    }));

    const { store } = await importIntoNewClient(exportJson(buildState({}, { customStudioZones })));

    expect(selectProfile(store.getState()).customStudioZones).toEqual(customStudioZones);
  });
});

describe('an account with every kind of pay', () => {
  const invoiced = buildProduction({ title: 'Paper Moons', invoiceNetDays: 30 });
  const principal = { productionId: PRODUCTION.id, roleType: 'principal' };
  const threeDays = ['2026-05-04', '2026-05-05', '2026-05-06', '2026-05-07'].map((date) =>
    buildWrappedShoot({ ...principal, date, rateUnit: 'three_day', rateCents: 325300 }),
  );
  const jobFeeId = createTestId();
  const feeDays = divideJobFee(100000, 3).map((share, index) =>
    buildShoot({
      ...share,
      productionId: invoiced.id,
      date: `2026-06-0${index + 1}`,
      contractType: 'non_union',
      rateUnit: 'flat',
      jobFeeId,
    }),
  );
  const commercial = buildWrappedShoot({
    ...principal,
    date: '2026-07-11',
    contractType: 'sag_aftra_commercial',
    rateCents: 85520,
  });
  const mealless = buildWrappedShoot({
    productionId: PRODUCTION.id,
    date: '2026-08-03',
    mealBreaks: [],
    isMealUnanswered: true,
  });
  const buildCheck = (days, fields) =>
    buildPayment({
      productionId: days[0]?.productionId ?? PRODUCTION.id,
      shootIds: days.map(({ id }) => id),
      receivedDate: '2026-09-01',
      receivedCents: null,
      payStubGrossCents: null,
      ...fields,
    });
  const records = {
    productions: [PRODUCTION, invoiced],
    shoots: [...threeDays, ...feeDays, commercial, mealless],
    paychecks: [
      buildPaycheck({
        id: threeDays[0].id,
        reimbursements: [{ id: 'per-diem', label: 'Per diem', amountCents: 7500 }],
      }),
      buildPaycheck({ id: feeDays[0].id, invoiceNumber: '2026-007' }),
    ],
    payments: [
      buildCheck(threeDays, { receivedCents: 330000, payStubGrossCents: 400000 }),
      buildCheck(feeDays, { receivedCents: 100000, taxForm: '1099' }),
      buildCheck([], { kind: 'holding_fee', payStubGrossCents: 85520 }),
      buildCheck([], { kind: 'use_fee', payStubGrossCents: 210000, receivedCents: 160000 }),
      buildCheck([], { kind: 'reimbursement', receivedCents: 4200 }),
    ],
  };
  const state = buildState(records);

  test('has the same earnings CSV after an import of its JSON export', async () => {
    const { store } = await importIntoNewClient(exportJson(state));

    expect(exportCsv(store.getState(), ALL_TIME)).toBe(exportCsv(state, ALL_TIME));
  });

  test.each([ALL_TIME, BY_DATE_PAID])(
    'has the same totals after an import of its CSV for %j',
    async (period) => {
      const columns = [
        'Gross',
        'Take-home (estimated)',
        'Received amount',
        'Shortfall',
        'Per diem and reimbursements',
      ];
      const sumColumns = (csv) => columns.map((column) => sumColumnCents(readCsv(csv), column));
      const csv = exportCsv(state, period);

      const { store } = await importIntoNewClient(csv);

      expect(sumColumns(exportCsv(store.getState(), period))).toEqual(sumColumns(csv));
    },
  );

  test.each([ALL_TIME, BY_DATE_PAID])('finds nothing new in its own CSV for %j', async (period) => {
    expect(await planFile(exportCsv(state, period), { state })).toMatchObject({
      dayCount: 0,
      paymentCount: 0,
      differences: [],
      rowErrors: [],
    });
  });
});
