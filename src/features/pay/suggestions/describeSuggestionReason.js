import { formatWeekday } from '../../../domain/dateFormat';
import { MINUTES_PER_HOUR } from '../../../domain/dates';
import { formatShortMoney } from '../../../domain/money';
import { MIN_REST_HOURS } from '../../../domain/pay/suggestionRules';
import { i18n } from '../../../i18n';

const TENTH_OF_HOUR_MINUTES = 6;

function formatReasonValues(id, values) {
  switch (id) {
    case 'forced_call': {
      // Rounded down, so that a rest just under the minimum does not read as the minimum.
      const restMinutes = values.restMinutes - (values.restMinutes % TENTH_OF_HOUR_MINUTES);
      return {
        restHours: restMinutes / MINUTES_PER_HOUR,
        weekday: formatWeekday(values.previousDate),
        minRestHours: MIN_REST_HOURS,
      };
    }
    case 'holiday':
      return { holiday: i18n.t(`pay.holidays.${values.holidayId}`) };
    case 'below_scale':
      return { scale: formatShortMoney(values.scaleCents), context: values.rateUnit };
    default:
      return values;
  }
}

export function describeSuggestionReason({ id, values }) {
  return i18n.t(`pay.suggestions.${id}.reason`, formatReasonValues(id, values));
}
