import Papa from 'papaparse';

import { findHeader } from './columns';
import { sumBy } from '../../collections';
import { unescapeCsvText } from '../../export/csv';
import { ImportError } from '../ImportError';
import { MAX_COLUMN_COUNT, MAX_HEADER_ROW_NUMBER, MAX_ROW_COUNT } from '../importLimits';

const DELIMITERS = [',', ';', '\t', '|'];
const EMPTY_ROW_CHARACTERS = `${DELIMITERS.join('')} \n`;

const hasContent = (cells) => cells.join('').trim() !== '';

/** Replaces Papa's delimiter detection, which fails when a title row precedes the header. */
function findDelimiter(text) {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    const cellCount = sumBy(data, (cells) => cells.length);
    return { delimiter, cellCount, nameCount: findHeader(data).nameCount };
  });
  candidates.sort(
    (first, second) => second.nameCount - first.nameCount || second.cellCount - first.cellCount,
  );
  return candidates[0].delimiter;
}

/** Removes the empty rows at the end, of which a spreadsheet app can save a million. */
function trimEmptyRows(text) {
  let index = text.length - 1;
  while (index >= 0 && EMPTY_ROW_CHARACTERS.includes(text[index])) {
    index -= 1;
  }
  const endIndex = text.indexOf('\n', index);
  return endIndex < 0 ? text : text.slice(0, endIndex);
}

/** Returns the Sheet rows of CSV or TSV text. */
export function readCsv(fileText) {
  const text = trimEmptyRows(fileText.replace(/\r+\n|\r/g, '\n'));
  const delimiter = findDelimiter(text);
  // Matches spaces before an opening quote, which would make Papa read the quote as cell text.
  const paddedQuotePattern = new RegExp(
    `([${delimiter}]) +"(?![${delimiter}\n]|$|"[^${delimiter}\n])`,
    'g',
  );
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text.replace(paddedQuotePattern, '$1"'), {
    delimiter,
    step({ data: cells, errors }) {
      rowNumber += 1;
      // After an unmatched quote, the following rows would be parsed as one cell.
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw new ImportError('unmatched_quote', { rowNumber });
      }
      if (hasContent(cells.slice(MAX_COLUMN_COUNT))) {
        throw new ImportError('too_many_columns', { rowNumber });
      }
      if (hasContent(cells)) {
        rows.push({ rowNumber, cells: cells.slice(0, MAX_COLUMN_COUNT) });
      }
      if (rows.length > MAX_ROW_COUNT) {
        throw new ImportError('too_many_rows');
      }
    },
  });
  return rows.map((row) => ({ ...row, cells: row.cells.map(unescapeCsvText) }));
}
