import { i18n } from '.';

const SEPARATOR = i18n.t('common.separator');

/** Joins the parts of a caption with the separator, and omits the empty ones. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(SEPARATOR);
}
