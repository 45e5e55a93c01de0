import {
  formatClockRange,
  formatClockTime,
  formatHours,
  formatMediumDate,
} from '../../../domain/dateFormat';
import { addDays } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { countDaysLate, isPaid } from '../../../domain/payments/paycheckStatus';
import { findShortfall } from '../../../domain/payments/shortfall';
import { i18n } from '../../../i18n';
import { describePayLine } from '../../../shared/pay/describePayLine';
import { describeMatchingLines } from '../describeMatchingLines';

// The captions of these kinds are arithmetic. The others address the actor, not payroll.
const ARITHMETIC_KINDS = ['overtime', 'night_premium', 'fitting', 'mileage'];

function translateEmail(key, values) {
  return i18n.t(`payments.email.${key}`, values);
}

function joinLines(lines) {
  return lines.filter(Boolean).join('\n');
}

function formatItem(label, value, detail) {
  return translateEmail(detail ? 'itemWithDetail' : 'item', { label, value, detail });
}

function buildUnpaidRequest(paycheck, today) {
  const daysLate = countDaysLate(paycheck, today);
  if (daysLate === 0) {
    return { topic: 'unpaid' };
  }
  return {
    topic: 'overdue',
    count: daysLate,
    dueDate: formatMediumDate(addDays(today, -daysLate)),
  };
}

function buildPaidRequest(paycheck, payment) {
  const receivedDate = formatMediumDate(payment.receivedDate);
  const shortfall = findShortfall(paycheck, payment);
  if (!shortfall) {
    return { topic: 'paid', receivedDate };
  }
  return {
    topic: 'short',
    receivedDate,
    gross: formatMoney(paycheck.grossCents),
    stubGross: formatMoney(payment.payStubGrossCents),
    shortfall: formatMoney(shortfall.shortfallCents),
    item: describeMatchingLines(shortfall.matchingLines),
  };
}

function describeTimes({ roleType, callTime, mealBreaks, wrapTime, wrapsNextDay }, workedMinutes) {
  const mealItems = mealBreaks.map((meal) =>
    formatItem(
      translateEmail('meal'),
      meal.end ? formatClockRange(meal.start, meal.end) : formatClockTime(meal.start),
      meal.isPaid && translateEmail('paidMeal'),
    ),
  );
  const wrapDetail = wrapsNextDay && translateEmail('nextDay');
  return joinLines([
    formatItem(translateEmail('role'), i18n.t(`common.roles.${roleType}`)),
    formatItem(translateEmail('call'), formatClockTime(callTime)),
    ...mealItems,
    wrapTime && formatItem(translateEmail('wrap'), formatClockTime(wrapTime), wrapDetail),
    formatItem(translateEmail('hours'), formatHours(workedMinutes)),
  ]);
}

function describePay({ payLines, grossCents }) {
  const lineItems = payLines.map((line) => {
    const { title, caption } = describePayLine(line);
    const hasArithmetic = ARITHMETIC_KINDS.includes(line.kind) && !line.isEdited;
    return formatItem(title, formatMoney(line.amountCents), hasArithmetic && caption);
  });
  return joinLines([...lineItems, formatItem(translateEmail('gross'), formatMoney(grossCents))]);
}

/** Returns the `{ subject, body }` of a draft about the paycheck of a shoot row. */
export function buildPayrollEmail({ shoot, production, paycheck, payment }, { today, senderName }) {
  const request = isPaid(payment)
    ? buildPaidRequest(paycheck, payment)
    : buildUnpaidRequest(paycheck, today);
  const values = { ...request, title: production.title, date: formatMediumDate(shoot.date) };
  const paragraphs = [
    translateEmail('greeting'),
    `${translateEmail('introduction', values)} ${translateEmail(`requests.${request.topic}`, values)}`,
    request.item && translateEmail('match', values),
    describeTimes(shoot, paycheck.workedMinutes),
    describePay(paycheck),
    joinLines([translateEmail('closing'), senderName]),
  ];
  return {
    subject: translateEmail(`subjects.${request.topic}`, values),
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}

/** Returns a draft with its headers as one text, for copying. `to` may be null. */
export function formatEmailText({ to, subject, body }) {
  const headers = joinLines([
    to && translateEmail('toLine', { to }),
    translateEmail('subjectLine', { subject }),
  ]);
  return `${headers}\n\n${body}`;
}
