import { splitDuration } from '../../domain/dateFormat';
import { i18n } from '../../i18n';

/** Returns text such as "10 h 12 min", "8 h" or "45 min". */
export function formatDuration(totalMinutes) {
  const { hours, minutes } = splitDuration(totalMinutes);
  if (hours === 0) {
    return i18n.t('pay.duration.minutes', { minutes });
  }
  if (minutes === 0) {
    return i18n.t('pay.duration.hours', { hours });
  }
  return i18n.t('pay.duration.hoursAndMinutes', { hours, minutes });
}
