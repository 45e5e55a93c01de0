import { describeMileage } from '../../../common/expenses/describeMileage';
import { buildPdfDocument } from '../../../common/pdf/buildPdfDocument';
import { formatMediumDate } from '../../../domain/dateFormat';
import { ESTIMATE_LISTS } from '../../../domain/earnings/yearEarnings';
import { formatMoney } from '../../../domain/money';
import { html } from '../../../domain/pdf/html';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import { describeGroup, getGroupTitle } from '../describeGroup';

function formatAmount(cents, isEstimate) {
  const amount = formatMoney(cents);
  return isEstimate ? i18n.t('accountant.pdf.estimatedAmount', { amount }) : amount;
}

/**
 * @param {object} table
 * @param {string[]} table.textColumns Keys of `accountant.columns`, followed by `amountColumns`.
 * @param {unknown[][]} table.rows
 * @param {unknown[]} table.totals One value for each of `amountColumns`.
 */
function renderTable({ heading, textColumns, amountColumns, rows, totals }) {
  const getClass = (index) => (index < textColumns.length ? 'text' : 'amount');
  const headerCells = [...textColumns, ...amountColumns].map(
    (column, index) =>
      html`<th class="${getClass(index)}">${i18n.t(`accountant.columns.${column}`)}</th>`,
  );
  const renderRow = (cells) =>
    html`<tr>
      ${cells.map((cell, index) => html`<td class="${getClass(index)}">${cell}</td>`)}
    </tr>`;
  return (
    rows.length > 0 &&
    html`<section>
      <h2>${heading}</h2>
      <table>
        <thead>
          <tr>
            ${headerCells}
          </tr>
        </thead>
        <tbody>
          ${rows.map(renderRow)}
          <tr class="total">
            <td colspan="${textColumns.length}">${i18n.t('accountant.pdf.total')}</td>
            ${totals.map((total) => html`<td class="amount">${total}</td>`)}
          </tr>
        </tbody>
      </table>
    </section>`
  );
}

/** Returns the gross, deductions and amount received of an EarningsGroup or of a whole year. */
function listIncomeAmounts(group) {
  return [
    formatAmount(group.grossCents, group.isGrossEstimated),
    formatAmount(group.deductionsCents, group.isDeductionEstimated),
    formatAmount(group.receivedCents, group.isReceivedEstimated),
  ];
}

function renderIncomeTable(earnings, grouping) {
  const isByPayer = grouping === 'payer';
  return renderTable({
    heading: i18n.t(`accountant.pdf.headings.${grouping}`),
    textColumns: isByPayer ? [grouping, 'form_and_checks'] : [grouping],
    amountColumns: ['gross', 'deductions', 'received'],
    rows: earnings.groups[grouping].map((group) => [
      getGroupTitle(grouping, group),
      ...(isByPayer ? [describeGroup(group)] : []),
      ...listIncomeAmounts(group),
    ]),
    totals: listIncomeAmounts(earnings),
  });
}

function renderKeyFigures(earnings) {
  const figures = {
    gross: formatAmount(earnings.grossCents, earnings.isGrossEstimated),
    deductions: formatAmount(earnings.deductionsCents, earnings.isDeductionEstimated),
    expenses: formatMoney(earnings.expensesCents),
    net: formatAmount(earnings.netCents, earnings.isReceivedEstimated),
  };
  const reasons = ESTIMATE_LISTS.filter((list) => earnings[list].length > 0)
    .map((list) => i18n.t(`earnings.${list}`, { count: earnings[list].length }))
    .join(i18n.t('earnings.listSeparator'));
  return html`<div class="key figures">
      ${Object.entries(figures).map(([name, amount]) => html`<div><span class="muted">${i18n.t(`accountant.pdf.${name}`)}</span><strong>${amount}</strong></div>`)}
    </div>
    ${reasons !== '' && html`<p class="muted">${i18n.t('accountant.pdf.estimateNote', { reasons })}</p>`}`;
}

function renderReimbursementTable({ reimbursedChecks, reimbursedCents }) {
  return renderTable({
    heading: i18n.t('accountant.pdf.reimbursementsHeading'),
    textColumns: ['paid_date', 'production', 'payer'],
    amountColumns: ['amount'],
    rows: reimbursedChecks.map((check) => [
      formatMediumDate(check.payment.receivedDate),
      check.production?.title,
      check.payerName,
      formatMoney(check.reimbursedCents),
    ]),
    totals: [formatMoney(reimbursedCents)],
  });
}

function renderExpenseTable({ categoryTotals, expenses, totalCents }) {
  return renderTable({
    heading: i18n.t('accountant.pdf.expensesHeading'),
    textColumns: ['category'],
    amountColumns: ['expense_count', 'amount'],
    rows: categoryTotals.map(({ category, expenseCount, amountCents }) => [
      i18n.t(`expenses.categories.${category}`),
      expenseCount,
      formatMoney(amountCents),
    ]),
    totals: [expenses.length, formatMoney(totalCents)],
  });
}

function renderMileage(mileageLog, year) {
  const { entries, valueCents } = mileageLog;
  const mileage = joinDetails([
    i18n.t('accountant.pdf.tripCount', { count: entries.length }),
    describeMileage(mileageLog),
  ]);
  const sentence =
    valueCents === null
      ? i18n.t('accountant.pdf.milesOnly', { mileage, year })
      : i18n.t('accountant.pdf.mileageValue', { mileage, year, amount: formatMoney(valueCents) });
  return (
    entries.length > 0 &&
    html`<section>
      <h2>${i18n.t('accountant.pdf.mileageHeading')}</h2>
      <p>${sentence}</p>
    </section>`
  );
}

function renderMissingReceipts(missingFiles) {
  return (
    missingFiles.length > 0 &&
    html`<h2>${i18n.t('accountant.pdf.missingHeading')}</h2>
      <p class="muted">${i18n.t('accountant.pdf.missingMessage')}</p>
      <div class="files">${missingFiles.map(({ name }) => html`<div>${name}</div>`)}</div>`
  );
}

const SUMMARY_STYLE = html`<style>
  .figures {
    display: flex;
    justify-content: space-between;
  }
  .figures strong {
    font-size: 15pt;
  }
  th.amount {
    width: 88pt;
  }
  td.text {
    overflow-wrap: anywhere;
  }
  .files {
    columns: 2;
  }
  footer {
    margin-top: 16pt;
    font-size: 8.5pt;
  }
</style>`;

/** Returns the HTML of a YearReport's summary. `missingFiles` are receipts that the device lacks. */
export function buildSummaryHtml({ year, today, actorName, earnings, spending }, missingFiles) {
  return buildPdfDocument({
    title: i18n.t('accountant.pdf.title', { year }),
    subtitle: joinDetails([
      actorName,
      i18n.t('earnings.subtitle'),
      i18n.t('accountant.pdf.prepared', { date: formatMediumDate(today) }),
    ]),
    body: [
      SUMMARY_STYLE,
      renderKeyFigures(earnings),
      renderIncomeTable(earnings, 'payer'),
      renderIncomeTable(earnings, 'state'),
      renderReimbursementTable(earnings),
      renderExpenseTable(spending),
      renderMileage(spending.mileageLog, year),
      renderIncomeTable(earnings, 'month'),
      renderIncomeTable(earnings, 'production'),
      renderMissingReceipts(missingFiles),
      html`<footer class="muted">${i18n.t('accountant.pdf.footnote')}</footer>`,
    ],
  });
}
