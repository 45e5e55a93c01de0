import { requireValue, truncateNote } from './createRowReader';
import { groupBy } from '../../collections';
import { formatMoney } from '../../money';
import { getPayerKey } from '../../payments/payers';
import { normalizeText } from '../../text';

/**
 * @typedef {object} IncomeDraft A payment without a day.
 * @property {number} rowNumber
 * @property {?string} title
 * @property {string} date
 * @property {object} fields Payment fields.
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
function getCheckKey({ fields: { payerName, checkNumber, receivedDate, payStubGrossCents } }) {
  return [getPayerKey(payerName), receivedDate, checkNumber ?? payStubGrossCents].join('/');
}

/** Joins the rows of each check, all of which repeat its gross and net. */
export function combineResidualRows(drafts) {
  const incomeDrafts = [];
  const rowErrors = [];
  for (const group of groupBy(drafts, getCheckKey).values()) {
    const [first] = group;
    for (const { rowNumber, fields } of group) {
      if (fields.payStubGrossCents !== first.fields.payStubGrossCents) {
        rowErrors.push({ rowNumber, code: 'check_mismatch', value: String(first.rowNumber) });
      }
    }
    const hasOneTitle = group.every(
      ({ title }) => normalizeText(title) === normalizeText(first.title),
    );
    const note = truncateNote(group.map(({ fields }) => fields.note).join('\n'));
    incomeDrafts.push({
      ...first,
      title: hasOneTitle ? first.title : null,
      fields: { ...first.fields, note },
    });
  }
  return { incomeDrafts, rowErrors };
}
