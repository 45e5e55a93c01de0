/** @param {number | string} instant Epoch milliseconds or ISO 8601. */
export function formatInstant(instant) {
  return new Date(instant).toLocaleString('en-US', { dateStyle: 'medium', timeStyle: 'short' });
}
