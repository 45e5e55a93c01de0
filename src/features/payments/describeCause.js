import { describePayLine } from '../../common/pay/describePayLine';
import { formatWeekdayDate } from '../../domain/dateFormat';
import { formatShortMoney } from '../../domain/money';
import { getPayLineType } from '../../domain/pay/payLines';
import { i18n } from '../../i18n';

function translateItem(key, values) {
  return i18n.t(`payments.shortfall.items.${key}`, values);
}

/** Names the lines by their common title, or by their kind if the title differs or holds a count. */
function describeLines(lines) {
  const [line] = lines;
  if (line.label) {
    return translateItem('labeledLine', { label: line.label });
  }
  const [title, ...otherTitles] = new Set(lines.map((other) => describePayLine(other).title));
  return otherTitles.length > 0 || getPayLineType(line) === 'meal_penalty'
    ? i18n.t(`payments.shortfall.kinds.${line.kind}`)
    : title.toLowerCase();
}

function describeItem({ mistakes, isOnEveryDay }) {
  const [mistake] = mistakes;
  const hasOneFigure = (name) =>
    mistake[name] !== null && mistakes.every((other) => other[name] === mistake[name]);
  switch (mistake.type) {
    case 'day':
      return translateItem('day');
    case 'kind':
      return i18n.t(`payments.shortfall.kinds.${mistake.kind}`);
    case 'meal_penalties':
      return hasOneFigure('penaltyCount') && !isOnEveryDay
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
      return translateItem(hasOneFigure('minutes') ? 'earlyWrap' : 'earlierWrap', {
        minutes: mistake.minutes,
      });
    default:
      return describeLines(mistakes.map(({ line }) => line));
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
