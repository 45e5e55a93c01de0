import { act } from '@testing-library/react-native';

import { renderClientHook } from './support';
import { useCurrentMinute } from '../../src/hooks/useCurrentMinute';
import { useToday } from '../../src/hooks/useToday';
import { createTestClient } from '../support/createTestClient';

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-12T23:57:30-08:00')));

describe('useToday', () => {
  test('changes at local midnight', async () => {
    const { result } = renderClientHook(useToday, await createTestClient());

    act(() => jest.advanceTimersByTime(149_999));
    expect(result.current).toBe('2027-01-12');

    act(() => jest.advanceTimersByTime(1));
    expect(result.current).toBe('2027-01-13');
  });

  test('does not render again within a day', async () => {
    const useCountedToday = jest.fn(useToday);
    renderClientHook(useCountedToday, await createTestClient());

    act(() => jest.advanceTimersByTime(120_000));

    expect(useCountedToday).toHaveBeenCalledTimes(1);
  });

  test('is current on foreground, before any timer runs', async () => {
    const client = await createTestClient();
    const { result } = renderClientHook(useToday, client);
    jest.setSystemTime(Date.parse('2027-01-15T09:00:00-08:00'));

    act(() => client.services.device.emitForeground());

    expect(result.current).toBe('2027-01-15');
  });
});

test('useCurrentMinute changes at the start of the next minute', async () => {
  const { result } = renderClientHook(useCurrentMinute, await createTestClient());

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toBe(Date.parse('2027-01-12T23:58:00-08:00'));
});
