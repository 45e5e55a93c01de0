import { createClientWithShoot, PRODUCTION, SHOOT } from './support';
import { SCHEMA_VERSION } from '../../src/domain/limits';
import { buildMetadataKey, buildRecordKey } from '../../src/store/storageKeys';
import { mergeServerRecords } from '../../src/sync/mergeServerRecords';
import { planFile } from '../domain/import/support';
import { TEST_USER_ID } from '../support/accounts';
import { startTestClient } from '../support/createTestClient';
import { RATES } from '../support/rates';

const SHOOT_KEY = buildRecordKey(TEST_USER_ID, 'shoots', SHOOT.id);
const RATES_KEY = buildMetadataKey(TEST_USER_ID, 'rates');
// A field of the shoot, of its `payRules` and of an item of its `mealBreaks`.
const SHOOT_FIELDS = ['isWrapPlanned', 'mealPremiumHours', 'isGrace'];
const LATER_INSTANT = '2099-01-01T00:00:00.000Z';

/** Returns the JSON of `value` without any property named `field`, at any depth. */
function stringifyWithout(value, field) {
  return JSON.stringify(value, (key, item) => (key === field ? undefined : item));
}

async function restartWithout({ services }, key, field) {
  const value = JSON.parse((await services.storage.getMany([key]))[key]);
  await services.storage.setMany({ [key]: stringifyWithout(value, field) });
  return startTestClient(services);
}

describe('a launch on stored data that lacks a field', () => {
  test.each(SHOOT_FIELDS)('fills %s in a shoot', async (field) => {
    const client = await restartWithout(await createClientWithShoot(), SHOOT_KEY, field);

    expect(client.listRecords('shoots')).toEqual([SHOOT]);
  });

  test('fills a list of the cached rates', async () => {
    const { store } = await restartWithout(
      await createClientWithShoot(),
      RATES_KEY,
      'mileageRates',
    );

    expect(store.getState().rates).toEqual({ ...RATES, mileageRates: [] });
  });

  test('fills a rule in each row of the cached rate table', async () => {
    const client = await createClientWithShoot();

    const { store } = await restartWithout(client, RATES_KEY, 'mealPremiumHours');

    expect(store.getState().rates.rateTable).toEqual(
      RATES.rateTable.map((row) => ({ ...row, mealPremiumHours: 0 })),
    );
  });

  test.each(SHOOT_FIELDS)('replays an edit without %s on a newer server record', async (field) => {
    const changes = {
      wrapTime: '21:00',
      mealBreaks: [{ ...SHOOT.mealBreaks[0], end: '14:00' }],
      ruleOverrides: { overtimeAfterHours: 9 },
    };
    const client = await createClientWithShoot();
    const editedShoot = await client.actions.updateShoot(SHOOT.id, changes);
    const { store } = await restartWithout(client, SHOOT_KEY, field);

    await mergeServerRecords(store, {
      shoots: [{ ...SHOOT, notes: 'Gate 3', updatedAt: LATER_INSTANT }],
    });

    expect(store.getState().shoots[SHOOT.id]).toEqual({
      ...editedShoot,
      notes: 'Gate 3',
      updatedAt: '2099-01-01T00:00:00.001Z',
      changedAtByField: { ...editedShoot.changedAtByField, '*': LATER_INSTANT },
    });
  });
});

describe('an import of a JSON export that lacks a field', () => {
  test.each(SHOOT_FIELDS)('fills %s in a shoot', async (field) => {
    const backup = { formatVersion: SCHEMA_VERSION, productions: [PRODUCTION], shoots: [SHOOT] };

    const { records } = await planFile(stringifyWithout(backup, field));

    expect(records.shoots).toEqual([{ ...SHOOT, productionId: records.productions[0].id }]);
  });

  test('reports a record that lacks a field without a default', async () => {
    const backup = { formatVersion: SCHEMA_VERSION, productions: [PRODUCTION], shoots: [SHOOT] };

    const { rowErrors } = await planFile(stringifyWithout(backup, 'rateCents'));

    expect(rowErrors).toMatchObject([{ code: 'damaged_record', value: 'shoots' }]);
  });
});
