import { buildInvoice, translateInvoice } from './buildInvoice';
import { formatItem } from './buildStatement';
import { renderItemTable } from './buildStatementHtml';
import { buildPdfDocument } from '../../../common/pdf/buildPdfDocument';
import { html } from '../../../domain/pdf/html';
import { joinDetails } from '../../../i18n/joinDetails';

const INVOICE_STYLE = html`<style>
  .parties {
    display: flex;
    gap: 18pt;
  }
  .parties > div {
    flex: 1;
    min-width: 0;
  }
  .parties h2 {
    margin-top: 0;
  }
  .totals {
    margin-top: 16pt;
  }
</style>`;

function renderParty(headingKey, lines) {
  return html`<div>
    <h2>${translateInvoice(headingKey)}</h2>
    ${lines.map((line) => html`<div>${line}</div>`)}
  </div>`;
}

function renderDay({ summaryItem, timeItems, payItems, reimbursementItems }) {
  return html`<section>
    <h2>${summaryItem.label}</h2>
    <p class="muted">${joinDetails(timeItems.map(formatItem))}</p>
    ${renderItemTable([...payItems, ...reimbursementItems])}
  </section>`;
}

/** Returns the printable invoice of a check. See `buildInvoice` for `options`. */
export function buildInvoiceHtml(check, options) {
  const invoice = buildInvoice(check, options);
  const { topic, number, title, dates, dueDate, days, totalItems } = invoice;
  const dueItem = totalItems.at(-1);
  const dueLabel = translateInvoice(`headings.${topic}`, { dueDate });
  return buildPdfDocument({
    title: translateInvoice('title', { number }),
    subtitle: translateInvoice('services', { title, dates }),
    body: html`${INVOICE_STYLE}
      <div class="parties">
        ${renderParty('from', invoice.senderLines)} ${renderParty('to', invoice.recipientLines)}
        ${renderParty('details', invoice.termItems.map(formatItem))}
      </div>
      <div class="key">
        ${joinDetails([dueLabel, dueItem.detail])}<strong>${dueItem.value}</strong>
      </div>
      ${days.map(renderDay)}
      <section class="totals">${renderItemTable(totalItems, dueItem)}</section>`,
  });
}
