import { buildStatement, formatItem } from './buildStatement';
import { buildPdfDocument } from '../../../common/pdf/buildPdfDocument';
import { html } from '../../../domain/pdf/html';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';

/** Renders `items` as a table, in which the row of `totalItem` has the style of a total. */
export function renderItemTable(items, totalItem) {
  const rows = items.map(
    (item) =>
      html`<tr class="${item === totalItem && 'total'}">
        <td width="30%">${item.label}</td>
        <td class="muted">${item.detail}</td>
        <td class="amount">${item.value}</td>
      </tr>`,
  );
  return html`<table>
    ${rows}
  </table>`;
}

function renderDay({ summaryItem, timeItems, payItems, grossItem, reimbursementItems }) {
  return html`<section>
    <h2>${summaryItem.label}</h2>
    <p class="muted">${joinDetails(timeItems.map(formatItem))}</p>
    ${renderItemTable([...payItems, grossItem, ...reimbursementItems], grossItem)}
  </section>`;
}

/** Returns the printable form of the statement in `buildPayrollEmail`. */
export function buildStatementHtml(check, { lateFees, senderName }) {
  const { title, dates, summary, notes, days, totalItems } = buildStatement(check, lateFees);
  const keyItem = totalItems.at(-1);
  const hasTotalsTable = days.length > 1 || totalItems.length > 1;
  return buildPdfDocument({
    title: i18n.t('payments.statement.title'),
    subtitle: joinDetails([senderName, title, dates]),
    body: html`<div class="key">
        ${joinDetails([keyItem.label, keyItem.detail])}<strong>${keyItem.value}</strong>
      </div>
      ${[summary, ...notes].map((text) => html`<p>${text}</p>`)}
      ${
        hasTotalsTable &&
        html`<h2>${i18n.t('payments.days.title')}</h2>
          ${renderItemTable([...days.map((day) => day.summaryItem), ...totalItems], keyItem)}`
      }
      ${days.map(renderDay)}`,
  });
}
