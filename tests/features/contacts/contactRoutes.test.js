import { screen } from '@testing-library/react-native';

import { buildContact, buildProduction, buildShoot } from '../../support/factories';
import { fillField, pressButton, toggleCheckbox } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const PRODUCTION = buildProduction({ title: 'Harbor Lights' });
const SHOOT = buildShoot({ productionId: PRODUCTION.id });
const CONTACT = buildContact({ name: 'Dana Whitfield' });
const LINKED_CONTACT = { ...CONTACT, productionIds: [PRODUCTION.id] };

function renderRoute(path, contacts = []) {
  return renderApp(path, { records: { contacts, productions: [PRODUCTION], shoots: [SHOOT] } });
}

describe('NewContactScreen', () => {
  test('opens the saved contact', async () => {
    const { listRecords, getPathname } = await renderRoute('/contact/new');
    await fillField('Name', 'Priya Raman');

    await pressButton('Save contact');

    expect(getPathname()).toBe(`/contact/${listRecords('contacts')[0].id}`);
  });

  test('requires a name', async () => {
    await renderRoute('/contact/new');

    await pressButton('Save contact');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });
});

describe('EditContactScreen', () => {
  test('keeps an incoming change to a field that was not edited', async () => {
    const { listRecords, receiveRecords } = await renderRoute(`/contact/${CONTACT.id}/edit`, [
      CONTACT,
    ]);
    await fillField('Company', 'Whitfield Casting');
    await receiveRecords({ contacts: [{ ...CONTACT, notes: 'Self-tapes by noon.' }] });

    await pressButton('Save contact');

    expect(listRecords('contacts')).toMatchObject([
      { company: 'Whitfield Casting', notes: 'Self-tapes by noon.' },
    ]);
  });
});

describe('ContactScreen', () => {
  test('names the linked production before deleting', async () => {
    await renderRoute(`/contact/${CONTACT.id}`, [LINKED_CONTACT]);

    await pressButton('Delete contact');

    expect(screen.getByText(/come off Harbor Lights/)).toBeOnTheScreen();
  });

  test('deletes the contact after confirmation', async () => {
    const { listRecords } = await renderRoute(`/contact/${CONTACT.id}`, [CONTACT]);
    await pressButton('Delete contact');

    await pressButton('Delete');

    expect(listRecords('contacts')).toEqual([]);
  });

  test('links a production', async () => {
    const { listRecords } = await renderRoute(`/contact/${CONTACT.id}`, [CONTACT]);
    await pressButton('Add or remove productions');

    await toggleCheckbox(/Harbor Lights/);

    expect(listRecords('contacts')[0].productionIds).toEqual([PRODUCTION.id]);
  });

  test('shows the merged contact when the merge deletes the displayed id', async () => {
    const contacts = [1, 2].map(() => buildContact({ email: 'dana@example.com' }));
    const [keptId, deletedId] = contacts.map((contact) => contact.id).sort();
    const { getPathname } = await renderRoute(`/contact/${deletedId}`, contacts);
    await pressButton('Merge');

    await pressButton('Merge into one contact');

    expect(getPathname()).toBe(`/contact/${keptId}`);
  });
});

describe('ProductionContactsSection', () => {
  test('links a new contact to the production', async () => {
    await renderRoute(`/shoot/${SHOOT.id}`);
    await pressButton('Add or remove contacts');
    await fillField('Name', 'Priya Raman');

    await pressButton('Save contact');

    expect(screen.getByRole('button', { name: /Priya Raman/ })).toHaveTextContent(/On set/);
  });

  test('links a saved contact', async () => {
    await renderRoute(`/shoot/${SHOOT.id}`, [CONTACT]);
    await pressButton('Add or remove contacts');

    await toggleCheckbox(/Dana Whitfield/);
    await pressButton('Done');

    expect(screen.getByRole('button', { name: /Dana Whitfield/ })).toBeOnTheScreen();
  });

  test('unlinks a contact without deleting it', async () => {
    const { listRecords } = await renderRoute(`/shoot/${SHOOT.id}`, [LINKED_CONTACT]);
    await pressButton('Add or remove contacts');

    await toggleCheckbox(/Dana Whitfield/);

    expect(listRecords('contacts')).toMatchObject([{ productionIds: [] }]);
  });

  test('mounts 6 of 30 unlinked contacts and counts the rest', async () => {
    const contacts = Array.from({ length: 30 }, () => buildContact());
    await renderRoute(`/shoot/${SHOOT.id}`, contacts);

    await pressButton('Add or remove contacts');

    expect(screen.getAllByRole('checkbox')).toHaveLength(6);
    expect(screen.getByText('Search to find 24 more.')).toBeOnTheScreen();
  });
});
