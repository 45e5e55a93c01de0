import { act, fireEvent, screen } from '@testing-library/react-native';

import { ImportScreen } from '../../../src/features/import/ImportScreen';
import { buildJobRows, buildWorkbook, JOBS_CSV, RESIDUALS_CSV } from '../../support/importFiles';
import { advanceTime, pressButton, selectRadio } from '../../support/interactions';
import { renderApp, renderScreen } from '../../support/renderApp';

const WORK_DURATION_MS = 1000;

async function chooseFile({ device }, content) {
  device.setPickerResult([{ name: 'jobs.csv', mimeType: 'text/csv', content }]);
  await pressButton('Choose a file');
  await screen.findByRole('button', { name: 'Choose another file' });
}

async function renderPreview(content) {
  const app = await renderScreen(<ImportScreen />);
  await chooseFile(app, content);
  return app;
}

async function pressAndWait(name) {
  await pressButton(name);
  await advanceTime(WORK_DURATION_MS);
}

async function selectAnswer(name) {
  await selectRadio(name);
  await advanceTime(WORK_DURATION_MS);
}

async function toggleSwitch(name) {
  await act(async () => fireEvent.press(screen.getByRole('switch', { name })));
  await advanceTime(WORK_DURATION_MS);
}

describe('ImportScreen', () => {
  test('names the production, payer and date of a residual in the preview', async () => {
    await renderPreview(RESIDUALS_CSV);

    expect(screen.root).toHaveTextContent(/Pine RidgeLot Pay, LLC Aug 3, 2026\$50\.00/);
  });

  test('stays on its start when the picker is canceled', async () => {
    await renderScreen(<ImportScreen />);

    await pressAndWait('Choose a file');

    expect(screen.getByRole('heading', { name: 'Bring your history' })).toBeOnTheScreen();
  });

  test('adds a deleted day again on request', async () => {
    const content = 'Date,Show,Gross,Paid on\n5/4/26,Pine Ridge,100,';
    const app = await renderPreview(content);
    await pressAndWait('Import 1 day');
    await act(() => app.client.actions.deleteShoot(app.listRecords('shoots')[0].id));
    app.device.setPickerResult([{ name: 'jobs.csv', mimeType: 'text/csv', content }]);
    await pressButton('Choose another file');
    await screen.findByText('You deleted 1 of these before');

    await selectAnswer('Add again');
    await pressAndWait('Import 1 day');

    expect(app.listRecords('shoots')).toHaveLength(1);
  });

  test('writes nothing before the actor confirms', async () => {
    const { client } = await renderPreview(JOBS_CSV);

    expect(screen.getByText('Ready to import · May 2026 – Jun 2026')).toBeOnTheScreen();
    expect(client.store.listPendingEntries()).toEqual([]);
  });

  test.each(['Row 8: “TBD” is not a date', '1 paid day has no date paid', '5/4/26 is May 4, 2026'])(
    'says "%s" in the preview',
    async (text) => {
      await renderPreview(JOBS_CSV);

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test('imports a list without a header once its columns are chosen', async () => {
    const { listRecords } = await renderPreview('5/4/26,Pine Ridge,230');
    for (const [index, field] of [/^Date worked/, /^Production/, /^Gross/].entries()) {
      await pressButton(field);
      await selectAnswer(new RegExp(`^Column ${index + 1}`));
    }

    await pressAndWait('Import 1 day');

    expect(listRecords('shoots')).toMatchObject([{ date: '2026-05-04', rateCents: 23000 }]);
  });

  test('reads dates day first when the actor says so', async () => {
    await renderPreview('Date,Show,Gross\n5/4/26,Pine Ridge,230');

    await selectAnswer('Day first');

    expect(screen.getByText('Ready to import · Apr 2026')).toBeOnTheScreen();
  });

  test('leaves out a sheet that the actor switches off', async () => {
    const [header, ...rows] = buildJobRows(7);
    await renderPreview(
      buildWorkbook({ Spring: [header, ...rows.slice(0, 2)], Fall: [header, ...rows.slice(2)] }),
    );

    await toggleSwitch(/^Spring/);

    expect(screen.getByRole('button', { name: 'Import 5 days' })).toBeEnabled();
  });

  test('changes the totals with the answer to a question about money', async () => {
    await renderPreview('Date,Show,Gross,Amount paid\n5/4/26,Pine Ridge,400,100');
    expect(screen.root).toHaveTextContent(/Gross paid\$100\.00Still owed\$300\.00/);

    await selectAnswer('Taxes and fees');

    expect(screen.root).toHaveTextContent(/Gross paid\$400\.00Still owed\$0\.00/);
  });

  test('corrects an amount that differs in the file once its switch is on', async () => {
    const app = await renderPreview('Date,Show,Gross,Paid on\n5/4/26,Pine Ridge,100,');
    await pressAndWait('Import 1 day');
    const content = 'Date,Show,Gross,Paid on\n5/4/26,Pine Ridge,130,';
    app.device.setPickerResult([{ name: 'jobs.csv', mimeType: 'text/csv', content }]);
    await pressButton('Choose another file');
    await screen.findByText('Gross $100.00 → $130.00');

    await toggleSwitch(/^Pine Ridge/);
    await pressAndWait('Import 1 correction');

    expect(app.listRecords('shoots')).toMatchObject([{ rateCents: 13000 }]);
    expect(screen.getByRole('heading', { name: '1 correction imported' })).toBeOnTheScreen();
  });

  test('says how to save a file that is not UTF-8', async () => {
    await renderPreview(Buffer.from(JOBS_CSV, 'latin1'));

    expect(screen.getByText(/Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
  });

  test('offers the rest after the storage fills up', async () => {
    const { client } = await renderPreview(buildJobRows(120).join('\n'));
    const { storage } = client.services;
    const { setMany } = storage;
    jest
      .spyOn(storage, 'setMany')
      .mockImplementationOnce(setMany)
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressAndWait('Import 120 days');

    await pressAndWait('Import 60 days');

    expect(
      screen.getByRole('heading', { name: '120 days and 30 checks imported' }),
    ).toBeOnTheScreen();
  });

  test('undoes an import after asking', async () => {
    const { listRecords } = await renderPreview(JOBS_CSV);
    await pressAndWait('Import 4 days');

    await pressAndWait('Undo import');
    await pressAndWait('Delete what it added');

    expect(listRecords('shoots')).toEqual([]);
  });

  test('raises one alert for many overdue weeks', async () => {
    const app = await renderApp('/import');
    await chooseFile(
      app,
      buildJobRows(250)
        .map((cells) => cells.slice(0, -1))
        .join('\n'),
    );
    await selectAnswer('No, still owed');

    await pressAndWait('Import 250 days');
    await advanceTime(10 * WORK_DURATION_MS);

    expect(app.device.getDeliveredNotifications()).toHaveLength(1);
  });
});
