import { createTestClient } from '../support/createTestClient';
import { buildContact } from '../support/factories';

const ORIGINAL = buildContact({ phone: '(310) 555-0142' });
const DUPLICATE = buildContact({ name: 'Dana W', phone: '+1 310.555.0142' });

describe('saveContactMerge', () => {
  function mergePair(client, contactIds) {
    const options = { formatNote: (field, value) => value };
    return client.actions.saveContactMerge(contactIds, options);
  }

  test('keeps the same id on devices that merge in opposite directions', async () => {
    const records = { contacts: [ORIGINAL, DUPLICATE] };
    const firstClient = await createTestClient({ records });
    const secondClient = await createTestClient({ records });

    await mergePair(firstClient, [ORIGINAL.id, DUPLICATE.id]);
    await mergePair(secondClient, [DUPLICATE.id, ORIGINAL.id]);

    expect(firstClient.listRecords('contacts')[0].id).toBe(
      secondClient.listRecords('contacts')[0].id,
    );
  });

  test('keeps an earlier Keep both choice of the source contact', async () => {
    const colleague = buildContact({ name: 'Sam', phone: ORIGINAL.phone });
    const client = await createTestClient({
      records: { contacts: [ORIGINAL, DUPLICATE, colleague] },
    });
    await client.actions.markContactsDistinct([colleague.id, DUPLICATE.id]);

    await mergePair(client, [ORIGINAL.id, DUPLICATE.id]);

    const mergedContact = client.listRecords('contacts').find(({ id }) => id !== colleague.id);
    expect(mergedContact.distinctContactIds).toEqual([colleague.id]);
  });
});
