import { useTranslation } from 'react-i18next';

import { CheckCard } from './CheckCard';
import { formatShortDate } from '../../../domain/dateFormat';
import { isShortCheck } from '../../../domain/payments/checkStatus';
import { i18n } from '../../../i18n';
import { describeVerdict } from '../describeVerdict';
import { FollowUpButtons } from '../followUps/FollowUpButtons';

/** Returns the card's amount: the shortfall, else the amount received if known, else the gross. */
function getPrimaryAmount(check) {
  if (check.shortfallCents > 0) {
    return {
      caption: i18n.t(`payments.shortfall.${check.isEstimate ? 'estimateTitle' : 'title'}`),
      amountCents: check.shortfallCents,
      amountColor: 'inverseAccent',
    };
  }
  if (!check.isReceivedEstimated) {
    return { caption: i18n.t('payments.check.received'), amountCents: check.depositCents };
  }
  const captionKey = check.isGrossEstimated ? 'calculatedGross' : 'stubGross';
  return { caption: i18n.t(`payments.check.${captionKey}`), amountCents: check.grossCents };
}

function getMessage(check, today) {
  if (check.days.length === 0) {
    return check.payment.shootIds.length > 0 ? i18n.t('payments.verdict.daysDeleted') : null;
  }
  const { title, sentences } = describeVerdict(check);
  const isExpired = check.shortfallCents > 0 && !isShortCheck(check, today);
  return [
    check.verdict === 'overpaid' && `${title}.`,
    ...sentences,
    isExpired && i18n.t('payments.verdict.expired'),
  ]
    .filter(Boolean)
    .join(' ');
}

export function ReceivedCheckCard({ check, lateFees, today }) {
  const { t } = useTranslation();
  const date = formatShortDate(check.payment.receivedDate, today);

  return (
    <CheckCard
      {...getPrimaryAmount(check)}
      badge={{ tone: 'inverse', label: t('payments.check.paidOn', { date }) }}
      message={getMessage(check, today)}
    >
      {check.days.length > 0 && <FollowUpButtons check={check} lateFees={lateFees} today={today} />}
    </CheckCard>
  );
}
