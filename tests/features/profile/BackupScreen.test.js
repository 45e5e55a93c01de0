import { act, screen } from '@testing-library/react-native';

import { buildHttpError, buildPullPage } from '../../support/createFakeApi';
import { buildContact } from '../../support/factories';
import { advanceTime, pressButton } from '../../support/interactions';
import { RATES } from '../../support/rates';
import { renderApp } from '../../support/renderApp';
import { acceptUpload, stallUpload } from '../../support/transfers';

const SUCCESS_MESSAGE = 'Your changes are backed up';
const WORKING_ROUTES = {
  'GET /rates': () => RATES,
  'GET /sync': () => buildPullPage(),
  'POST /sync': () => ({ revision: 1 }),
};

async function renderWithPendingContact(routes) {
  const { client } = await renderApp('/backup', { now: '2027-01-19T17:42:00-08:00', routes });
  await act(() => client.actions.saveRecord('contacts', buildContact({ name: 'Dana Cole' })));
  return { client };
}

describe('BackupScreen', () => {
  test('counts the pending changes and files while offline', async () => {
    const { client } = await renderWithPendingContact();

    await act(() => client.sync.setProfilePhoto(client.services.device.createPickedFile()));

    expect(screen.root).toHaveTextContent(/Waiting for signal.*Changes waiting2Files waiting1/);
  });

  test('shows the time of a successful backup', async () => {
    await renderWithPendingContact(WORKING_ROUTES);

    await pressButton('Back up now');

    expect(screen.root).toHaveTextContent(/Everything is backed up.*Today, 5:42 PM/);
  });

  test('says that the data is kept when the server is unreachable', async () => {
    await renderWithPendingContact();

    await pressButton('Back up now');

    expect(screen.getByText(/didn’t back up\. Everything is still/)).toBeOnTheScreen();
  });

  test.each([
    {
      field: 'phone',
      type: 'string_too_long',
      reason: /The phone number wasn’t accepted\. Check it and save again\./,
    },
    { field: 'productionIds', type: 'too_long', reason: /too many productions\. Remove some/ },
  ])('names a rejected record and its $field', async ({ field, type, reason }) => {
    const issue = { loc: ['body', 'records', 'contacts', 0, field], msg: 'Too long', type };
    const error = buildHttpError(422, { code: 'validation_failed', detail: [issue] });
    await renderWithPendingContact({
      ...WORKING_ROUTES,
      'POST /sync': () => Promise.reject(error),
    });

    await pressButton('Back up now');

    expect(screen.getByRole('button', { name: /^Contact: Dana Cole/ })).toHaveTextContent(reason);
  });

  test('explains the limit on an account’s records', async () => {
    const issue = {
      loc: ['body', 'records', 'contacts', 0],
      msg: 'Too many records',
      type: 'record_quota_exceeded',
    };
    const error = buildHttpError(422, { code: 'validation_failed', detail: [issue] });
    await renderWithPendingContact({
      ...WORKING_ROUTES,
      'POST /sync': () => Promise.reject(error),
    });

    await pressButton('Back up now');

    expect(screen.getByText(/reached its limit of saved items/)).toBeOnTheScreen();
  });

  test('reports success offline when nothing is waiting', async () => {
    await renderApp('/backup');

    await pressButton('Back up now');

    expect(screen.getByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  });

  test('asks for an update after a 426, and keeps the change waiting', async () => {
    const error = buildHttpError(426, { code: 'upgrade_required' });
    await renderWithPendingContact({ 'POST /sync': () => Promise.reject(error) });

    await pressButton('Back up now');

    expect(screen.root).toHaveTextContent(/Update Callwrap to keep backing up.*Changes waiting1/);
  });
});

describe('BackupScreen with a waiting file', () => {
  async function startBackup(uploadFile) {
    const { client, device } = await renderApp('/backup', {
      routes: WORKING_ROUTES,
      isOnline: true,
    });
    jest.spyOn(client.services.fileSystem, 'uploadFile').mockImplementation(uploadFile);
    await act(() => client.sync.setProfilePhoto(device.createPickedFile()));
    await pressButton('Back up now');
  }

  test('reports nothing while the upload runs', async () => {
    await startBackup(stallUpload);

    expect(screen.root).not.toHaveTextContent(/are backed up|was backed up|didn’t back up/);
  });

  test('reports success once a slow upload has finished', async () => {
    await startBackup(
      (request) =>
        new Promise((resolve) => setTimeout(() => resolve(acceptUpload(request)), 20_000)),
    );

    await advanceTime(20_000);

    expect(screen.getByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  });

  test.each([
    { status: 415, summary: 'Some things aren’t backed up' },
    { status: 507, summary: 'Some files aren’t uploading' },
  ])('agrees with its summary after a $status', async ({ status, summary }) => {
    await startBackup(async () => ({ status, body: '' }));

    expect(screen.getByText(summary)).toBeOnTheScreen();
    expect(screen.getByText('Not everything was backed up.')).toBeOnTheScreen();
  });

  test('ends the backup when the upload is canceled', async () => {
    await startBackup(stallUpload);

    await pressButton('Cancel upload of Profile photo');

    expect(screen.getByText('Not everything was backed up.')).toBeOnTheScreen();
  });
});
