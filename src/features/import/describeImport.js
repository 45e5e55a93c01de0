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

/** "137 days", or "2 checks" for an import without days. */
export function describeMainContent({ dayCount, paymentCount }) {
  if (dayCount > 0) {
    return i18n.t('importer.days', { count: dayCount });
  }
  return paymentCount > 0
    ? i18n.t('importer.checks', { count: paymentCount })
    : i18n.t('importer.details');
}

/** "137 days and 52 checks" */
export function describeContent({ dayCount, paymentCount }) {
  const mainContent = describeMainContent({ dayCount, paymentCount });
  if (dayCount === 0 || paymentCount === 0) {
    return mainContent;
  }
  return i18n.t('importer.daysAndChecks', {
    days: mainContent,
    checks: i18n.t('importer.checks', { count: paymentCount }),
  });
}
