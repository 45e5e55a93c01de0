import { DAY_TEXTS } from './dayTexts';
import { PAYMENT_TEXTS } from './paymentTexts';
import { PRODUCTION_TEXTS } from './productionTexts';
import { SCHEDULE_TEXTS } from './scheduleTexts';
import { formatShortDate } from '../../domain/dateFormat';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { formatWorkDates } from '../payments/describeCheck';

/**
 * @typedef {object} ReviewText What a rule's `(item, today)` text function returns.
 * @property {string} icon
 * @property {string} tone
 * @property {string} title A short question.
 * @property {string} reason
 * @property {string} [subtitle] By default the production and dates.
 * @property {?string} [dismissLabel] By default "It's right". Null if only a fix is an answer.
 * @property {string[]} [fixLabels] One for each of the item's `fixes`.
 * @property {{ label: string, href?: any, Sheet?: Function, sheetProps?: object }} [link] Opens the
 *   screen or sheet where the actor fixes it.
 */

const TEXTS = { ...SCHEDULE_TEXTS, ...DAY_TEXTS, ...PAYMENT_TEXTS, ...PRODUCTION_TEXTS };

function describeRecords({ days, payment }, today) {
  return days.length > 0
    ? joinDetails([days[0].production.title, formatWorkDates(days, today)])
    : joinDetails([payment.payerName, formatShortDate(payment.receivedDate)]);
}

/** Returns the ReviewText of a ReviewItem, with its defaults. */
export function describeReviewItem(item, today) {
  return {
    subtitle: describeRecords(item, today),
    dismissLabel: i18n.t('review.dismiss'),
    fixLabels: [],
    link: null,
    ...TEXTS[item.ruleId](item, today),
  };
}
