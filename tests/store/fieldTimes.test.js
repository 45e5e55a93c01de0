import { MAX_FIELD_TIME_COUNT } from '../../src/domain/limits';
import { mergeServerRecords } from '../../src/sync/mergeServerRecords';
import { createTestClient } from '../support/createTestClient';
import { buildAdjustment, buildContact, buildShoot, createTestId } from '../support/factories';

const EDITED_AT = '2027-01-12T20:00:00.000Z';
const LATER_INSTANT = '2027-01-12T21:00:00.000Z';
const SHOOT = buildShoot();
const CONTACT = buildContact();

let client;

beforeEach(async () => {
  jest.setSystemTime(Date.parse(EDITED_AT));
  client = await createTestClient({ records: { shoots: [SHOOT], contacts: [CONTACT] } });
});

const updateShoot = (changes) => client.actions.updateRecord('shoots', SHOOT.id, changes);

describe('changedAtByField', () => {
  test('is empty in a new record, whatever the saved fields hold', async () => {
    const fields = buildContact({ changedAtByField: { name: LATER_INSTANT } });

    expect((await client.actions.saveRecord('contacts', fields)).changedAtByField).toEqual({});
  });

  test.each([
    { edit: 'a field group', changes: { rateCents: 2500, rateUnit: 'hourly' }, key: 'rateCents' },
    {
      edit: 'a list item',
      changes: { adjustments: [buildAdjustment()] },
      key: 'adjustments.smoke',
    },
  ])('gains one time for $edit', async ({ changes, key }) => {
    const { changedAtByField } = await updateShoot(changes);

    expect(changedAtByField).toEqual({ '*': SHOOT.updatedAt, [key]: EDITED_AT });
  });

  test('gains no time for a recalculation', async () => {
    const { changedAtByField } = await updateShoot({ inZone: false, milesOutside: 3 });

    expect(changedAtByField).toEqual({ '*': SHOOT.updatedAt });
  });

  test('drops its oldest time at the limit', async () => {
    const productionIds = Array.from({ length: MAX_FIELD_TIME_COUNT - 1 }, createTestId);
    await client.actions.updateRecord('contacts', CONTACT.id, { notes: 'Prefers texts' });

    const contact = await client.actions.updateRecord('contacts', CONTACT.id, { productionIds });

    expect(Object.keys(contact.changedAtByField)).toEqual([
      '*',
      ...productionIds.map((id) => `productionIds.${id}`),
    ]);
  });
});

describe('a merge without field times', () => {
  test('keeps a format 2 rate that a restore dropped, and a later note', async () => {
    const record = { ...SHOOT, rateCents: 50000, updatedAt: EDITED_AT };
    const changedAtByField = { '*': SHOOT.updatedAt, notes: LATER_INSTANT };
    await client.store.commit(() => ({
      entries: [{ collection: 'shoots', record, syncStatus: 'pending' }],
    }));

    await mergeServerRecords(client.store, {
      shoots: [{ ...SHOOT, notes: 'Gate 4', updatedAt: LATER_INSTANT, changedAtByField }],
    });

    expect(client.listRecords('shoots')).toMatchObject([{ rateCents: 50000, notes: 'Gate 4' }]);
  });

  test.each([
    { change: 'edit', serverChanges: { notes: 'Gate 4' }, expectedCount: 1 },
    { change: 'recalculation', serverChanges: { inZone: true }, expectedCount: 0 },
  ])(
    'leaves $expectedCount shoots after an unsent deletion and a format 2 $change',
    async ({ serverChanges, expectedCount }) => {
      await client.actions.deleteRecord('shoots', SHOOT.id);

      await mergeServerRecords(client.store, {
        shoots: [{ ...SHOOT, ...serverChanges, updatedAt: '2027-01-01T00:00:00.001Z' }],
      });

      expect(client.listRecords('shoots')).toHaveLength(expectedCount);
    },
  );
});
