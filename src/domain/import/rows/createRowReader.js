import { isBlankCell, parseAmountCell } from './cells';
import { isDateWithoutYear, parseDateCell } from './dateCells';
import { MAX_AMOUNT_CENTS, MAX_NOTE_LENGTH, MAX_TEXT_LENGTH } from '../../limits';
import { RECORD_DEFAULTS } from '../../recordDefaults';
import { validateShootTimes } from '../../times/timeValidation';
import { ImportError } from '../ImportError';

/** Cuts `text` to the length of a note, without splitting a surrogate pair. */
export function truncateNote(text) {
  return text.slice(0, MAX_NOTE_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

/**
 * Reads the cells of one row by field. A `read…` method returns null for a blank cell, and throws an
 * ImportError for one that it cannot read. `warnings` collects non-fatal problems.
 */
export function createRowReader({ rowNumber, cells }, { headers, columns, isDayFirst }) {
  const warnings = [];
  const getText = (field) => cells[columns[field]] ?? '';
  const isBlank = (field) => isBlankCell(getText(field));
  const buildError = (code, field) => new ImportError(code, { value: getText(field) });

  function readDate(field) {
    if (isBlank(field)) {
      return null;
    }
    const date = parseDateCell(getText(field).replace(/^(?:paid|yes)\W*(?:on )?/i, ''), isDayFirst);
    if (date === null) {
      throw buildError(isDateWithoutYear(getText(field)) ? 'year_missing' : 'invalid_date', field);
    }
    if (validateShootTimes({ ...RECORD_DEFAULTS.shoots, date, timeZone: 'UTC' }).length > 0) {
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
    return cents;
  }

  function readName(field) {
    const name = getText(field).replace(/\s+/g, ' ');
    if (name.length > MAX_TEXT_LENGTH) {
      throw buildError('name_too_long', field);
    }
    return name || null;
  }

  return {
    rowNumber,
    cells,
    headers,
    columns,
    warnings,
    getText,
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
