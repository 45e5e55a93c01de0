import { readFileSync } from 'node:fs';

import * as fastCheck from 'fast-check';

import { planFile } from './support';
import { CSV_LABELS } from '../../../src/common/export/csvLabels';
import { groupBy, sumBy } from '../../../src/domain/collections';
import { buildEarningsCsv, listExportRows } from '../../../src/domain/export/earningsCsv';
import { getDayPay } from '../../../src/domain/pay/dayPay';
import { pickRate, pickRules } from '../../../src/domain/shoots/payTerms';
import { buildDataExport } from '../../../src/features/profile/buildDataExport';
import { selectDays, selectExportSource, selectOwedSummary } from '../../../src/store/selectors';
import { buildState, DEFAULT_CLOCK } from '../../support/buildState';
import {
  buildDay,
  buildPayment,
  buildProduction,
  buildRecords,
  buildShoot,
  buildWardrobeItem,
  createTestId,
} from '../../support/factories';
import { historyArbitrary } from '../../support/historyArbitrary';
import { buildJobRows } from '../../support/importFiles';
import { readCsv, sumColumnCents } from '../../support/readCsv';
import { PROPERTY_OPTIONS } from '../support';

const ALL_TIME = { year: null, yearBasis: 'worked' };
const REIMBURSED = 'Per diem and reimbursements';
const FORMAT_1_JSON = readFileSync('tests/fixtures/format1/export.json');

function exportCsv(state, period = ALL_TIME) {
  const source = selectExportSource(state, DEFAULT_CLOCK);
  return buildEarningsCsv(listExportRows(source, period), source, CSV_LABELS);
}

function exportCsvByDatePaid(state) {
  return exportCsv(state, { year: 2026, yearBasis: 'paid' });
}

function exportJson(state) {
  return buildDataExport(state, { today: DEFAULT_CLOCK.today }).content;
}

async function importIntoNewAccount(content) {
  const { records, profileChanges } = await planFile(content);
  const addVersion = (record) => ({
    updatedAt: '2027-01-19T20:00:00.000Z',
    deletedAt: null,
    ...record,
  });
  const pairs = Object.entries(records).map(([name, items]) => [name, items.map(addVersion)]);
  return buildState(Object.fromEntries(pairs), profileChanges);
}

/** Sums the amounts in a Checks cell, for each date whose checks all state `word`. */
function sumListedCents(cell, word) {
  const pattern = new RegExp(`${word} ([\\d.]+)`);
  const groups = groupBy(cell.split('; '), (text) => text.split(',')[0]);
  return sumBy([...groups.values()], (texts) => {
    const cents = sumBy(texts, (text) => Math.round(pattern.exec(text)?.[1] * 100));
    return Number.isNaN(cents) ? 0 : cents;
  });
}

/** Sums each column. Where a row's total is blank, its known amounts are taken from Checks. */
function sumColumns(csv, columns) {
  const rows = readCsv(csv);
  return columns.map((column) => {
    const word = { 'Received amount': 'received', 'Stub gross': 'gross' }[column];
    const blankRows = rows.filter((row) => word && row[column] === '');
    return (
      sumColumnCents(rows, column) + sumBy(blankRows, (row) => sumListedCents(row.Checks, word))
    );
  });
}

function checkHistories(assertState) {
  const property = fastCheck.asyncProperty(historyArbitrary, (records) =>
    assertState(buildState(records)),
  );
  return fastCheck.assert(property, { ...PROPERTY_OPTIONS, numRuns: 200 });
}

describe('for any history', () => {
  test.each([
    {
      period: ALL_TIME,
      columns: ['Gross', 'Received amount', 'Stub gross', 'Shortfall', REIMBURSED],
    },
    {
      period: { year: 2026, yearBasis: 'paid' },
      columns: ['Received amount', 'Stub gross', REIMBURSED],
    },
  ])('importing the CSV of $period keeps the totals $columns', ({ period, columns }) =>
    checkHistories(async (state) => {
      const csv = exportCsv(state, period);
      fastCheck.pre(readCsv(csv).length > 0);

      const importedState = await importIntoNewAccount(csv);

      expect(sumColumns(exportCsv(importedState, period), columns)).toEqual(
        sumColumns(csv, columns),
      );
    }),
  );

  test('importing the JSON keeps every exported cell, what is owed and the expenses', () =>
    checkHistories(async (state) => {
      const describeState = (target) => [
        exportCsv(target),
        selectOwedSummary(target, DEFAULT_CLOCK),
        target.expenses,
      ];

      const importedState = await importIntoNewAccount(exportJson(state));

      expect(describeState(importedState)).toEqual(describeState(state));
    }));

  test.each([exportCsv, exportCsvByDatePaid, exportJson])(
    "the account's own %p adds nothing",
    (exportState) =>
      checkHistories(async (state) => {
        fastCheck.pre(readCsv(exportCsvByDatePaid(state)).length > 0);

        expect(await planFile(exportState(state), { state })).toMatchObject({
          dayCount: 0,
          paymentCount: 0,
          differences: [],
        });
      }),
  );
});

describe('the CSV by date paid', () => {
  const day = buildDay({
    shoot: { date: '2026-12-01' },
    payment: { receivedDate: '2026-12-15', payStubGrossCents: 160000 },
  });

  function exportWithRemainder(receivedDate, year) {
    const remainder = buildPayment({
      shootIds: [day.shoot.id],
      receivedDate,
      receivedCents: null,
      payStubGrossCents: 15000,
    });
    const state = buildState({ ...buildRecords([day]), payments: [...day.payments, remainder] });
    return { state, csv: exportCsv(state, { year, yearBasis: 'paid' }) };
  }

  test.each([
    { version: '3.0.0', gross: '1600.00' },
    { version: '2.0.0', gross: '1750.00' },
  ])('of version $version gives a short day its whole pay', async ({ gross }) => {
    const csv = exportCsv(buildState(buildRecords([day])), { year: 2026, yearBasis: 'paid' });

    const state = await importIntoNewAccount(csv.replace('Lights,1600.00', `Lights,${gross}`));

    expect(Object.values(state.shoots)).toMatchObject([{ rateCents: 175000 }]);
    expect(selectOwedSummary(state, DEFAULT_CLOCK).shortCents).toBe(15000);
  });

  test('gives one day with two checks for a remainder', async () => {
    const { csv } = exportWithRemainder('2026-12-29', 2026);

    expect(await planFile(csv)).toMatchObject({ dayCount: 1, paymentCount: 2, grossCents: 175000 });
  });

  test("keeps each check's year when the same days are exported for all time", async () => {
    const { state } = exportWithRemainder('2027-01-05', 2027);

    const { records } = await planFile(exportCsv(state));

    expect(records.payments).toMatchObject([
      { receivedDate: '2026-12-15', payStubGrossCents: 160000 },
      { receivedDate: '2027-01-05', payStubGrossCents: 15000 },
    ]);
  });

  test("gives only the income for a remainder whose day is in another year's file", async () => {
    const { csv } = exportWithRemainder('2027-01-05', 2027);

    expect(await planFile(csv)).toMatchObject({ dayCount: 0, paymentCount: 1, grossCents: 15000 });
  });

  test('does not add that remainder to the account that has it', async () => {
    const { csv, state } = exportWithRemainder('2027-01-05', 2027);

    expect((await planFile(csv, { state })).paymentCount).toBe(0);
  });
});

describe('a shortfall that is estimated from the amount received', () => {
  test.each([ALL_TIME, { year: 2027, yearBasis: 'paid' }])(
    'is still owed after importing the CSV by date $yearBasis',
    async (period) => {
      const day = buildDay({ payment: { receivedCents: 30000, isPartial: true } });

      const state = await importIntoNewAccount(exportCsv(buildState(buildRecords([day])), period));

      // $300 received at 25% is $400 of the day's $1,750.
      expect(Object.values(state.shoots)).toMatchObject([{ rateCents: 175000 }]);
      expect(selectOwedSummary(state, DEFAULT_CLOCK).shortCents).toBe(135000);
    },
  );
});

test('the CSV of a paid shoot and an unpaid fitting on one date adds no check', async () => {
  const day = buildDay({ payment: {} });
  const fitting = {
    ...day.shoot,
    id: buildDay().shoot.id,
    workType: 'fitting',
    callTime: '05:00',
    wrapTime: '06:00',
    mealBreaks: [],
  };
  const state = buildState({ ...buildRecords([day]), shoots: [day.shoot, fitting] });

  expect(await planFile(exportCsv(state), { state })).toMatchObject({
    dayCount: 0,
    paymentCount: 0,
    differences: [],
  });
});

describe('an account of 6,000 days', () => {
  let state;
  beforeAll(async () => {
    state = await importIntoNewAccount(buildJobRows(6000).join('\n'));
  });

  test.each([
    { exportState: exportJson, dayCount: 6000 },
    { exportState: exportCsv, dayCount: 6000 },
    // The checks of 2026 pay the days from December 21, 2025 to November 29, 2026.
    { exportState: exportCsvByDatePaid, dayCount: 344 },
  ])('imports its own $exportState', async ({ exportState, dayCount }) => {
    const plan = await planFile(exportState(state));

    expect([plan.dayCount, plan.paidCents]).toEqual([dayCount, dayCount * 21505]);
  });
});

describe('the JSON export', () => {
  test('keeps a hand-logged day of the same title and date as it is', async () => {
    const exportedDay = buildDay({ paycheck: { dueDays: 30 }, payment: { receivedCents: 100 } });
    const state = buildState(buildRecords([buildDay({ payment: {} })]));

    const { records } = await planFile(exportJson(buildState(buildRecords([exportedDay]))), {
      state,
    });

    expect(Object.values(records).flat()).toEqual([]);
  });

  test('restores only the settings that are still at their defaults', async () => {
    const json = exportJson(buildState({}, { taxRatePct: 30, agentCommissionPct: 10 }));

    const { profileChanges } = await planFile(json, { state: buildState({}, { taxRatePct: 18 }) });

    expect(profileChanges).toEqual({ agentCommissionPct: 10 });
  });

  test('leaves out the wardrobe of a deleted shoot', () => {
    const json = exportJson(buildState({ wardrobeItems: [buildWardrobeItem()] }));

    expect(JSON.parse(json).wardrobeItems).toEqual([]);
  });
});

describe('an export of version 1.0.0', () => {
  test('as CSV keeps its total gross', async () => {
    const plan = await planFile(readFileSync('tests/fixtures/format1/export.csv'));

    expect(plan).toMatchObject({
      dayCount: 8,
      paymentCount: 6,
      grossCents: 7 * 175000 + 248875,
      rowErrors: [],
    });
  });

  test('as JSON restores everything but its files', async () => {
    expect(await planFile(FORMAT_1_JSON)).toMatchObject({
      dayCount: 11,
      paymentCount: 6,
      skippedFileCount: 2,
      rowErrors: [],
      records: {
        followUps: [{ note: 'Left a message' }],
        wardrobeItems: [{ name: 'Navy suit' }],
        goals: [{ targetCents: 500000 }],
      },
    });
  });

  test('as JSON shows only the shortfall that was open', async () => {
    const state = await importIntoNewAccount(FORMAT_1_JSON);

    expect(selectOwedSummary(state, DEFAULT_CLOCK).shortCents).toBe(15000);
  });
});

describe('commercials, three-day rates, budget tiers and fees for a whole job', () => {
  const production = buildProduction();
  const THREE_DAY = { contractType: 'sag_aftra', rateUnit: 'three_day', rateCents: 315700 };
  const shoots = [
    {
      date: '2026-10-03',
      contractType: 'sag_aftra_commercial',
      roleType: 'background',
      rateCents: 34200,
    },
    ...['2026-10-05', '2026-10-06', '2026-10-07'].map((date) => ({ ...THREE_DAY, date })),
    {
      date: '2026-11-02',
      contractType: 'sag_aftra_low_budget',
      budgetTierPct: 20,
      rateCents: 25700,
    },
    {
      date: '2026-12-01',
      rateUnit: 'flat',
      rateCents: 150000,
      jobFeeId: createTestId(),
      jobFeeCents: 450000,
    },
  ].map((fields) => buildShoot({ productionId: production.id, wrapTime: '12:00', ...fields }));
  const state = buildState({ productions: [production], shoots });

  test.each([
    { format: 'CSV', exportState: exportCsv },
    { format: 'JSON', exportState: exportJson },
  ])('keep their gross through $format', async ({ exportState }) => {
    const days = selectDays(await importIntoNewAccount(exportState(state)));

    expect(days.map((day) => getDayPay(day).grossCents)).toEqual([
      68400, 105234, 105233, 105233, 25700, 150000,
    ]);
  });

  test('keep their terms through JSON', async () => {
    const days = selectDays(await importIntoNewAccount(exportJson(state)));

    expect(days.map(({ shoot }) => shoot)).toMatchObject(
      shoots.map((shoot) => ({
        ...pickRate(shoot),
        ...pickRules(shoot),
        jobFeeCents: shoot.jobFeeCents,
      })),
    );
  });
});
