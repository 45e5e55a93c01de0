import * as fastCheck from 'fast-check';

import { groupBy, sumBy } from '../../../src/domain/collections';
import { buildReportCsvs } from '../../../src/features/earnings/accountant/buildReportCsvs';
import { buildSummaryHtml } from '../../../src/features/earnings/accountant/buildSummaryHtml';
import { buildYearReport } from '../../../src/features/earnings/accountant/yearReport';
import { PROPERTY_OPTIONS } from '../../domain/support';
import { buildState, DEFAULT_CLOCK } from '../../support/buildState';
import { historyArbitrary } from '../../support/historyArbitrary';
import { readCsv, sumColumnCents } from '../../support/readCsv';

const TABLE_HEADINGS = [
  'Income by payer',
  'Income by production',
  'Income by state',
  'Income by month',
];

function checkReports(assertReport) {
  const property = fastCheck.property(
    historyArbitrary,
    fastCheck.constantFrom(2026, 2027),
    (records, year) => {
      assertReport(buildYearReport(buildState(records), DEFAULT_CLOCK, year), records);
    },
  );
  fastCheck.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
}

/** Returns the cents of each dollar amount in `markup`. */
function readAmounts(markup) {
  return [...markup.matchAll(/(−?)\$([\d,.]+)/g)].map(
    ([, sign, digits]) => (sign ? -1 : 1) * Number(digits.replace(/\D/g, '')),
  );
}

/** Returns the sum of one amount column of the PDF's table under `heading`, and its printed total. */
function readTableColumn(markup, heading, columnIndex) {
  const table = markup.split(`<h2>${heading}</h2>`)[1]?.split('</table>')[0] ?? '';
  const amounts = table.split('</tr>').flatMap((row) => readAmounts(row)[columnIndex] ?? []);
  return {
    sumCents: sumBy(amounts.slice(0, -1), (cents) => cents),
    totalCents: amounts.at(-1) ?? 0,
  };
}

describe("a year's report of any history", () => {
  test('has the sum of the stubs as its gross when every check has one', () => {
    checkReports(({ earnings, year }, records) => {
      const payments = records.payments.filter(({ receivedDate }) =>
        receivedDate?.startsWith(year),
      );
      fastCheck.pre(payments.every(({ payStubGrossCents }) => payStubGrossCents !== null));

      expect(earnings.grossCents).toBe(sumBy(payments, (payment) => payment.payStubGrossCents));
    });
  });

  test("has the screen's gross by payer, production, state and month", () => {
    checkReports(({ earnings }) => {
      const totals = Object.values(earnings.groups).map((groups) =>
        sumBy(groups, (group) => group.grossCents),
      );

      expect(totals).toEqual(Array(4).fill(earnings.grossCents));
    });
  });

  test("leads the PDF with the screen's four figures", () => {
    checkReports((report) => {
      const { grossCents, deductionsCents, expensesCents } = report.earnings;

      expect(readAmounts(buildSummaryHtml(report, [])).slice(0, 4)).toEqual([
        grossCents,
        deductionsCents,
        expensesCents,
        grossCents - deductionsCents - expensesCents,
      ]);
    });
  });

  test("has PDF tables whose rows add up to the screen's figures", () => {
    checkReports((report) => {
      const { grossCents, deductionsCents, expensesCents } = report.earnings;
      const markup = buildSummaryHtml(report, []);
      const expectColumn = (heading, columnIndex, cents) =>
        expect(readTableColumn(markup, heading, columnIndex)).toEqual({
          sumCents: cents,
          totalCents: cents,
        });

      for (const heading of TABLE_HEADINGS) {
        expectColumn(heading, 0, grossCents);
        expectColumn(heading, 1, deductionsCents);
      }
      expectColumn('Expenses by category', 0, expensesCents);
    });
  });

  test("has CSVs that add up to the screen's figures", () => {
    checkReports((report) => {
      const { checks, expenses, mileage } = buildReportCsvs(report, []);

      expect({
        ...report.earnings,
        mileageCents: report.spending.mileageLog.valueCents ?? 0,
      }).toMatchObject({
        grossCents: sumColumnCents(readCsv(checks), 'Gross'),
        deductionsCents: sumColumnCents(readCsv(checks), 'Deductions'),
        expensesCents: sumColumnCents(readCsv(expenses), 'Amount'),
        mileageCents: sumColumnCents(readCsv(mileage), 'Value at the IRS rate'),
      });
    });
  });

  test("has a days CSV that adds up to the screen's gross of each state", () => {
    checkReports((report) => {
      const rowsByState = groupBy(
        readCsv(buildReportCsvs(report, []).days).filter(
          (row) => row['Income type'] !== 'Per diem or reimbursement',
        ),
        (row) => row.State || null,
      );
      const csvTotals = [...rowsByState].map(([state, rows]) => [
        state,
        sumColumnCents(rows, 'Gross'),
      ]);

      expect(new Map(csvTotals)).toEqual(
        new Map(report.earnings.groups.state.map(({ name, grossCents }) => [name, grossCents])),
      );
    });
  });
});
