import { act, screen } from '@testing-library/react-native';

import { buildHttpError, buildPullPage } from '../../support/createFakeApi';
import { buildContact } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { RATES } from '../../support/rates';
import { renderApp } from '../../support/renderApp';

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

  test('asks for an update after a 426, and keeps the change waiting', async () => {
    const error = buildHttpError(426, { code: 'upgrade_required' });
    await renderWithPendingContact({ 'POST /sync': () => Promise.reject(error) });

    await pressButton('Back up now');

    expect(screen.root).toHaveTextContent(/Update Callwrap to keep backing up.*Changes waiting1/);
  });
});
