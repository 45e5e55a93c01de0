import { describePayLine } from '../../common/pay/describePayLine';
import { formatWeekdayDate } from '../../domain/dateFormat';
import { formatShortMoney } from '../../domain/money';
import { i18n } from '../../i18n';

function translateItem(key, values) {
  return i18n.t(`payments.shortfall.items.${key}`, values);
}

function describeItem({ mistakes, isOnEveryDay }) {
  const [mistake] = mistakes;
  const isUniform = (name) => mistakes.every((other) => other[name] === mistake[name]);
  switch (mistake.type) {
    case 'day':
      return translateItem('day');
    case 'kind':
      return i18n.t(`payments.shortfall.kinds.${mistake.kind}`);
    case 'meal_penalties':
      return isUniform('penaltyCount') && !isOnEveryDay
        ? translateItem('mealPenalties', {
            count: mistake.penaltyCount,
            amount: formatShortMoney(mistake.amountCents),
          })
        : i18n.t('payments.shortfall.kinds.meal_penalty');
    case 'bump_rate':
      return translateItem(mistake.label ? 'bumpRate' : 'bumpRates', { label: mistake.label });
    case 'double_time_rate':
      return translateItem('doubleTimeRate');
    case 'early_wrap':
      return translateItem(isUniform('minutes') ? 'earlyWrap' : 'earlierWrap', {
        minutes: mistake.minutes,
      });
    default:
      return mistake.line.label
        ? translateItem('labeledLine', { label: mistake.line.label })
        : describePayLine(mistake.line).title.toLowerCase();
  }
}

function getScope({ mistakes, isOnEveryDay }) {
  if (isOnEveryDay) {
    return 'everyDay';
  }
  return mistakes.length === 1 ? 'date' : 'anyDay';
}

/**
 * Names a shortfall's Cause inside a sentence: "your overtime", "one day’s double time".
 * @param {{ dayCount: number, pronoun: 'your' | 'my' }} options `dayCount` is the check's.
 */
export function describeCause(cause, { dayCount, pronoun }) {
  return i18n.t(`payments.shortfall.scopes.${dayCount === 1 ? pronoun : getScope(cause)}`, {
    item: describeItem(cause),
    date: formatWeekdayDate(cause.mistakes[0].day.shoot.date),
  });
}
