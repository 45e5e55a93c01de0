import { useTranslation } from 'react-i18next';

import { describePayTotal } from '../../../common/pay/describePayTotal';
import { PayBar } from '../../../common/pay/PayBar';
import { KeyAmount, KeyCard, KeyFigures } from '../../../components/KeyCard';
import { formatMoney } from '../../../domain/money';
import { getDayPay } from '../../../domain/pay/dayPay';
import { calculateTakeHome } from '../../../domain/pay/takeHome';
import { getDayWithholdingPct } from '../../../domain/payments/allocation';
import { useStore } from '../../../hooks/useStore';
import { selectProfile } from '../../../store/selectors';

export function PaySummaryCard({ day }) {
  const { t } = useTranslation();
  const profile = useStore(selectProfile);
  const { payLines, grossCents } = getDayPay(day);
  const taxRatePct = getDayWithholdingPct(day, profile.taxRatePct);
  const { takeHomeCents, deductionsCents } = calculateTakeHome(grossCents, taxRatePct);
  return (
    <KeyCard>
      <KeyAmount label={describePayTotal(day)}>{formatMoney(grossCents)}</KeyAmount>
      {payLines.length > 1 && <PayBar payLines={payLines} />}
      <KeyFigures
        figures={[
          {
            label: t('pay.summary.deductions', { taxRatePct }),
            value: formatMoney(-deductionsCents),
          },
          {
            label: t('pay.summary.takeHome'),
            value: formatMoney(takeHomeCents),
            color: 'inverseAccent',
          },
        ]}
      />
    </KeyCard>
  );
}
