import { buildInvoice, translateInvoice } from './buildInvoice';
import { buildStatement, formatItem } from './buildStatement';
import { i18n } from '../../../i18n';

function translateEmail(key, values) {
  return i18n.t(`payments.email.${key}`, values);
}

function joinLines(lines) {
  return lines.filter(Boolean).join('\n');
}

function formatItems(items) {
  return joinLines(items.map(formatItem));
}

function listItemParagraphs({ days, totalItems }) {
  if (days.length === 1) {
    const [{ timeItems, payItems, grossItem, reimbursementItems }] = days;
    // The first total repeats the day's gross.
    return [
      formatItems(timeItems),
      formatItems([...payItems, grossItem, ...totalItems.slice(1), ...reimbursementItems]),
    ];
  }
  return [
    formatItems([...days.map((day) => day.summaryItem), ...totalItems]),
    ...days.map(({ summaryItem, timeItems, payItems, grossItem, reimbursementItems }) =>
      joinLines([
        summaryItem.label,
        formatItems([...timeItems, ...payItems, grossItem, ...reimbursementItems]),
      ]),
    ),
  ];
}

/** Returns the `{ subject, body }` of a draft about an expected or received check. */
export function buildPayrollEmail(check, { lateFees, senderName }) {
  const statement = buildStatement(check, lateFees);
  const { topic, title, dates, summary, notes } = statement;
  const introduction = translateEmail('introduction', { title, dates, count: check.days.length });
  const paragraphs = [
    translateEmail('greeting'),
    [introduction, summary, translateEmail(`requests.${topic}`)].join(' '),
    ...notes,
    ...listItemParagraphs(statement),
    joinLines([translateEmail('closing'), senderName]),
  ];
  return {
    subject: translateEmail(`subjects.${topic}`, { title, dates }),
    body: paragraphs.join('\n\n'),
  };
}

/** Returns the `{ subject, body }` of a draft that is a check's invoice. */
export function buildInvoiceEmail(check, options) {
  const invoice = buildInvoice(check, options);
  const { topic, number, title, dates, dueDate, totalItems } = invoice;
  const values = { number, title, dates, dueDate, amount: totalItems.at(-1).value };
  const paragraphs = [
    translateEmail('greeting'),
    translateInvoice(`messages.${topic}`, values),
    joinLines([
      translateInvoice('toLine', { to: invoice.recipientLines.join(', ') }),
      formatItems(invoice.termItems),
    ]),
    ...invoice.days.map(({ summaryItem, timeItems, payItems, reimbursementItems }) =>
      joinLines([
        summaryItem.label,
        formatItems([...timeItems, ...payItems, ...reimbursementItems]),
      ]),
    ),
    formatItems(totalItems),
    joinLines([translateEmail('closing'), ...invoice.senderLines]),
  ];
  return { subject: translateInvoice(`subjects.${topic}`, values), body: paragraphs.join('\n\n') };
}

/** Returns a draft with its headers as one text, for copying. `to` may be null. */
export function formatEmailText({ to, subject, body }) {
  const headers = joinLines([
    to && translateEmail('toLine', { to }),
    translateEmail('subjectLine', { subject }),
  ]);
  return `${headers}\n\n${body}`;
}
