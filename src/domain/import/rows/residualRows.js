import { requireValue } from './createRowReader';
import { groupBy, sumBy } from '../../collections';
import { MAX_NOTE_LENGTH } from '../../limits';
import { formatMoney } from '../../money';
import { getPayerKey } from '../../payments/payers';
import { normalizeText, truncateText } from '../../text';

/**
 * @typedef {object} IncomeDraft A payment without a day.
 * @property {number} rowNumber
 * @property {?string} title
 * @property {string} date
 * @property {object} fields Payment fields.
 * @property {boolean} [isDayShare] It is one day's share of a check for wages.
 */

const PAYER_CODE_PATTERN = / ?\(\d+\)$/;
const TRAILING_ARTICLE_PATTERN = /^(.*), (the|an?)$/i;
const EPISODE_SEPARATOR = ' / ';

/** Returns an IncomeDraft for the whole check, noting the share of this row's title. */
export function readResidualRow(row) {
  const date = requireValue(row.readDate('date'), 'date_missing');
  const titleParts = (row.readName('production') ?? '')
    .split(EPISODE_SEPARATOR)
    .map((part) => part.replace(TRAILING_ARTICLE_PATTERN, '$2 $1'));
  const shareCents = row.readAmount('titleGross');
  const payerName = row.readPayerName() ?? row.readName('company');
  return {
    rowNumber: row.rowNumber,
    title: titleParts[0] || null,
    date,
    shareCents: shareCents ?? 0,
    fields: {
      kind: 'residual',
      receivedDate: date,
      payStubGrossCents: requireValue(row.readAmount('gross'), 'gross_missing'),
      receivedCents: row.readAmount('received'),
      payerName: payerName?.replace(PAYER_CODE_PATTERN, '') || null,
      // A spreadsheet drops leading zeros, and the check must stay the same check.
      checkNumber: row.readName('checkNumber')?.replace(/^0+(?=.)|,|\.0+$/g, '') ?? null,
      note: [titleParts.join(EPISODE_SEPARATOR), shareCents !== null && formatMoney(shareCents)]
        .filter(Boolean)
        .join(': '),
    },
  };
}

// Check numbers repeat across payroll houses, and over the years within one.
function getPaymentKey({ fields }, field) {
  return [getPayerKey(fields.payerName), fields.receivedDate, fields[field]].join('/');
}

/** Returns true if the shares sum to the gross, within one cent of rounding per share. */
function hasAllShares(drafts) {
  const shareCents = sumBy(drafts, (draft) => draft.shareCents);
  return Math.abs(shareCents - drafts[0].fields.payStubGrossCents) <= drafts.length;
}

/** Groups rows by check number, or by gross where a blank or mistyped number would split one. */
function groupPaymentRows(drafts) {
  const groups = [
    ...groupBy(drafts, (draft) =>
      draft.fields.checkNumber === null ? draft : getPaymentKey(draft, 'checkNumber'),
    ).values(),
  ];
  const isSeparatePayment = (group) => hasAllShares(group) || listGrossErrors(group).length > 0;
  const unmatchedDrafts = groups.filter((group) => !isSeparatePayment(group)).flat();
  return [
    ...groups.filter(isSeparatePayment),
    ...groupBy(unmatchedDrafts, (draft) => getPaymentKey(draft, 'payStubGrossCents')).values(),
  ];
}

function combinePaymentRows(drafts) {
  const [first] = drafts;
  const hasOneTitle = drafts.every(
    ({ title }) => normalizeText(title) === normalizeText(first.title),
  );
  const note = truncateText(drafts.map(({ fields }) => fields.note).join('\n'), MAX_NOTE_LENGTH);
  return { ...first, title: hasOneTitle ? first.title : null, fields: { ...first.fields, note } };
}

function listGrossErrors([first, ...drafts]) {
  return drafts
    .filter(({ fields }) => fields.payStubGrossCents !== first.fields.payStubGrossCents)
    .map(({ rowNumber }) => ({
      rowNumber,
      code: 'check_mismatch',
      value: String(first.rowNumber),
    }));
}

/** Joins the rows of each check, all of which repeat its gross and net. */
export function combineResidualRows(drafts, { addError, addWarning }) {
  const groups = groupPaymentRows(drafts);
  groups.flatMap(listGrossErrors).forEach(addError);
  for (const [{ rowNumber }] of groups.filter((group) => !hasAllShares(group))) {
    addWarning({ rowNumber, code: 'shares_mismatch' });
  }
  return { incomeDrafts: groups.map(combinePaymentRows) };
}
