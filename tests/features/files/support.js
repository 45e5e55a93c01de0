import { buildRecords, buildDay } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

export const SHOOT_ROW = buildDay();

/** Renders `path` offline, with one shoot and `attachments` that another device attached. */
export async function renderFiles(path, attachments = []) {
  const app = await renderApp(path, {
    records: { ...buildRecords([SHOOT_ROW]), attachments },
    routes: { 'GET /health': () => ({ status: 'ok' }) },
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
