import { getClockTimeInZone, getDateInZone, getTimestamp } from '../../domain/dates';

// The form asks only for a date. The current time of day keeps one date's entries in order.
function getInstantOnDate(date, now, timeZone) {
  const isToday = date === getDateInZone(now, timeZone);
  const timestamp = isToday ? now : getTimestamp(date, getClockTimeInZone(now, timeZone), timeZone);
  return new Date(timestamp).toISOString();
}

/** Creates a follow-up, or merges the fields into the one with `id`. A `date` sets its `at`. */
export function saveFollowUp(transaction, { id, date, ...fields }, timeZone) {
  const changes = date
    ? { ...fields, at: getInstantOnDate(date, transaction.now, timeZone) }
    : fields;
  if (id) {
    transaction.updateRecord('followUps', id, changes);
  } else {
    transaction.saveRecord('followUps', changes);
  }
}
