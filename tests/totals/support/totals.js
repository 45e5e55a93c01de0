// Reads each total from every screen and export that shows it, through the selectors that they use.
import { TITLES } from './steps';
import { CSV_LABELS } from '../../../src/common/export/csvLabels';
import { sumBy } from '../../../src/domain/collections';
import { listMonths } from '../../../src/domain/dates';
import { getClaimWeekStartDate } from '../../../src/domain/earnings/claimWeeks';
import { buildEarningsCsv, listExportRows } from '../../../src/domain/export/earningsCsv';
import { listMonthExpectedChecks } from '../../../src/domain/planning/budget';
import { selectBudget } from '../../../src/features/budget/budgetSelectors';
import { buildReportCsvs } from '../../../src/features/earnings/accountant/buildReportCsvs';
import { buildSummaryHtml } from '../../../src/features/earnings/accountant/buildSummaryHtml';
import { buildYearReport } from '../../../src/features/earnings/accountant/yearReport';
import {
  formatSectionTotal,
  selectPaymentSections,
} from '../../../src/features/payments/list/paymentSections';
import {
  selectProductionIncome,
  selectProductionTotals,
} from '../../../src/features/production/productionSelectors';
import { filterDayGroups } from '../../../src/features/shoots/month/describeMonth';
import { summarizeDays } from '../../../src/features/shoots/summarizeDays';
import * as selectors from '../../../src/store/selectors';
import { DEFAULT_CLOCK as CLOCK } from '../../support/buildState';
import { readCsv, sumColumnCents } from '../../support/readCsv';

const REIMBURSED_COLUMN = 'Per diem and reimbursements';
const YEARS = [2026, 2027];
const CLAIM_WEEK_COUNT = 56;
const CURRENT_MONTH = '2027-01';
const PLANNED_MONTHS = listMonths('2026-12', 5);

const sumGross = (items) => sumBy(items, (item) => item.grossCents);

/** Returns the cents of each dollar amount in `text`. */
function readAmounts(text) {
  return [...text.matchAll(/\$([\d,]+\.\d\d)/g)].map(([, digits]) =>
    Number(digits.replace(/\D/g, '')),
  );
}

function exportRows(state, year, yearBasis) {
  const source = selectors.selectExportSource(state, CLOCK);
  return readCsv(buildEarningsCsv(listExportRows(source, { year, yearBasis }), source, CSV_LABELS));
}

function sumRowGross(rows, isIncluded = () => true) {
  return sumColumnCents(rows.filter(isIncluded), 'Gross');
}

function sumProductionPages(state, field) {
  return sumBy(
    Object.keys(state.productions),
    (id) => selectProductionTotals(state, CLOCK, id)[field],
  );
}

function sumPaymentRows(state, isIncluded) {
  const items = selectPaymentSections(state, CLOCK).flatMap((section) => section.items);
  return readAmounts(
    formatSectionTotal(items.filter(isIncluded), selectors.selectLedger(state)),
  )[0];
}

function readOwedTotals(state) {
  const summary = selectors.selectOwedSummary(state, CLOCK);
  const forecast = selectors.selectForecast(state, CLOCK);
  const checks = selectors.selectExpectedChecks(state, CLOCK);
  const projectedChecks = selectors.selectProjectedChecks(state, CLOCK);
  const rows = exportRows(state, null, 'worked');
  const readStatus = (status) => ({
    home: sumGross(checks.filter((check) => check.status === status)),
    paymentsCard: summary[`${status}Cents`],
    paymentsList: sumPaymentRows(state, ({ type }) => type === status),
    csv: sumRowGross(rows, (row) => row.Status === CSV_LABELS.statuses[status]),
  });
  return {
    overdue: { ...readStatus('overdue'), forecast: forecast.overdueCents },
    expected: {
      ...readStatus('expected'),
      forecast: sumBy(forecast.weeks, (week) => week.workedCents),
    },
    short: {
      home: sumBy(selectors.selectShortChecks(state, CLOCK), (check) => check.shortfallCents),
      paymentsCard: summary.shortCents,
      paymentsList: sumPaymentRows(state, ({ type }) => type === 'short'),
      csv: sumColumnCents(rows, 'Shortfall'),
    },
    owed: {
      paymentsCard: summary.totalCents,
      productionPages: sumProductionPages(state, 'owedCents'),
    },
    'booked and unpaid': {
      forecast: sumBy(forecast.weeks, (week) => week.bookedCents),
      productionPages: sumProductionPages(state, 'bookedCents'),
    },
    'checks to come': {
      forecast: forecast.totalCents + forecast.overdueCents,
      budget: sumBy(PLANNED_MONTHS, (month) =>
        sumGross(listMonthExpectedChecks(projectedChecks, month, CLOCK.today)),
      ),
    },
  };
}

function readMonthTotals(state) {
  const goal = selectors.selectGoalSummary(state, CLOCK);
  const { workedDays, bookedDays } = filterDayGroups(
    {
      workedDays: selectors.selectEarnedDays(state, CLOCK),
      bookedDays: selectors.selectBookedDays(state, CLOCK),
      heldDays: [],
    },
    CURRENT_MONTH,
  );
  const rows = exportRows(state, 2027, 'worked');
  // The month view shows only days. A row without a role is income without a day.
  const incomeCents = sumRowGross(rows, (row) => row.Role === '');
  return {
    'earned this month': {
      home: goal.earnedCents,
      monthView: summarizeDays(workedDays).grossCents + incomeCents,
      earnings: sumGross(
        selectors
          .selectWorkedYear(state, CLOCK, 2027)
          .groups.month.filter(({ name }) => name === CURRENT_MONTH),
      ),
      csv: sumRowGross(rows),
    },
    'booked this month': {
      home: goal.bookedCents,
      monthView: summarizeDays(bookedDays).grossCents,
    },
  };
}

function readYearTotals(state, year) {
  const earnings = selectors.selectYearEarnings(state, year);
  const report = buildYearReport(state, CLOCK, year);
  const csvs = buildReportCsvs(report, []);
  const [pdfGrossCents, , pdfExpensesCents] = readAmounts(buildSummaryHtml(report, []));
  const checkRows = readCsv(csvs.checks);
  return {
    [`gross paid in ${year}`]: {
      earnings: earnings.grossCents,
      nextYearChart: sumBy(
        selectors.selectPreviousPaidYear(state, CLOCK, year + 1).monthlyCents,
        (cents) => cents,
      ),
      csv: sumRowGross(exportRows(state, year, 'paid')),
      accountantPdf: pdfGrossCents,
      accountantChecks: sumRowGross(checkRows),
      accountantDays: sumRowGross(readCsv(csvs.days)),
    },
    [`received in ${year}`]: {
      earnings: earnings.receivedCents + earnings.reimbursedCents,
      budget: sumBy(listMonths(`${year}-01`), (month) => selectBudget(state, month).incomeCents),
      paymentsList: sumPaymentRows(
        state,
        ({ type, payment }) => type === 'paid' && payment.receivedDate.startsWith(year),
      ),
      accountantChecks:
        sumRowGross(checkRows) -
        sumColumnCents(checkRows, 'Deductions') +
        sumColumnCents(checkRows, REIMBURSED_COLUMN),
    },
    [`reimbursed in ${year}`]: {
      earnings: earnings.reimbursedCents,
      csv: sumColumnCents(exportRows(state, year, 'paid'), REIMBURSED_COLUMN),
      accountantChecks: sumColumnCents(checkRows, REIMBURSED_COLUMN),
      accountantDays: sumColumnCents(readCsv(csvs.days), REIMBURSED_COLUMN),
    },
    [`reimbursed for work in ${year}`]: {
      earnings: sumBy(
        selectors.selectWorkedReimbursements(state, CLOCK, year),
        (entry) => entry.reimbursedCents,
      ),
      csv: sumColumnCents(exportRows(state, year, 'worked'), REIMBURSED_COLUMN),
    },
    [`expenses in ${year}`]: {
      expenses: selectors.selectYearSpending(state, year).totalCents,
      earnings: earnings.expensesCents,
      accountantPdf: pdfExpensesCents,
      accountantExpenses: sumColumnCents(readCsv(csvs.expenses), 'Amount'),
    },
  };
}

/** Sums the days and the income received in each claim week of `YEARS`, up to the current one. */
function sumClaimWeeks(state, weekStart) {
  const startDate = getClaimWeekStartDate(CLOCK.today, weekStart);
  return sumBy(
    selectors.selectClaimWeeks(state, CLOCK, startDate, CLAIM_WEEK_COUNT),
    (week) => sumGross(week.employers) + sumGross(week.receivedShares),
  );
}

function readWorkedTotals(state) {
  const years = YEARS.map((year) => selectors.selectWorkedYear(state, CLOCK, year));
  const readYear = (year, index) => [
    `gross worked in ${year}`,
    {
      earnings: years[index].grossCents,
      earningsByPayer: sumGross(years[index].groups.payer),
      nextYearChart: sumBy(
        selectors.selectPreviousWorkedYear(state, CLOCK, year + 1).monthlyCents,
        (cents) => cents,
      ),
      csv: sumRowGross(exportRows(state, year, 'worked')),
    },
  ];
  return {
    ...Object.fromEntries(YEARS.map(readYear)),
    'gross worked': {
      earnings: sumGross(years),
      sundayWeeks: sumClaimWeeks(state, 'sunday'),
      mondayWeeks: sumClaimWeeks(state, 'monday'),
    },
  };
}

function readProductionTotals(state) {
  const ledger = selectors.selectLedger(state);
  const groups = YEARS.flatMap(
    (year) => selectors.selectYearEarnings(state, year).groups.production,
  );
  const rows = YEARS.flatMap((year) => exportRows(state, year, 'paid'));
  const readTitle = (title) => {
    const id = selectors.selectProductionLookup(state).resolveId(title);
    return {
      productionPage:
        selectProductionTotals(state, CLOCK, id).paidCents +
        sumGross(selectProductionIncome(state, id).map(ledger.getCheck)),
      earnings: sumGross(groups.filter(({ name }) => name === title)),
      csv: sumRowGross(rows, (row) => row.Production === title),
    };
  };
  return Object.fromEntries(TITLES.map((title) => [`paid by ${title}`, readTitle(title)]));
}

/** Returns cents by total and by source, as in `{ overdue: { home: 40000, csv: 40000 } }`. */
export function readTotals(state) {
  return {
    ...readOwedTotals(state),
    ...readMonthTotals(state),
    ...Object.assign({}, ...YEARS.map((year) => readYearTotals(state, year))),
    ...readWorkedTotals(state),
    ...readProductionTotals(state),
  };
}
