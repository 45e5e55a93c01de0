// Reads the CSV that src/domain/export/earningsCsv.js writes. Version 1.0.0 lacked its last columns.
import { requireValue } from './createRowReader';
import { readJobRow } from './jobRows';
import { clampNumber, PERCENT } from '../../arithmetic';
import { normalizeText } from '../../text';

const TAX_RATE_STEPS_PER_PERCENT = 100;
const PAYMENT_KINDS = new Map([
  ['residual', 'residual'],
  ['other income', 'other'],
]);
const TAX_FORMS = new Map([
  ['w-2', 'w2'],
  ['1099', '1099'],
  ['cash', 'cash'],
]);

/** Recovers the tax rate from the take-home estimate, so that estimated income stays as it was. */
function readTaxRate(row) {
  const [grossCents, takeHomeCents] = [row.readAmount('gross'), row.readAmount('takeHome')];
  if (!grossCents || takeHomeCents === null) {
    return {};
  }
  const taxRatePct = clampNumber(PERCENT * (1 - takeHomeCents / grossCents), 0, PERCENT);
  return {
    taxRatePct: Math.round(taxRatePct * TAX_RATE_STEPS_PER_PERCENT) / TAX_RATE_STEPS_PER_PERCENT,
  };
}

function readPaymentFields(row) {
  return {
    receivedCents: row.readAmount('received'),
    payStubGrossCents: row.readAmount('stubGross'),
    payerName: row.readPayerName(),
    taxForm: TAX_FORMS.get(normalizeText(row.getText('taxForm'))) ?? null,
    checkNumber: row.readName('checkNumber'),
    ...readTaxRate(row),
  };
}

/** A row without hours is income without a day or, if it has a role, a day's later payment. */
function readIncomeRow(row) {
  const receivedDate = requireValue(row.readDate('datePaid'), 'date_missing');
  const kind = PAYMENT_KINDS.get(normalizeText(row.getText('incomeType'))) ?? 'wages';
  return {
    rowNumber: row.rowNumber,
    title: row.readName('production'),
    date: receivedDate,
    fields: { kind, receivedDate, ...readPaymentFields(row) },
    workDate: row.isBlank('role') ? null : row.readDate('date'),
    grossCents: row.readAmount('gross') ?? 0,
  };
}

/** Returns a DayDraft or an IncomeDraft. Either also has `isShort`. */
export function readEarningsRow(row, options) {
  const isShort = row.readAmount('shortfall') > 0;
  if (row.isBlank('hours') && !row.isBlank('datePaid')) {
    return { ...readIncomeRow(row), isShort };
  }
  const draft = readJobRow(row, options);
  return {
    ...draft,
    isShort,
    fields: { ...draft.fields, notes: '' },
    payments: draft.payments.map((payment) => ({ ...payment, ...readPaymentFields(row) })),
  };
}

/** Adds each remainder to its day. One whose day was paid in another year's file stays income. */
export function combineEarningsRows(drafts) {
  const dayDrafts = [];
  const incomeDrafts = [];
  const dayIndexes = new Map();
  for (const draft of drafts) {
    const dayIndex = dayIndexes.get(`${draft.workDate}/${draft.title}`);
    if (draft.payments) {
      dayIndexes.set(`${draft.date}/${draft.title}`, dayDrafts.length);
      dayDrafts.push(draft);
    } else if (dayIndex === undefined) {
      incomeDrafts.push(draft);
    } else {
      const day = dayDrafts[dayIndex];
      dayDrafts[dayIndex] = {
        ...day,
        isShort: draft.isShort,
        fields: { ...day.fields, rateCents: day.fields.rateCents + draft.grossCents },
        payments: [...day.payments, draft.fields],
      };
    }
  }
  return { dayDrafts, incomeDrafts };
}
