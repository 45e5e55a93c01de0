import { screen } from '@testing-library/react-native';

import { CONTACT, LINKED_CONTACT, renderContactRoute, SHOOT } from './support';
import { buildContact } from '../../support/factories';
import { fillField, pressButton, toggleCheckbox } from '../../support/interactions';

describe('ProductionContactsSection', () => {
  test('links a new contact to the production', async () => {
    await renderContactRoute(`/shoot/${SHOOT.id}`);
    await pressButton('Add a contact');
    await fillField('Name', 'Priya Raman');

    await pressButton('Save contact');

    expect(screen.getByRole('button', { name: /Priya Raman/ })).toHaveTextContent(/On set/);
  });

  test('links a saved contact', async () => {
    await renderContactRoute(`/shoot/${SHOOT.id}`, [CONTACT]);
    await pressButton('Add a contact');

    await toggleCheckbox(/Dana Whitfield/);
    await pressButton('Done');

    expect(screen.getByRole('button', { name: /Dana Whitfield/ })).toBeOnTheScreen();
  });

  test('shows a linked contact as checked', async () => {
    await renderContactRoute(`/shoot/${SHOOT.id}`, [LINKED_CONTACT]);

    await pressButton('Add or remove contacts');

    expect(screen.getByRole('checkbox', { name: /Dana Whitfield/ })).toBeChecked();
  });

  test('unlinks a contact without deleting it', async () => {
    const { listRecords } = await renderContactRoute(`/shoot/${SHOOT.id}`, [LINKED_CONTACT]);
    await pressButton('Add or remove contacts');

    await toggleCheckbox(/Dana Whitfield/);

    expect(listRecords('contacts')).toMatchObject([{ productionIds: [] }]);
  });

  test('keeps a contact that was linked through the search in the list', async () => {
    const contacts = Array.from({ length: 10 }, () => buildContact({ name: 'Ann' }));
    await renderContactRoute(`/shoot/${SHOOT.id}`, [...contacts, CONTACT]);
    await pressButton('Add a contact');
    await fillField('Search contacts', 'dana');
    await toggleCheckbox(/Dana Whitfield/);

    await fillField('Search contacts', '');

    expect(screen.getByRole('checkbox', { name: /Dana Whitfield/ })).toBeChecked();
  });

  test('mounts 6 of 30 unlinked contacts and counts the rest', async () => {
    const contacts = Array.from({ length: 30 }, () => buildContact());
    await renderContactRoute(`/shoot/${SHOOT.id}`, contacts);

    await pressButton('Add a contact');

    expect(screen.getAllByRole('checkbox')).toHaveLength(6);
    expect(screen.getByText('Search to find 24 more.')).toBeOnTheScreen();
  });
});
