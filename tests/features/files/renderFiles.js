import { screen } from '@testing-library/react-native';

import { buildRecords } from '../../support/buildRecords';
import { buildShootRow } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

export const SHOOT_ROW = buildShootRow();

/** Renders `path` offline, with one shoot and `attachments` that another device attached. */
export async function renderFiles(path, attachments = []) {
  const app = await renderApp(path, {
    now: '2027-01-19T12:00:00-08:00',
    records: { ...buildRecords([SHOOT_ROW]), attachments },
    routes: { 'GET /health': () => ({ status: 'ok' }) },
  });
  const pressButton = (name) => app.user.press(screen.getByRole('button', { name }));

  async function attachFiles(files, { opener = 'Attach a file', source = 'Browse files' } = {}) {
    app.device.setPickerResult(files);
    await pressButton(opener);
    await pressButton(source);
  }

  return {
    ...app,
    fileSystem: app.client.services.fileSystem,
    pressButton,
    attachFiles,
    selectRadio: (name) => app.user.press(screen.getByRole('radio', { name })),
    listAttachments: () => Object.values(app.client.store.getState().attachments),
  };
}
