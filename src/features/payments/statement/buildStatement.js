import { describePayLine } from '../../../common/pay/describePayLine';
import { formatDateRange } from '../../../common/payments/describeCheck';
import {
  formatClockRange,
  formatClockTime,
  formatHours,
  formatMediumDate,
  formatWeekdayDate,
} from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { getDayPay, sumGrossCents } from '../../../domain/pay/dayPay';
import { hasKnownGross } from '../../../domain/payments/allocation';
import { isEstimatedDay } from '../../../domain/payments/expectedChecks';
import { getPostmarkDate } from '../../../domain/payments/lateFees';
import { listReimbursements, sumReimbursementCents } from '../../../domain/payments/reimbursements';
import { findShortfallCauses } from '../../../domain/payments/shortfallCauses';
import { resolveShootTimes } from '../../../domain/times/shootTimes';
import { i18n } from '../../../i18n';
import { describeCause } from '../describeCause';
import { describeWork, formatDayTimes, hasPricedTimes } from '../describeDay';
import { describeLateFee } from '../describeLateFee';

/** @typedef {{ label: string, value: string, detail: string }} Item `detail` may be empty. */

// Captions of these line kinds show a calculation. Other captions address the actor, not payroll.
const ARITHMETIC_KINDS = ['overtime', 'night_premium', 'fitting', 'mileage'];

function translateStatement(key, values) {
  return i18n.t(`payments.statement.${key}`, values);
}

function joinClauses(clauses) {
  return clauses.filter(Boolean).join(', ');
}

function buildItem(labelKey, value, detailKeys = []) {
  const details = detailKeys.map((key) => key && translateStatement(key));
  return { label: translateStatement(labelKey), value, detail: joinClauses(details) };
}

/** "Wrap: 1:00 AM (next day)" */
export function formatItem(item) {
  return translateStatement(item.detail ? 'itemWithDetail' : 'item', item);
}

function listTimeItems(day) {
  const { shoot } = day;
  const roleItem = buildItem('role', i18n.t(`common.roles.${shoot.roleType}`));
  if (!hasPricedTimes(day)) {
    return [roleItem];
  }
  const mealItems = resolveShootTimes(shoot).meals.map(({ mealBreak }) => {
    const { start, end, isPaid, isPlanned } = mealBreak;
    const times = end ? formatClockRange(start, end) : formatClockTime(start);
    return buildItem('meal', times, [isPaid && 'paidMeal', isPlanned && 'planned']);
  });
  return [
    roleItem,
    buildItem('call', formatClockTime(shoot.callTime)),
    ...mealItems,
    buildItem('wrap', formatClockTime(shoot.wrapTime), [
      shoot.wrapsNextDay && 'nextDay',
      shoot.isWrapPlanned && 'planned',
    ]),
    buildItem('hours', formatHours(getDayPay(day).workedMinutes)),
  ];
}

function buildPayLineItem(line) {
  const { title, caption } = describePayLine(line);
  const hasArithmetic = ARITHMETIC_KINDS.includes(line.kind) && !line.isEdited;
  const detail = hasArithmetic ? caption.replaceAll('\n', ' ') : '';
  return { label: title, value: formatMoney(line.amountCents), detail };
}

export function buildDayStatement(day) {
  const { payLines, grossCents, basis } = getDayPay(day);
  const grossItem = buildItem('gross', formatMoney(grossCents), [
    isEstimatedDay(day) && `bases.${basis}`,
  ]);
  return {
    summaryItem: {
      label: formatWeekdayDate(day.shoot.date),
      value: grossItem.value,
      detail: joinClauses([formatDayTimes(day), describeWork(day), grossItem.detail]),
    },
    timeItems: listTimeItems(day),
    payItems: payLines.map(buildPayLineItem),
    grossItem,
    reimbursementItems: listReimbursements(day).map(({ label, amountCents }) => ({
      label: label || i18n.t('payments.kinds.reimbursement'),
      value: formatMoney(amountCents),
      detail: translateStatement('notWages'),
    })),
  };
}

// Includes a dismissed shortfall, which only the actor's totals leave out.
export function getUnpaidCents({ shortfallCents, dismissedCents }) {
  return shortfallCents + dismissedCents;
}

function listTotalItems(check, topic) {
  const { days, dueCents, grossCents } = check;
  const totalCents = sumGrossCents(days);
  const totalItem = buildItem('total', formatMoney(totalCents), [
    days.some(isEstimatedDay) && 'planned',
  ]);
  if (topic !== 'short') {
    return [totalItem];
  }
  const laterCents = dueCents - grossCents - getUnpaidCents(check);
  return [
    totalItem,
    dueCents < totalCents && buildItem('paidEarlier', formatMoney(totalCents - dueCents)),
    buildItem('stubGross', formatMoney(grossCents), [check.isGrossEstimated && 'planned']),
    laterCents > 0 && buildItem('paidLater', formatMoney(laterCents)),
    buildItem('balance', formatMoney(getUnpaidCents(check))),
  ].filter(Boolean);
}

export function getTopic(check) {
  if (check.type === 'expected') {
    return check.status;
  }
  return getUnpaidCents(check) > 0 ? 'short' : 'paid';
}

function describeSummary({ type, payment, expectedDate, dueCents, grossCents }, topic) {
  const values =
    type === 'received'
      ? {
          receivedDate: formatMediumDate(payment.receivedDate),
          stubGross: formatMoney(grossCents),
          shortfall: formatMoney(dueCents - grossCents),
          due: formatMoney(dueCents),
        }
      : { expectedDate: formatMediumDate(expectedDate) };
  const hasNoStub = topic === 'short' && payment.payStubGrossCents === null;
  if (hasNoStub) {
    const key = hasKnownGross(payment) ? 'shortUntaxed' : 'shortEstimate';
    const received = formatMoney(payment.receivedCents);
    return translateStatement(`summaries.${key}`, { ...values, received });
  }
  return translateStatement(`summaries.${topic}`, values);
}

// Naming one of several possible causes could blame payroll for a mistake that it did not make.
function describeOnlyCause(check) {
  const causes = findShortfallCauses(check.allocations, getUnpaidCents(check));
  if (causes.length !== 1 || check.isGrossEstimated) {
    return null;
  }
  const cause = describeCause(causes[0], { dayCount: check.days.length, pronoun: 'my' });
  return translateStatement('match', { cause });
}

function describeReimbursements({ days }) {
  const cents = sumReimbursementCents(days);
  return cents > 0 && translateStatement('reimbursements', { amount: formatMoney(cents) });
}

function describeDeadlineAndFee(lateFee, { payment }) {
  const deadline = translateStatement('deadline', {
    dates: formatDateRange(lateFee.days),
    deadline: formatMediumDate(lateFee.deadlineDate),
  });
  if (lateFee.feeCents === 0) {
    return deadline;
  }
  const postmarkDate = !lateFee.isRunning && getPostmarkDate(payment);
  const paidKey = postmarkDate ? 'postmark' : 'arrival';
  const fee = translateStatement(`lateFees.${lateFee.isRunning ? 'pending' : paidKey}`, {
    amount: formatMoney(lateFee.feeCents),
    arithmetic: describeLateFee(lateFee),
    postmark: postmarkDate && formatMediumDate(postmarkDate),
  });
  return `${deadline} ${fee}`;
}

/**
 * Returns the texts that the email and the PDF share, for an expected or received check with days.
 * `topic` is 'expected', 'overdue', 'short' or 'paid'.
 */
export function buildStatement(check, lateFees) {
  const topic = getTopic(check);
  return {
    topic,
    title: check.production.title,
    dates: formatDateRange(check.days),
    summary: describeSummary(check, topic),
    notes: [
      topic === 'short' && describeOnlyCause(check),
      describeReimbursements(check),
      ...lateFees.map((lateFee) => describeDeadlineAndFee(lateFee, check)),
    ].filter(Boolean),
    days: check.days.map(buildDayStatement),
    totalItems: listTotalItems(check, topic),
  };
}
