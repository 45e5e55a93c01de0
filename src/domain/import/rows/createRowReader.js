import { isBlankCell, parseAmountCell } from './cells';
import { isDateWithoutYear, parseDateCell } from './dateCells';
import { getShareCents } from '../../arithmetic';
import { getYear } from '../../dates';
import { MAX_AMOUNT_CENTS, MAX_SHOOT_DATE, MAX_TEXT_LENGTH, MIN_DATE } from '../../limits';
import { ImportError } from '../ImportError';

/**
 * Reads the cells of one row by field or column index. A `read…` method returns null for a blank
 * cell, and throws an ImportError for one that it cannot read. `warnings` collects other problems.
 */
export function createRowReader(
  { rowNumber, cells, mergedCells },
  table,
  { isDayFirst, sheetName },
) {
  const { headers, columns } = table;
  const warnings = [];
  const getText = (field) => cells[columns[field] ?? field] ?? '';
  const getHeader = (field) => headers[columns[field] ?? field] ?? '';
  const isBlank = (field) => isBlankCell(getText(field));
  const example = { sheetName, rowNumber, production: getText('production') };
  const buildError = (code, field) => new ImportError(code, { value: getText(field) });

  /** Returns the date of `text` in the year of a sheet named "2026", or from `earliestDate` on. */
  function inferYear(text, earliestDate) {
    const year = earliestDate ? getYear(earliestDate) : Number(/^20\d\d$/.exec(table.name)?.[0]);
    const dates = [year, year + 1].map((value) => parseDateCell(`${text} ${value}`, isDayFirst));
    return dates.find((date) => date >= (earliestDate ?? '') && date !== null) ?? null;
  }

  /** `text` is the part of the cell that holds the date. */
  function readDate(field, { text = getText(field), earliestDate } = {}) {
    if (isBlankCell(text)) {
      return null;
    }
    const date =
      parseDateCell(text, isDayFirst) ??
      (isDateWithoutYear(text) ? inferYear(text, earliestDate) : null);
    if (date === null) {
      throw buildError(isDateWithoutYear(text) ? 'year_missing' : 'invalid_date', field);
    }
    if (date < MIN_DATE || date > MAX_SHOOT_DATE) {
      throw buildError('date_out_of_range', field);
    }
    return date;
  }

  function assertAmountInRange(cents, field) {
    if (cents < 0 || cents > MAX_AMOUNT_CENTS) {
      throw buildError(cents < 0 ? 'amount_not_positive' : 'amount_too_large', field);
    }
  }

  function readAmount(field) {
    if (isBlank(field)) {
      return null;
    }
    const cents = parseAmountCell(getText(field));
    if (cents === null) {
      throw buildError('invalid_amount', field);
    }
    assertAmountInRange(cents, field);
    // An amount in a merged cell is that of its rows together.
    const { index = 0, count = 1 } = mergedCells?.[columns[field]] ?? {};
    return getShareCents(cents, count, index);
  }

  function readName(field) {
    const name = getText(field).replace(/\s+/g, ' ');
    if (name.length > MAX_TEXT_LENGTH) {
      throw buildError('name_too_long', field);
    }
    return name || null;
  }

  /** Returns the details of a question about a cell. The answer applies to its whole column. */
  function describeCell(field) {
    const header = getHeader(field);
    return { ...example, header, value: getText(field), key: header };
  }

  return {
    describeCell,
    rowNumber,
    cells,
    headers,
    columns,
    warnings,
    example,
    getText,
    getHeader,
    isBlank,
    buildError,
    assertAmountInRange,
    readDate,
    readAmount,
    readName,
    readPayerName: () => (isBlank('payrollCompany') ? null : readName('payrollCompany')),
    addWarning: (code, field) => warnings.push({ rowNumber, code, value: getText(field) }),
  };
}

/** Returns `value`, or throws an ImportError with `code` if it is null. */
export function requireValue(value, code) {
  if (value === null) {
    throw new ImportError(code);
  }
  return value;
}
