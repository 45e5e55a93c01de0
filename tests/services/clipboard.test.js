import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { clipboard } from '../../src/services/clipboard';

jest.mock('expo-clipboard');

describe('clipboard', () => {
  test('readText returns the text that copyText wrote', async () => {
    setStringAsync.mockImplementation(async (text) => getStringAsync.mockResolvedValue(text));

    await clipboard.copyText('855-724-2387');

    expect(await clipboard.readText()).toBe('855-724-2387');
  });
});
