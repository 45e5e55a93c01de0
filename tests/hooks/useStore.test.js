import { act } from '@testing-library/react-native';

import { renderClientHook } from './support';
import { useStore } from '../../src/hooks/useStore';
import { selectProfile, selectTheme } from '../../src/store/selectors';
import { createTestClient } from '../support/createTestClient';

describe('useStore', () => {
  test('shows a saved change', async () => {
    const client = await createTestClient();
    const { result } = renderClientHook(() => useStore(selectTheme), client);

    await act(() => client.actions.updateProfile({ theme: 'dark' }));

    expect(result.current).toBe('dark');
  });

  test('selects the system theme while signed out', async () => {
    const client = await createTestClient({ account: null });

    const { result } = renderClientHook(() => useStore(selectTheme), client);

    expect(result.current).toBe('system');
  });

  test('keeps the profile readable for a screen that is mounted during sign-out', async () => {
    const client = await createTestClient();
    const { result } = renderClientHook(() => useStore(selectProfile), client);

    await act(() => client.auth.signOut());

    expect(result.current.taxRatePct).toBe(25);
  });
});
