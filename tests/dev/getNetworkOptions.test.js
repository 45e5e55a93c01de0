import { getNetworkOptions } from '../../dev/getNetworkOptions';

describe('getNetworkOptions', () => {
  test('binds the API and Expo to loopback without --lan', () => {
    expect(getNetworkOptions(['--clear'])).toMatchObject({
      apiHost: '127.0.0.1',
      expoFlags: ['--localhost', '--clear'],
    });
  });

  test('binds them to every interface with --lan', () => {
    expect(getNetworkOptions(['--lan'])).toMatchObject({
      apiHost: '0.0.0.0',
      expoFlags: ['--lan'],
    });
  });
});
