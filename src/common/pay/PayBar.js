import { useTranslation } from 'react-i18next';

import { describePayLine } from './describePayLine';
import { getPayLineColor } from './getPayLineColor';
import { SegmentBar } from '../../components/SegmentBar';
import { groupBy } from '../../domain/collections';
import { formatMoney } from '../../domain/money';
import { sumPayLines } from '../../domain/pay/payLines';

/** Shows each kind of pay's share of the gross, on a `KeyCard`. */
export function PayBar({ payLines }) {
  const { t } = useTranslation();
  if (payLines.length === 0) {
    return null;
  }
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
  return <SegmentBar label={lineAmounts.join(', ')} segments={segments} />;
}
