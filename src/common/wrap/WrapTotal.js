import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InverseCaption, KeyAmount, KeyCard } from '../../components/KeyCard';
import { SpreadRow } from '../../components/layout/SpreadRow';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { TextButton } from '../../components/TextButton';
import { groupBy } from '../../domain/collections';
import { formatMoney } from '../../domain/money';
import { getDayPay } from '../../domain/pay/dayPay';
import { canEarnMealPenalty } from '../../domain/pay/mealPenalties';
import { sumPayLines } from '../../domain/pay/payLines';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme';
import { describePayLine } from '../pay/describePayLine';
import { describePayTotal } from '../pay/describePayTotal';

const NAMED_KINDS = ['base', 'overtime', 'meal_penalty', 'night_premium', 'fitting', 'mileage'];

/** "Day rate $270.00 · overtime $236.25 · no penalties" */
function describeGross(day) {
  const { payLines, basis } = getDayPay(day);
  const linesByKind = groupBy(payLines, ({ kind }) =>
    NAMED_KINDS.includes(kind) ? kind : 'other',
  );
  const parts = [...linesByKind].map(([kind, lines]) => {
    const amount = formatMoney(sumPayLines(lines));
    return kind === 'base'
      ? i18n.t('pay.summary.lineAmount', { title: describePayLine(lines[0]).title, amount })
      : i18n.t(`wrap.total.kinds.${kind}`, { amount });
  });
  const hasNoPenalties = canEarnMealPenalty(day.shoot) && !linesByKind.has('meal_penalty');
  const penaltyName = basis === 'meal_unanswered' ? 'withheldPenalties' : 'noPenalties';
  return joinDetails([...parts, hasNoPenalties && i18n.t(`wrap.total.${penaltyName}`)]);
}

/** A wrapped day's gross, and what it consists of. */
export function WrapTotal({ day, onAddBump }) {
  const { t } = useTranslation();
  const { isStacked } = useBreakpoints();
  const bumpButton = (
    <TextButton color="inverseAccent" label={t('wrap.total.addBump')} onPress={onAddBump} />
  );
  return (
    <KeyCard style={[styles.card, !isStacked && styles.cardWithHeaderButton]}>
      <SpreadRow style={!isStacked && styles.header}>
        <InverseCaption>{describePayTotal(day)}</InverseCaption>
        {!isStacked && bumpButton}
      </SpreadRow>
      <KeyAmount>{formatMoney(getDayPay(day).grossCents)}</KeyAmount>
      <InverseCaption aria-live="polite">{describeGross(day)}</InverseCaption>
      {isStacked && <SpreadRow>{bumpButton}</SpreadRow>}
    </KeyCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.lg },
  cardWithHeaderButton: { paddingTop: spacing.xxs },
  header: { marginBottom: -spacing.md, zIndex: 1 },
});
