import { i18n } from '../../i18n';

/** The `labels` that the CSV builders of src/domain/export take. */
export const CSV_LABELS = {
  columns: i18n.t('csvExport.columns', { returnObjects: true }),
  statuses: i18n.t('csvExport.statuses', { returnObjects: true }),
  incomeTypes: i18n.t('csvExport.incomeTypes', { returnObjects: true }),
  taxForms: i18n.t('csvExport.taxForms', { returnObjects: true }),
  yes: i18n.t('accountant.yes'),
  roles: i18n.t('common.roles', { returnObjects: true }),
};
