import { readFileSync } from 'node:fs';

import { planFile } from './support';
import { sumBy } from '../../../src/domain/collections';
import { getDayPay } from '../../../src/domain/pay/dayPay';
import { selectDays, selectOwedSummary } from '../../../src/store/selectors';
import { buildState, DEFAULT_CLOCK } from '../../support/buildState';
import { FORMAT_2_DAYS } from '../../support/format2';
import { readCsv, sumColumnCents } from '../../support/readCsv';

const readFixture = (name) => readFileSync(`tests/fixtures/format2/${name}`, 'utf8');

async function importFixture(name) {
  const { records, profileChanges } = await planFile(readFixture(name));
  return buildState(records, profileChanges);
}

describe('the JSON export of version 2.0.0', () => {
  test('restores everything but its files', async () => {
    expect(await planFile(readFixture('export.json'))).toMatchObject({
      dayCount: 22,
      paymentCount: 11,
      skippedFileCount: 2,
      rowErrors: [],
      profileChanges: { workState: 'GA', agentCommissionPct: 10 },
      records: {
        expenses: [{ amountCents: 25000 }, { miles: 124.5 }],
        followUps: [{ note: 'Left a message' }],
        wardrobeItems: [{ name: 'Navy suit' }],
        contacts: [{ phone: '(404) 555-0142' }],
        goals: [{ targetCents: 500000 }],
        budgetCategories: [{ plannedCents: 180000 }],
      },
    });
  });

  test("keeps every day's gross", async () => {
    const expectedCents = Object.values(FORMAT_2_DAYS).flatMap((day) => day.grossCents ?? []);

    const days = selectDays(await importFixture('export.json'));

    expect(days.map((day) => getDayPay(day).grossCents).sort()).toEqual(expectedCents.sort());
  });
});

describe.each([
  { name: 'exportByDateWorked.csv', dayCount: 20 },
  { name: 'exportByDatePaid.csv', dayCount: 8 },
])('$name of version 2.0.0', ({ name, dayCount }) => {
  const rows = readCsv(readFixture(name));

  test('keeps its days and total gross', async () => {
    expect(await planFile(readFixture(name))).toMatchObject({
      dayCount,
      grossCents: sumColumnCents(rows, 'Gross'),
      rowErrors: [],
    });
  });

  test('keeps its total received', async () => {
    const { payments } = await importFixture(name);

    expect(sumBy(Object.values(payments), (payment) => payment.receivedCents)).toBe(
      sumColumnCents(rows, 'Received amount'),
    );
  });
});

test.each(['export.json', 'exportByDateWorked.csv', 'exportByDatePaid.csv'])(
  '%s of version 2.0.0 shows only the shortfall that was open',
  async (name) => {
    expect(selectOwedSummary(await importFixture(name), DEFAULT_CLOCK).shortCents).toBe(15000);
  },
);
