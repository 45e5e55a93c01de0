import { screen } from '@testing-library/react-native';

import { ContactsScreen } from '../../../src/features/contacts/ContactsScreen';
import { buildContact } from '../../support/factories';
import { pressButton, selectRadio } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

const ORIGINAL = buildContact({
  name: 'Dana Whitfield',
  phone: '(310) 555-0142',
  updatedAt: '2027-01-01T00:00:00.000Z',
});
const DUPLICATE = buildContact({
  name: 'Dana W',
  phone: '+1 310.555.0142',
  email: 'dana@example.com',
  updatedAt: '2027-01-02T00:00:00.000Z',
});

function renderContacts(contacts = [ORIGINAL, DUPLICATE]) {
  return renderScreen(<ContactsScreen />, { records: { contacts } });
}

async function openMergeSheet(contacts) {
  const app = await renderContacts(contacts);
  await pressButton('Merge');
  return app;
}

describe('DuplicateBanner', () => {
  test('names a duplicate that arrives from another device', async () => {
    const { receiveRecords } = await renderContacts([ORIGINAL]);

    await receiveRecords({ contacts: [DUPLICATE] });

    expect(
      screen.getByText('Dana Whitfield and Dana W have the same phone number.'),
    ).toBeOnTheScreen();
  });

  test('disappears after Keep both', async () => {
    const { listRecords } = await renderContacts();

    await pressButton('Keep both');

    expect(screen.queryByText('Possible duplicate')).not.toBeOnTheScreen();
    expect(listRecords('contacts')).toHaveLength(2);
  });
});

describe('MergeSheet', () => {
  test('previews the unchosen value in the notes', async () => {
    await openMergeSheet();

    expect(screen.getByText('Other name: Dana W')).toBeOnTheScreen();
  });

  test('saves one contact with the chosen value and every other value', async () => {
    const { listRecords } = await openMergeSheet();
    await selectRadio('Dana W');

    await pressButton('Merge into one contact');

    expect(listRecords('contacts')).toMatchObject([
      {
        name: 'Dana W',
        phone: '(310) 555-0142',
        email: 'dana@example.com',
        notes: 'Other name: Dana Whitfield',
      },
    ]);
  });

  test('preselects the payroll group', async () => {
    await openMergeSheet([
      { ...ORIGINAL, category: 'on_set' },
      { ...DUPLICATE, category: 'payroll' },
    ]);

    expect(screen.getByRole('radio', { name: 'Payroll' })).toBeChecked();
  });

  test('saves with one write', async () => {
    const { client } = await openMergeSheet();
    const setMany = jest.spyOn(client.services.storage, 'setMany');

    await pressButton('Merge into one contact');

    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test('stays open with both contacts stored after a failed write', async () => {
    const { client, listRecords } = await openMergeSheet();
    jest.spyOn(client.services.storage, 'setMany').mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Merge into one contact');

    expect(screen.getByRole('button', { name: 'Merge into one contact' })).toBeEnabled();
    expect(listRecords('contacts')).toHaveLength(2);
  });

  test('rejects a merge whose notes exceed the limit', async () => {
    await openMergeSheet([{ ...ORIGINAL, notes: 'a'.repeat(2000) }, DUPLICATE]);

    expect(screen.getByText(/over 2000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Merge into one contact' })).toBeDisabled();
  });

  test('closes when another device deletes one of the contacts', async () => {
    const { receiveRecords } = await openMergeSheet();

    await receiveRecords({ contacts: [{ ...DUPLICATE, deletedAt: DUPLICATE.updatedAt }] });

    expect(screen.queryByText('Merge contacts')).not.toBeOnTheScreen();
  });
});
