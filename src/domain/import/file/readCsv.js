import Papa from 'papaparse';

import { findHeader } from './columns';
import { sumBy } from '../../collections';
import { unescapeCsvText } from '../../export/csv';
import { ImportError } from '../ImportError';
import { MAX_HEADER_ROW_NUMBER } from '../importLimits';

const DELIMITERS = [',', ';', '\t', '|'];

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

/** Returns the rows of CSV or TSV text, empty ones included, so that an index gives a row number. */
export function readCsv(fileText) {
  const text = fileText.replace(/\r+\n|\r/g, '\n');
  const delimiter = findDelimiter(text);
  // Matches spaces before an opening quote, which would make Papa read the quote as cell text.
  const paddedQuotePattern = new RegExp(
    `([${delimiter}]) +"(?![${delimiter}\n]|$|"[^${delimiter}\n])`,
    'g',
  );
  const { data, errors } = Papa.parse(text.replace(paddedQuotePattern, '$1"'), {
    delimiter,
    transform: unescapeCsvText,
  });
  // After an unmatched quote, the following rows would be parsed as one cell.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw new ImportError('unmatched_quote', { rowNumber: quoteError.row + 1 });
  }
  return data;
}
