import { createClientWithShoot, PAYCHECK, SHOOT } from './support';
import { selectIsReady, selectUploadState } from '../../src/store/selectors';
import { buildDeviceValueKey, buildMetadataKey, buildRecordKey } from '../../src/store/storageKeys';
import { TEST_USER_ID } from '../support/accounts';
import { startTestClient } from '../support/createTestClient';

const SHOOT_KEY = buildRecordKey(TEST_USER_ID, 'shoots', SHOOT.id);

async function loadState(services) {
  return (await startTestClient(services)).store.getState();
}

async function createCorruptServices(key, text = '{"trunc') {
  const { services } = await createClientWithShoot();
  await services.storage.setMany({ [key]: text });
  return services;
}

describe('openStore at start-up', () => {
  test('restores a pending edit', async () => {
    const { actions, services } = await createClientWithShoot();
    const record = await actions.updateShoot(SHOOT.id, { locationLabel: 'Stage 4' });

    expect((await startTestClient(services)).store.listPendingEntries()).toMatchObject([
      { record },
    ]);
  });

  test.each(['{"trunc', 'null', '[]', '{"record":7}'])(
    'skips a record stored as %s',
    async (text) => {
      const state = await loadState(await createCorruptServices(SHOOT_KEY, text));

      expect(state.shoots).toEqual({});
      expect(state.paychecks).toEqual({ [SHOOT.id]: PAYCHECK });
    },
  );

  test('keeps the cursor rewound across launches after a corrupt record', async () => {
    const services = await createCorruptServices(SHOOT_KEY);
    await loadState(services);

    expect((await loadState(services)).cursor.revision).toBe(0);
  });

  test('succeeds with a corrupt record on a full device', async () => {
    const services = await createCorruptServices(SHOOT_KEY);
    jest.spyOn(services.storage, 'setMany').mockRejectedValue(new Error('disk is full'));

    expect(selectIsReady(await loadState(services))).toBe(true);
  });

  test.each([
    { name: 'rates', key: buildMetadataKey(TEST_USER_ID, 'rates'), isReady: false },
    {
      name: 'profile',
      key: buildRecordKey(TEST_USER_ID, 'profiles', TEST_USER_ID),
      isReady: false,
    },
    { name: 'cursor', key: buildMetadataKey(TEST_USER_ID, 'cursor'), isReady: true },
  ])('reports isReady $isReady for corrupt $name', async ({ key, isReady }) => {
    expect(selectIsReady(await loadState(await createCorruptServices(key)))).toBe(isReady);
  });

  test('queues a file again whose upload state is corrupt', async () => {
    const key = buildDeviceValueKey(TEST_USER_ID, 'files', 'file-1');

    const state = await loadState(await createCorruptServices(key));

    expect(selectUploadState(state, 'file-1')).toBe('pending');
  });
});
