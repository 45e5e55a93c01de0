import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KeyCard } from '../../../components/KeyCard';
import { KeyFigure } from '../../../components/KeyFigure';
import { KeyTotal } from '../../../components/KeyTotal';
import { useIsStacked } from '../../../components/layout/useIsStacked';
import { SegmentBar } from '../../../components/SegmentBar';
import { groupBy } from '../../../domain/collections';
import { formatHours } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { sumPayLines } from '../../../domain/pay/payLines';
import { calculateTakeHome } from '../../../domain/pay/takeHome';
import { describePayLine } from '../../../shared/pay/describePayLine';
import { getPayLineColor } from '../../../shared/pay/getPayLineColor';
import { spacing } from '../../../theme';

export function PaySummaryCard({ paycheck }) {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { workedMinutes, payLines, grossCents, taxRatePct } = paycheck;
  const { takeHomeCents, deductionsCents } = calculateTakeHome(grossCents, taxRatePct);
  const segments = [...groupBy(payLines, getPayLineColor)].map(([color, lines]) => ({
    color,
    value: sumPayLines(lines),
  }));
  const lineAmounts = payLines.map((line) =>
    t('pay.summary.lineAmount', {
      title: describePayLine(line).title,
      amount: formatMoney(line.amountCents),
    }),
  );
  return (
    <KeyCard>
      <KeyTotal
        label={t('pay.summary.gross', { hours: formatHours(workedMinutes) })}
        amountCents={grossCents}
      />
      <SegmentBar label={lineAmounts.join(', ')} segments={segments} />
      <View style={[styles.figures, isStacked && styles.stackedFigures]}>
        <KeyFigure
          label={t('pay.summary.deductions', { taxRatePct })}
          value={formatMoney(-deductionsCents)}
        />
        <KeyFigure
          label={t('pay.summary.takeHome')}
          value={formatMoney(takeHomeCents)}
          color="inverseAccent"
          align="right"
        />
      </View>
    </KeyCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  stackedFigures: { flexDirection: 'column' },
});
