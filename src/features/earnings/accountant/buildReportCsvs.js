import { CSV_LABELS } from '../../../common/export/csvLabels';
import { compareStrings, groupBy } from '../../../domain/collections';
import { listCheckShares } from '../../../domain/earnings/receivedChecks';
import { buildCsv, escapeCsvText, formatCsvMoney } from '../../../domain/export/csv';
import { i18n } from '../../../i18n';

const CHECK_COLUMNS = [
  'paid_date',
  'payer',
  'tax_form',
  'income_type',
  'production',
  'check_number',
  'gross',
  'deductions',
  'received',
  'gross_estimated',
  'received_estimated',
  'note',
  'reimbursed',
];
const DAY_COLUMNS = [
  'work_date',
  'production',
  'role',
  'state',
  'paid_date',
  'payer',
  'income_type',
  'check_number',
  'gross',
  'deductions',
  'received',
  'gross_estimated',
  'received_estimated',
  'reimbursed',
];
const EXPENSE_COLUMNS = [
  'date',
  'category',
  'amount',
  'note',
  'production',
  'receipts',
  'missing_receipts',
];
const MILEAGE_COLUMNS = ['date', 'miles', 'purpose', 'value', 'cents_per_mile'];
const COLUMN_LABELS = i18n.t('accountant.columns', { returnObjects: true });

/** Returns the amount cells of a check or of one of its shares. */
function buildAmountCells({ grossCents, receivedCents, reimbursedCents }) {
  return {
    gross: formatCsvMoney(grossCents),
    deductions: formatCsvMoney(grossCents - receivedCents),
    received: formatCsvMoney(receivedCents),
    reimbursed: formatCsvMoney(reimbursedCents),
  };
}

/** Uses the name and tax form of `payerGroup`, so that totals by payer match the summary PDF. */
function buildCheckCells(check, payerGroup) {
  const { payment } = check;
  const formatFlag = (isSet) => (isSet ? CSV_LABELS.yes : null);
  return {
    paid_date: payment.receivedDate,
    payer: escapeCsvText(payerGroup.name),
    tax_form: CSV_LABELS.taxForms[payerGroup.taxForm],
    income_type: CSV_LABELS.incomeTypes[payment.kind],
    production: escapeCsvText(check.production?.title),
    check_number: escapeCsvText(payment.checkNumber),
    ...buildAmountCells(check),
    gross_estimated: formatFlag(check.isGrossEstimated),
    received_estimated: formatFlag(check.isReceivedEstimated),
    note: escapeCsvText(payment.note),
  };
}

function buildDayCells(day, getWorkState) {
  return {
    work_date: day.shoot.date,
    production: escapeCsvText(day.production.title),
    role: CSV_LABELS.roles[day.shoot.roleType],
    state: getWorkState(day),
  };
}

function compareReceivedDates(first, second) {
  return compareStrings(first.payment.receivedDate, second.payment.receivedDate);
}

/** Returns the cells of each check, and of each of its shares. Both add up to the year's totals. */
function listIncomeRecords({ earnings, getWorkState }) {
  const payerGroupsByCheck = new Map(
    earnings.groups.payer.flatMap((group) => group.parts.map(({ check }) => [check, group])),
  );
  const checks = [
    ...new Set([...earnings.parts.map(({ check }) => check), ...earnings.reimbursedChecks]),
  ];
  return checks.sort(compareReceivedDates).map((check) => {
    // A reimbursement that arrived alone is in no group.
    const checkCells = buildCheckCells(
      check,
      payerGroupsByCheck.get(check) ?? { name: check.payerName },
    );
    const shareCells = listCheckShares(check).map((share) => ({
      ...checkCells,
      ...buildAmountCells(share),
      ...(share.day && buildDayCells(share.day, getWorkState)),
    }));
    return { checkCells, shareCells };
  });
}

function listExpenseRecords({ spending, receiptFiles, getProductionTitle }, includedFiles) {
  const filesByExpense = groupBy(receiptFiles, (file) => file.expense);
  const joinNames = (files) => files.map(({ name }) => name).join(i18n.t('earnings.listSeparator'));
  return spending.expenses.map((expense) => {
    const files = filesByExpense.get(expense) ?? [];
    return {
      date: expense.date,
      category: i18n.t(`expenses.categories.${expense.category}`),
      amount: formatCsvMoney(expense.amountCents),
      note: escapeCsvText(expense.note),
      production: escapeCsvText(getProductionTitle(expense)),
      receipts: joinNames(files.filter((file) => includedFiles.includes(file))),
      missing_receipts: joinNames(files.filter((file) => !includedFiles.includes(file))),
    };
  });
}

function buildTripCells({ trip, centsPerMile, valueCents }) {
  return {
    date: trip.date,
    miles: trip.miles,
    purpose: escapeCsvText(trip.note),
    value: formatCsvMoney(valueCents),
    cents_per_mile: centsPerMile,
  };
}

/** Returns the four CSV texts of a YearReport. `includedFiles` are its receipts in the archive. */
export function buildReportCsvs(report, includedFiles) {
  const incomeRecords = listIncomeRecords(report);
  return {
    checks: buildCsv(
      CHECK_COLUMNS,
      COLUMN_LABELS,
      incomeRecords.map(({ checkCells }) => checkCells),
    ),
    days: buildCsv(
      DAY_COLUMNS,
      COLUMN_LABELS,
      incomeRecords.flatMap(({ shareCells }) => shareCells),
    ),
    expenses: buildCsv(EXPENSE_COLUMNS, COLUMN_LABELS, listExpenseRecords(report, includedFiles)),
    mileage: buildCsv(
      MILEAGE_COLUMNS,
      COLUMN_LABELS,
      report.spending.mileageLog.entries.map(buildTripCells),
    ),
  };
}
