import { act } from '@testing-library/react-native';

import { renderClientHook } from './support';
import { useSyncStatus } from '../../src/hooks/useSyncStatus';
import { createTestClient } from '../support/createTestClient';

test('useSyncStatus counts the record and the file of an offline attachment', async () => {
  const client = await createTestClient();
  const { result } = renderClientHook(useSyncStatus, client);

  await act(() =>
    client.sync.attachFile(client.services.device.createPickedFile(), { kind: 'photo' }),
  );

  expect(result.current).toMatchObject({ pendingCount: 1, waitingFileIds: [expect.any(String)] });
});
