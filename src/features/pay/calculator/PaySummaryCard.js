import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describePayTotal } from '../../../common/pay/describePayTotal';
import { PayBar } from '../../../common/pay/PayBar';
import { KeyCard } from '../../../components/KeyCard';
import { KeyFigure } from '../../../components/KeyFigure';
import { KeyTotal } from '../../../components/KeyTotal';
import { useIsStacked } from '../../../components/layout/useIsStacked';
import { formatMoney } from '../../../domain/money';
import { getDayPay } from '../../../domain/pay/dayPay';
import { calculateTakeHome } from '../../../domain/pay/takeHome';
import { getWithholdingPct } from '../../../domain/payments/allocation';
import { useStore } from '../../../hooks/useStore';
import { selectProfile } from '../../../store/selectors';
import { spacing } from '../../../theme';

/** A paid day estimates at its check's tax rate, and any other at the profile's. */
export function PaySummaryCard({ day }) {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const profile = useStore(selectProfile);
  const { payLines, grossCents } = getDayPay(day);
  const [payment] = day.payments;
  const taxRatePct = payment ? getWithholdingPct(payment) : profile.taxRatePct;
  const { takeHomeCents, deductionsCents } = calculateTakeHome(grossCents, taxRatePct);
  return (
    <KeyCard>
      <KeyTotal label={describePayTotal(day)} amountCents={grossCents} />
      {payLines.length > 1 && <PayBar payLines={payLines} />}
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
