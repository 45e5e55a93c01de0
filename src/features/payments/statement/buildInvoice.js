import { buildDayStatement, getTopic, getUnpaidCents } from './buildStatement';
import { formatDateRange } from '../../../common/payments/describeCheck';
import { formatMediumDate } from '../../../domain/dateFormat';
import { addDays } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { sumGrossCents } from '../../../domain/pay/dayPay';
import { isEstimatedDay } from '../../../domain/payments/expectedChecks';
import { sumReimbursementCents } from '../../../domain/payments/reimbursements';
import { i18n } from '../../../i18n';

export function translateInvoice(key, values) {
  return i18n.t(`payments.invoice.${key}`, values);
}

function buildItem(labelKey, value, detail = '') {
  return { label: translateInvoice(labelKey), value, detail };
}

function getBalanceCents(check) {
  return check.type === 'expected'
    ? check.grossCents + check.reimbursementCents
    : getUnpaidCents(check);
}

function listTotalItems(check) {
  const { days } = check;
  const feeCents = sumGrossCents(days);
  const reimbursementCents = sumReimbursementCents(days);
  const balanceCents = getBalanceCents(check);
  const paidCents = feeCents + reimbursementCents - balanceCents;
  const estimateDetail = days.some(isEstimatedDay) ? i18n.t('payments.statement.planned') : '';
  return [
    reimbursementCents + paidCents > 0 && buildItem('fees', formatMoney(feeCents)),
    reimbursementCents > 0 && buildItem('reimbursements', formatMoney(reimbursementCents)),
    paidCents > 0 && buildItem('paid', formatMoney(-paidCents)),
    buildItem('amountDue', formatMoney(balanceCents), estimateDetail),
  ].filter(Boolean);
}

/**
 * Returns the texts that an invoice's email and PDF share, for an expected or received check with
 * days. `topic`, `days` and `totalItems` are like those of `buildStatement`.
 */
export function buildInvoice(check, { invoiceNumber, senderName, senderDetails }) {
  const { production, days } = check;
  const { title, studio, payrollCompany, invoiceNetDays } = production;
  const lastDate = days.at(-1).shoot.date;
  const dueDate = formatMediumDate(check.expectedDate ?? addDays(lastDate, invoiceNetDays));
  return {
    topic: getTopic(check),
    number: invoiceNumber,
    title,
    dates: formatDateRange(days),
    dueDate,
    senderLines: [senderName, ...senderDetails.split('\n')].filter((line) => line.trim() !== ''),
    recipientLines: [...new Set([payrollCompany ?? studio, title])].filter(Boolean),
    termItems: [
      buildItem('number', invoiceNumber),
      buildItem('date', formatMediumDate(lastDate)),
      buildItem('terms', translateInvoice('netDays', { netDays: invoiceNetDays })),
      buildItem('dueDate', dueDate),
    ],
    days: days.map(buildDayStatement),
    totalItems: listTotalItems(check),
  };
}
