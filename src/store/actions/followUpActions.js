import { saveFormEdit } from './recordActions';
import { getClockTimeInZone, getDateInZone, getTimestamp } from '../../domain/dates';

// The form asks only for a date. The current time of day keeps one date's entries in order.
function getInstantOnDate(date, now, timeZone) {
  const isToday = date === getDateInZone(now, timeZone);
  const timestamp = isToday ? now : getTimestamp(date, getClockTimeInZone(now, timeZone), timeZone);
  return new Date(timestamp).toISOString();
}

/** Saves a follow-up's FormEdit. Its `fields.date` replaces `at` only if it is another date. */
export function saveFollowUp(transaction, edit, timeZone) {
  const { date, ...fields } = edit.fields;
  const { at } = edit.initialRecord;
  if (!at || date !== getDateInZone(Date.parse(at), timeZone)) {
    fields.at = getInstantOnDate(date, transaction.now, timeZone);
  }
  return saveFormEdit(transaction, { ...edit, fields });
}
