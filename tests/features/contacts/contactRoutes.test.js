import { screen } from '@testing-library/react-native';

import { listContacts, pressButton, receiveContact } from './support';
import { buildContact, buildProduction, buildShoot } from '../../support/factories';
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
    const { user, client, getPathname } = await renderRoute('/contact/new');
    await user.paste(screen.getByLabelText('Name'), 'Priya Raman');

    await pressButton(user, 'Save contact');

    expect(getPathname()).toBe(`/contact/${listContacts(client)[0].id}`);
  });

  test('requires a name', async () => {
    const { user } = await renderRoute('/contact/new');

    await pressButton(user, 'Save contact');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });
});

describe('EditContactScreen', () => {
  test('keeps an incoming change to a field that was not edited', async () => {
    const { user, client } = await renderRoute(`/contact/${CONTACT.id}/edit`, [CONTACT]);
    await user.paste(screen.getByLabelText('Company'), 'Whitfield Casting');
    await receiveContact(client, { ...CONTACT, notes: 'Self-tapes by noon.' });

    await pressButton(user, 'Save contact');

    expect(listContacts(client)).toMatchObject([
      { company: 'Whitfield Casting', notes: 'Self-tapes by noon.' },
    ]);
  });
});

describe('ContactScreen', () => {
  test('names the linked production before deleting', async () => {
    const { user } = await renderRoute(`/contact/${CONTACT.id}`, [LINKED_CONTACT]);

    await pressButton(user, 'Delete contact');

    expect(screen.getByText(/come off Harbor Lights/)).toBeOnTheScreen();
  });

  test('deletes the contact after confirmation', async () => {
    const { user, client } = await renderRoute(`/contact/${CONTACT.id}`, [CONTACT]);
    await pressButton(user, 'Delete contact');

    await pressButton(user, 'Delete');

    expect(listContacts(client)).toEqual([]);
  });

  test('links a production', async () => {
    const { user, client } = await renderRoute(`/contact/${CONTACT.id}`, [CONTACT]);
    await pressButton(user, 'Add or remove productions');

    await user.press(screen.getByRole('checkbox', { name: /Harbor Lights/ }));

    expect(listContacts(client)[0].productionIds).toEqual([PRODUCTION.id]);
  });

  test('shows the merged contact when the merge deletes the displayed id', async () => {
    const contacts = [1, 2].map(() => buildContact({ email: 'dana@example.com' }));
    const [keptId, deletedId] = contacts.map((contact) => contact.id).sort();
    const { user, getPathname } = await renderRoute(`/contact/${deletedId}`, contacts);
    await pressButton(user, 'Merge');

    await pressButton(user, 'Merge into one contact');

    expect(getPathname()).toBe(`/contact/${keptId}`);
  });
});

describe('ProductionContactsSection', () => {
  test('links a new contact to the production', async () => {
    const { user } = await renderRoute(`/shoot/${SHOOT.id}`);
    await pressButton(user, 'Add or remove contacts');
    await user.paste(screen.getByLabelText('Name'), 'Priya Raman');

    await pressButton(user, 'Save contact');

    expect(screen.getByRole('button', { name: /Priya Raman/ })).toHaveTextContent(/On set/);
  });

  test('links a saved contact', async () => {
    const { user } = await renderRoute(`/shoot/${SHOOT.id}`, [CONTACT]);
    await pressButton(user, 'Add or remove contacts');

    await user.press(screen.getByRole('checkbox', { name: /Dana Whitfield/ }));
    await pressButton(user, 'Done');

    expect(screen.getByRole('button', { name: /Dana Whitfield/ })).toBeOnTheScreen();
  });

  test('unlinks a contact without deleting it', async () => {
    const { user, client } = await renderRoute(`/shoot/${SHOOT.id}`, [LINKED_CONTACT]);
    await pressButton(user, 'Add or remove contacts');

    await user.press(screen.getByRole('checkbox', { name: /Dana Whitfield/, checked: true }));

    expect(listContacts(client)).toMatchObject([{ productionIds: [] }]);
  });

  test('mounts 6 of 30 unlinked contacts and counts the rest', async () => {
    const contacts = Array.from({ length: 30 }, () => buildContact());
    const { user } = await renderRoute(`/shoot/${SHOOT.id}`, contacts);

    await pressButton(user, 'Add or remove contacts');

    expect(screen.getAllByRole('checkbox')).toHaveLength(6);
    expect(screen.getByText('Search to find 24 more.')).toBeOnTheScreen();
  });
});
