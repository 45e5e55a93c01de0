import { formatClockTime, formatWeekdayDate } from '../../domain/dateFormat';
import { addDays } from '../../domain/dates';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';

/** "Tue, Jan 19 · Principal" */
export function describeDateAndRole({ date, roleType }, today) {
  return joinDetails([formatWeekdayDate(date, today), i18n.t(`common.roles.${roleType}`)]);
}

/** "Principal · Stage 14", or the role alone. */
export function describeRoleAndLocation({ roleType, locationLabel }) {
  return joinDetails([i18n.t(`common.roles.${roleType}`), locationLabel]);
}

/** "Call 7:00 AM", or "Call time not set". */
export function describeCall({ callTime }) {
  return callTime === null
    ? i18n.t('shoots.call.missing')
    : i18n.t('shoots.call.time', { time: formatClockTime(callTime) });
}

/** "Today", "Tomorrow", or "Fri, Jan 22". */
export function describeCallDate({ date }, today) {
  if (date === today) {
    return i18n.t('common.today');
  }
  return date === addDays(today, 1)
    ? i18n.t('shoots.call.tomorrow')
    : formatWeekdayDate(date, today);
}
