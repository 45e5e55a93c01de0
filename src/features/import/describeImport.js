import { ImportError } from '../../domain/import/ImportError';
import {
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  MAX_UNPACKED_MEGABYTES,
  MAX_WORKBOOK_CELL_COUNT,
} from '../../domain/import/importLimits';
import { i18n } from '../../i18n';

const MAX_CELL_LENGTH = 40;

/** Collapses whitespace in `cell` and truncates it to `maxLength` characters. */
export function truncateCell(cell, maxLength = MAX_CELL_LENGTH) {
  const characters = [...cell.replace(/\s+/g, ' ')];
  return characters.slice(0, maxLength).join('') + (characters.length > maxLength ? '…' : '');
}

export function describeFileError(error) {
  return i18n.t(`importer.fileErrors.${error instanceof ImportError ? error.code : 'unreadable'}`, {
    ...error.details,
    maxFileMegabytes: MAX_FILE_MEGABYTES,
    maxUnpackedMegabytes: MAX_UNPACKED_MEGABYTES,
    maxRowCount: MAX_ROW_COUNT,
    maxColumnCount: MAX_COLUMN_COUNT,
    maxCellCount: MAX_WORKBOOK_CELL_COUNT,
  });
}

/** Returns the cause of a Plan's row error or warning. */
export function describeRowProblem({ code, value = '' }) {
  return i18n.t(`importer.rowProblems.${code}`, { value: truncateCell(value) });
}

/** "Row 8", or "2026, row 8" among several sheets. Null for an entry of a JSON export without one. */
export function describeRow({ sheetName, rowNumber }) {
  const key = sheetName ? 'sheetRow' : 'row';
  return rowNumber ? i18n.t(`importer.preview.${key}`, { sheetName, rowNumber }) : null;
}

function listContentParts({ dayCount, paymentCount, updateCount }) {
  const parts = Object.entries({ days: dayCount, checks: paymentCount, updates: updateCount })
    .filter(([, count]) => count > 0)
    .map(([name, count]) => i18n.t(`importer.${name}`, { count }));
  return parts.length > 0 ? parts : [i18n.t('importer.details')];
}

/** "137 days", or "2 checks" for an import without days. */
export function describeMainContent(counts) {
  return listContentParts(counts)[0];
}

/** "137 days and 52 checks" */
export function describeContent(counts) {
  const parts = listContentParts(counts);
  const last = parts.pop();
  return parts.length === 0 ? last : i18n.t('importer.list', { first: parts.join(', '), last });
}
