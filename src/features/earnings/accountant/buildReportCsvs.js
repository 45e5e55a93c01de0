import { compareStrings, groupBy } from '../../../domain/collections';
import { buildCsv, escapeCsvText, formatCsvMoney } from '../../../domain/export/csv';
import { buildEarningsCsv, listExportRows } from '../../../domain/export/earningsCsv';
import { i18n } from '../../../i18n';
import { CSV_LABELS } from '../../export/csvLabels';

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
const MILEAGE_COLUMNS = ['date', 'miles', 'purpose', 'value'];
const COLUMN_LABELS = i18n.t('accountant.columns', { returnObjects: true });

function buildCheckCells(check, payerGroup) {
  const { payment } = check;
  const formatFlag = (isSet) => (isSet ? i18n.t('accountant.yes') : null);
  return {
    paid_date: payment.receivedDate,
    payer: escapeCsvText(payerGroup.name),
    tax_form: CSV_LABELS.taxForms[payerGroup.taxForm],
    income_type: CSV_LABELS.incomeTypes[payment.kind],
    production: escapeCsvText(check.production?.title),
    check_number: escapeCsvText(payment.checkNumber),
    gross: formatCsvMoney(check.grossCents),
    deductions: formatCsvMoney(check.grossCents - check.receivedCents),
    received: formatCsvMoney(check.receivedCents),
    gross_estimated: formatFlag(check.isGrossEstimated),
    received_estimated: formatFlag(check.isReceivedEstimated),
    note: escapeCsvText(payment.note),
  };
}

/** Each check takes its payer group's name and tax form, so a pivot table matches the summary. */
function listCheckRecords({ groups }) {
  return groups.payer
    .flatMap((group) => group.parts.map(({ check }) => buildCheckCells(check, group)))
    .sort((first, second) => compareStrings(first.paid_date, second.paid_date));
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

function buildTripCells({ trip, valueCents }) {
  return {
    date: trip.date,
    miles: trip.miles,
    purpose: escapeCsvText(trip.note),
    value: formatCsvMoney(valueCents),
  };
}

/** Returns the four CSV texts of a YearReport. `includedFiles` are its receipts in the archive. */
export function buildReportCsvs(report, includedFiles) {
  const { year, earnings, spending, exportSource } = report;
  const dayRows = listExportRows(exportSource, { year, yearBasis: 'paid' });
  return {
    checks: buildCsv(CHECK_COLUMNS, COLUMN_LABELS, listCheckRecords(earnings)),
    days: buildEarningsCsv(dayRows, exportSource, CSV_LABELS),
    expenses: buildCsv(EXPENSE_COLUMNS, COLUMN_LABELS, listExpenseRecords(report, includedFiles)),
    mileage: buildCsv(
      MILEAGE_COLUMNS,
      COLUMN_LABELS,
      spending.mileageLog.entries.map(buildTripCells),
    ),
  };
}
