import { screen } from '@testing-library/react-native';

import { ContactsScreen } from '../../../src/features/contacts/ContactsScreen';
import { buildContact } from '../../support/factories';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

const PHONE = '(310) 555-0142';
const EMAIL = 'dana@example.com';
const CONTACTS = [
  buildContact({ name: 'Helen Okafor', category: 'payroll' }),
  buildContact({ name: 'Dana Whitfield', category: 'casting', phone: PHONE, email: EMAIL }),
];

function renderContacts(contacts = CONTACTS) {
  return renderScreen(<ContactsScreen />, { records: { contacts } });
}

describe('ContactsScreen', () => {
  test('offers to add a contact when there is none', async () => {
    await renderContacts([]);

    expect(screen.getByRole('button', { name: 'Add your first contact' })).toBeOnTheScreen();
  });

  test('shows a heading for each category that has a contact', async () => {
    await renderContacts();

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Contacts', 'Casting', 'Payroll']);
  });

  test('hides the contacts that do not match the search', async () => {
    await renderContacts();

    await fillField('Search contacts', 'helen');

    expect(screen.getByText('Helen Okafor')).toBeOnTheScreen();
    expect(screen.queryByText('Dana Whitfield')).not.toBeOnTheScreen();
  });

  test('clears a search without matches through Show all', async () => {
    await renderContacts();
    await fillField('Search contacts', 'zzz');

    await pressButton('Show all');

    expect(screen.getByText('Dana Whitfield')).toBeOnTheScreen();
  });

  test.each([
    { label: 'Call', expectedLink: { type: 'dialer', phone: PHONE } },
    { label: 'Text', expectedLink: { type: 'message', phone: PHONE } },
    { label: 'Email', expectedLink: { type: 'mail', to: EMAIL } },
  ])('opens the app for $label with one press', async ({ label, expectedLink }) => {
    const { device } = await renderContacts();

    await pressButton(`${label} Dana Whitfield`);

    expect(device.getState().openedLinks).toEqual([expectedLink]);
  });

  test('has no call button for a contact without a phone', async () => {
    await renderContacts();

    expect(screen.queryByRole('button', { name: 'Call Helen Okafor' })).not.toBeOnTheScreen();
  });

  test('copies the number on a device without a dialer', async () => {
    const { device, client } = await renderContacts();
    device.setState({ hasDialer: false });
    await pressButton('Call Dana Whitfield');

    await pressButton('Copy number');

    expect(await client.services.clipboard.readText()).toBe(PHONE);
  });
});
