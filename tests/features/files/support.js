import { buildDay, buildExpense, buildPayment, buildRecords } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

export const DAY = buildDay();
export const EXPENSE = buildExpense({ category: 'travel' });
export const PAYMENT = buildPayment({ kind: 'residual', payerName: 'Marquee Payroll' });

/** Renders `path` offline, with the records above and `attachments` from another device. */
export async function renderFiles(path, attachments = [], options = {}) {
  const app = await renderApp(path, {
    records: { ...buildRecords([DAY]), attachments, expenses: [EXPENSE], payments: [PAYMENT] },
    routes: { 'GET /health': () => ({ status: 'ok' }) },
    ...options,
  });

  async function attachFiles(
    files,
    { buttonName = 'Attach a file', sourceName = 'Browse files' } = {},
  ) {
    app.device.setPickerResult(files);
    await pressButton(buttonName);
    await pressButton(sourceName);
  }

  return {
    ...app,
    fileSystem: app.client.services.fileSystem,
    attachFiles,
  };
}
