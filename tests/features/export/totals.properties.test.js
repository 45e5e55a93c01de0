import * as fastCheck from 'fast-check';

import { CSV_LABELS } from '../../../src/common/export/csvLabels';
import { sumBy } from '../../../src/domain/collections';
import { buildEarningsCsv, listExportRows } from '../../../src/domain/export/earningsCsv';
import { selectIncome } from '../../../src/features/budget/budgetSelectors';
import {
  selectExportSource,
  selectGoalSummary,
  selectOwedSummary,
} from '../../../src/store/selectors';
import { PROPERTY_OPTIONS } from '../../domain/support';
import { buildState, DEFAULT_CLOCK } from '../../support/buildState';
import { historyArbitrary } from '../../support/historyArbitrary';
import { readCsv, sumColumnCents } from '../../support/readCsv';

const ALL_TIME = { year: null, yearBasis: 'worked' };

function checkStates(assertState) {
  const property = fastCheck.property(historyArbitrary, (records) => {
    assertState(buildState(records));
  });
  fastCheck.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
}

function exportRows(state, period, clock = DEFAULT_CLOCK) {
  const source = selectExportSource(state, clock);
  return readCsv(buildEarningsCsv(listExportRows(source, period), source, CSV_LABELS));
}

function exportRowsByDatePaid(state) {
  return [2026, 2027].flatMap((year) => exportRows(state, { year, yearBasis: 'paid' }));
}

describe('for any history, the CSV', () => {
  test('agrees with what Home and Payments say is owed', () => {
    checkStates((state) => {
      const rows = exportRows(state, ALL_TIME);
      const sumStatus = (status) =>
        sumColumnCents(
          rows.filter((row) => row.Status === status),
          'Gross',
        );

      expect(selectOwedSummary(state, DEFAULT_CLOCK)).toMatchObject({
        expectedCents: sumStatus('Expected'),
        overdueCents: sumStatus('Overdue'),
        shortCents: sumColumnCents(rows, 'Shortfall'),
      });
    });
  });

  test('agrees with what Home says was earned in January, on its last day', () => {
    const clock = { today: '2027-01-31', now: Date.parse('2027-01-31T20:00:00Z') };
    checkStates((state) => {
      const rows = exportRows(state, { year: 2027, yearBasis: 'worked' }, clock);

      expect(selectGoalSummary(state, clock).earnedCents).toBe(sumColumnCents(rows, 'Gross'));
    });
  });

  test("agrees with each month's income in Budget, unless that is an estimate", () => {
    checkStates((state) => {
      const rows = exportRowsByDatePaid(state);
      const { history } = selectIncome(state, '2027-01');

      for (const { month, incomeCents } of history.filter(({ isEstimate }) => !isEstimate)) {
        const monthRows = rows.filter((row) => row['Received date'].startsWith(month));
        expect(sumColumnCents(monthRows, 'Received amount')).toBe(incomeCents);
      }
    });
  });

  test('divides every stub and amount received to the cent by date paid', () => {
    checkStates((state) => {
      const rows = exportRowsByDatePaid(state);
      const payments = Object.values(state.payments).filter(
        ({ receivedDate }) => receivedDate !== null,
      );

      expect([sumColumnCents(rows, 'Stub gross'), sumColumnCents(rows, 'Received amount')]).toEqual(
        [
          sumBy(payments, (payment) => payment.payStubGrossCents ?? 0),
          sumBy(payments, (payment) => payment.receivedCents ?? 0),
        ],
      );
    });
  });
});
