export const PAGE_MARGIN_POINTS = 40;

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function renderValue(value) {
  if (value === null || value === undefined || value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value.markup ?? String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value, except its own results and arrays of them.
 * @returns {{ markup: string }}
 */
export function html(strings, ...values) {
  return { markup: strings.map((text, index) => text + renderValue(values[index])).join('') };
}
