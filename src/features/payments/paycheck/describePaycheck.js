import { formatShortDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { countDaysLate, isPaid } from '../../../domain/payments/paycheckStatus';
import { findShortfall } from '../../../domain/payments/shortfall';
import { i18n } from '../../../i18n';
import { describeMatchingLines } from '../describeMatchingLines';

function describeOwedPaycheck(paycheck, today) {
  const daysLate = countDaysLate(paycheck, today);
  const date = formatShortDate(paycheck.expectedDate, today);
  return {
    caption: i18n.t('payments.owed'),
    amountCents: paycheck.grossCents,
    message: i18n.t('payments.paycheck.takeHome', { amount: formatMoney(paycheck.takeHomeCents) }),
    badge:
      daysLate > 0
        ? { tone: 'error', label: i18n.t('payments.daysLate', { count: daysLate }) }
        : { tone: 'inverse', label: i18n.t('payments.expectedOn', { date }) },
  };
}

function describeCanceledPaycheck(paycheck) {
  return {
    caption: i18n.t('payments.paycheck.calculatedGross'),
    amountCents: paycheck.grossCents,
    message: i18n.t('payments.paycheck.canceled'),
    badge: { tone: 'inverse', label: i18n.t('payments.status.canceled') },
  };
}

function describeShortPaycheck({ shortfallCents, matchingLines }) {
  const item = describeMatchingLines(matchingLines);
  return {
    caption: i18n.t('payments.shortfall.title'),
    amountCents: shortfallCents,
    amountColor: 'inverseAccent',
    message: item
      ? i18n.t('payments.shortfall.match', { item })
      : i18n.t('payments.shortfall.noMatch'),
  };
}

function describeStub(payment, dismissedShortfall) {
  if (dismissedShortfall) {
    const amount = formatMoney(dismissedShortfall.shortfallCents);
    return i18n.t('payments.shortfall.dismissed', { amount });
  }
  return payment.payStubGrossCents === null
    ? i18n.t('payments.paycheck.stubMissing')
    : i18n.t('payments.paycheck.stubCovers');
}

function describePaidPaycheck(paycheck, payment) {
  const shortfall = findShortfall(paycheck, payment);
  if (shortfall && !shortfall.isDismissed) {
    return describeShortPaycheck(shortfall);
  }
  return {
    caption:
      payment.receivedCents === null
        ? i18n.t('payments.paycheck.calculatedGross')
        : i18n.t('payments.paycheck.received'),
    amountCents: payment.receivedCents ?? paycheck.grossCents,
    message: describeStub(payment, shortfall),
  };
}

/**
 * Returns the content of a paycheck's key card.
 * @returns {{ caption: string, amountCents: number, amountColor?: string, message: string,
 *   badge: { tone: string, label: string } }}
 */
export function describePaycheck({ shoot, paycheck, payment }, today) {
  if (!isPaid(payment)) {
    return shoot.isCanceled
      ? describeCanceledPaycheck(paycheck)
      : describeOwedPaycheck(paycheck, today);
  }
  const date = formatShortDate(payment.receivedDate, today);
  return {
    ...describePaidPaycheck(paycheck, payment),
    badge: { tone: 'inverse', label: i18n.t('payments.paycheck.paidOn', { date }) },
  };
}
