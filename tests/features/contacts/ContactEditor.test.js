import { screen } from '@testing-library/react-native';

import { CONTACT, renderContactRoute } from './support';
import { fillField, pressButton } from '../../support/interactions';

describe('NewContactScreen', () => {
  test('opens the saved contact', async () => {
    const { listRecords, getPathname } = await renderContactRoute('/contact/new');
    await fillField('Name', 'Priya Raman');

    await pressButton('Save contact');

    expect(getPathname()).toBe(`/contact/${listRecords('contacts')[0].id}`);
  });

  test('requires a name', async () => {
    await renderContactRoute('/contact/new');

    await pressButton('Save contact');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });
});

describe('EditContactScreen', () => {
  test('keeps an incoming change to a field that was not edited', async () => {
    const { listRecords, receiveRecords } = await renderContactRoute(
      `/contact/${CONTACT.id}/edit`,
      [CONTACT],
    );
    await fillField('Company', 'Whitfield Casting');
    await receiveRecords({ contacts: [{ ...CONTACT, notes: 'Self-tapes by noon.' }] });

    await pressButton('Save contact');

    expect(listRecords('contacts')).toMatchObject([
      { company: 'Whitfield Casting', notes: 'Self-tapes by noon.' },
    ]);
  });
});
