import { i18n } from '.';

/** Joins the parts of a caption with the separator, and omits the empty ones. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(i18n.t('common.separator'));
}
