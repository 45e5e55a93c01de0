import { screen } from '@testing-library/react-native';

import { CONTACT, LINKED_CONTACT, PRODUCTION, renderContactRoute } from './support';
import { buildContact } from '../../support/factories';
import { pressButton, toggleCheckbox } from '../../support/interactions';

describe('ContactScreen', () => {
  test('names the linked production before deleting', async () => {
    await renderContactRoute(`/contact/${CONTACT.id}`, [LINKED_CONTACT]);

    await pressButton('Delete contact');

    expect(screen.getByText(/come off Harbor Lights/)).toBeOnTheScreen();
  });

  test('deletes the contact after confirmation', async () => {
    const { listRecords } = await renderContactRoute(`/contact/${CONTACT.id}`, [CONTACT]);
    await pressButton('Delete contact');

    await pressButton('Delete');

    expect(listRecords('contacts')).toEqual([]);
  });

  test('links a production', async () => {
    const { listRecords } = await renderContactRoute(`/contact/${CONTACT.id}`, [CONTACT]);
    await pressButton('Add or remove productions');

    await toggleCheckbox(/Harbor Lights/);

    expect(listRecords('contacts')[0].productionIds).toEqual([PRODUCTION.id]);
  });

  test('shows the merged contact when the merge deletes the displayed id', async () => {
    const contacts = [1, 2].map(() => buildContact({ email: 'dana@example.com' }));
    const [keptId, deletedId] = contacts.map((contact) => contact.id).sort();
    const { getPathname } = await renderContactRoute(`/contact/${deletedId}`, contacts);
    await pressButton('Merge');

    await pressButton('Merge into one contact');

    expect(getPathname()).toBe(`/contact/${keptId}`);
  });
});
