import { i18n } from '.';

const SEPARATOR = i18n.t('common.separator');
const NO_BREAK_SPACE = '\u00a0';
// A longer part may not fit on one line of a narrow row.
const MAX_UNBROKEN_LENGTH = 12;

/** Joins the parts of a caption with the separator, and omits the empty ones. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(SEPARATOR);
}

/** Adds no-break spaces to a joined caption, so that it wraps between its short parts, such as dates. */
export function protectShortDetails(caption) {
  if (caption.includes('\n')) {
    return caption.split('\n').map(protectShortDetails).join('\n');
  }
  if (!caption.includes(SEPARATOR)) {
    return caption;
  }
  return caption
    .split(SEPARATOR)
    .map((part) =>
      part.length > MAX_UNBROKEN_LENGTH ? part : part.replaceAll(' ', NO_BREAK_SPACE),
    )
    .join(SEPARATOR.replace(' ', NO_BREAK_SPACE));
}
