import { countMealPenalties } from '../../domain/pay/mealPenalties';
import { i18n } from '../../i18n';
import { describePayLine } from '../../shared/pay/describePayLine';

/** Names a shortfall's `matchingLines` inside a sentence: "4 meal penalties". Null without lines. */
export function describeMatchingLines(matchingLines) {
  if (matchingLines.length === 0) {
    return null;
  }
  const [line] = matchingLines;
  if (line.kind === 'meal_penalty') {
    const count = countMealPenalties(matchingLines);
    return i18n.t('payments.shortfall.mealPenalties', { count });
  }
  if (matchingLines.length > 1) {
    return i18n.t(`payments.shortfall.kinds.${line.kind}`);
  }
  if (line.label) {
    return i18n.t('payments.shortfall.labeledLine', { label: line.label });
  }
  return describePayLine(line).title.toLowerCase();
}
