import { formatWeekdayDate } from '../../domain/dateFormat';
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
