import { act } from '@testing-library/react-native';

import { renderClientHook } from './support';
import { MS_PER_MINUTE } from '../../src/domain/dates';
import { useClockSelector } from '../../src/hooks/useClockSelector';
import { selectWorkedDays } from '../../src/store/selectors';
import { createTestClient } from '../support/createTestClient';
import { buildDay, buildRecords } from '../support/factories';

const DAY = buildDay();

/** Starts 10 minutes before the open day's 24 hours end. */
async function renderWorkedDays() {
  jest.setSystemTime(Date.parse('2027-01-13T06:50-08:00'));
  const client = await createTestClient({ records: buildRecords([DAY]) });
  const useWorkedDays = jest.fn(function useSelectedDays() {
    return useClockSelector(selectWorkedDays);
  });
  return { ...renderClientHook(useWorkedDays, client), client, useWorkedDays };
}

describe('useClockSelector', () => {
  test('does not render while the value is the same', async () => {
    const { useWorkedDays } = await renderWorkedDays();

    act(() => jest.advanceTimersByTime(9 * MS_PER_MINUTE));

    expect(useWorkedDays).toHaveBeenCalledTimes(1);
  });

  test('follows the clock', async () => {
    const { result } = await renderWorkedDays();

    act(() => jest.advanceTimersByTime(10 * MS_PER_MINUTE));

    expect(result.current).toHaveLength(1);
  });

  test('follows the store', async () => {
    const { result, client } = await renderWorkedDays();

    await act(() => client.actions.updateShoot(DAY.shoot.id, { wrapTime: '19:00' }));

    expect(result.current).toHaveLength(1);
  });
});
