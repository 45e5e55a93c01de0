import { DateTime } from 'luxon';

// A time is picked in UTC, where no daylight saving change skips an hour. A date is picked in the
// device's zone, so that the calendar marks the right day as today.
const TIME_MODE_ZONE = 'UTC';

/** Converts 'YYYY-MM-DD' or 'HH:mm' to the props of the native picker. */
export function buildPickerProps(mode, value) {
  if (mode === 'time') {
    return { mode, value: new Date(`2000-01-01T${value}:00Z`), timeZoneName: TIME_MODE_ZONE };
  }
  return { mode, value: DateTime.fromISO(`${value}T12:00`).toJSDate() };
}

export function formatPickerValue(mode, date) {
  if (mode === 'time') {
    return DateTime.fromJSDate(date, { zone: TIME_MODE_ZONE }).toISOTime({
      precision: 'minute',
      includeOffset: false,
    });
  }
  return DateTime.fromJSDate(date).toISODate();
}
