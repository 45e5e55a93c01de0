import { canOpenURL, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { links } from '../../src/services/links';

jest.mock('expo-linking');

beforeEach(() => openURL.mockResolvedValue(true));

describe('links.openDialer', () => {
  test.each([
    { phone: '855-724-2387', expected: 'tel:8557242387' },
    { phone: ' +1 (310) 555.0142', expected: 'tel:+13105550142' },
    { phone: '310-555-0142 ext. 12', expected: 'tel:3105550142,12' },
    { phone: '310-555-0142, Extension 12', expected: 'tel:3105550142,12' },
    { phone: '3105550142x12', expected: 'tel:3105550142,12' },
    { phone: '310 555 0142 #12', expected: 'tel:3105550142,12' },
    { phone: '+13105550142;ext=12', expected: 'tel:+13105550142,12' },
    { phone: '(310) 555-0142,2,,12', expected: 'tel:3105550142,2,,12' },
    {
      phone: '(310) 555-0142,12#',
      expected: Platform.select({ ios: 'tel:3105550142,12', android: 'tel:3105550142,12%23' }),
    },
  ])('opens $expected for "$phone"', async ({ phone, expected }) => {
    await links.openDialer(phone);

    expect(openURL).toHaveBeenLastCalledWith(expected);
  });

  test('resolves false without a dialer', async () => {
    openURL.mockRejectedValue(new Error('Unable to open URL'));
    canOpenURL.mockResolvedValue(false);

    expect(await links.openDialer('855-724-2387')).toBe(false);
  });

  test('resolves true when the user cancels the call', async () => {
    openURL.mockRejectedValue(new Error('Unable to open URL'));
    canOpenURL.mockResolvedValue(true);

    expect(await links.openDialer('855-724-2387')).toBe(true);
  });
});

describe('links.openMessage', () => {
  test('omits the extension', async () => {
    await links.openMessage('(310) 555-0142 x12');

    expect(openURL).toHaveBeenLastCalledWith('sms:3105550142');
  });
});

describe('links.openDirections', () => {
  test("encodes the destination in the platform's maps URL", async () => {
    const expectedUrls = {
      ios: 'https://maps.apple.com/?daddr=5th%20%26%20Main%20%232',
      android: 'geo:0,0?q=5th%20%26%20Main%20%232',
    };

    await links.openDirections('5th & Main #2');

    expect(openURL).toHaveBeenLastCalledWith(expectedUrls[Platform.OS]);
  });
});

describe('links.openMail', () => {
  test('encodes spaces, line breaks and reserved characters', async () => {
    await links.openMail({ to: 'pay+la@example.com', subject: 'Law & Café', body: '10%\n#2' });

    expect(openURL).toHaveBeenLastCalledWith(
      'mailto:pay%2Bla@example.com?subject=Law%20%26%20Caf%C3%A9&body=10%25%0D%0A%232',
    );
  });

  test('keeps a query in the address from becoming a header', async () => {
    await links.openMail({ to: 'pay@example.com?bcc=other', subject: 'Late', body: 'Hello' });

    expect(openURL).toHaveBeenLastCalledWith(
      'mailto:pay@example.com%3Fbcc%3Dother?subject=Late&body=Hello',
    );
  });

  test('leaves the recipient blank when to is null', async () => {
    await links.openMail({ to: null, subject: 'Late', body: 'Hello' });

    expect(openURL).toHaveBeenLastCalledWith('mailto:?subject=Late&body=Hello');
  });
});
