import { buildEarningsCsv } from '../../domain/payments/earningsCsv';
import { i18n } from '../../i18n';

const LABELS = {
  columns: i18n.t('payments.export.columns', { returnObjects: true }),
  roles: i18n.t('common.roles', { returnObjects: true }),
  statuses: i18n.t('payments.status', { returnObjects: true }),
};

/** Returns the argument of `sharing.shareFile` for the result of `listExportRows`. */
export function buildExportFile(rows, { year, yearBasis, today }) {
  const name =
    year === null
      ? i18n.t('payments.export.allTimeFileName')
      : i18n.t('payments.export.yearFileName', { year, yearBasis });
  return { name, mimeType: 'text/csv', content: buildEarningsCsv(rows, { today, labels: LABELS }) };
}
