import { createPermission } from '../../src/services/permissions';

describe('getPermission', () => {
  test.each([
    { status: 'granted', canAskAgain: true, expected: 'granted' },
    { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
    { status: 'denied', canAskAgain: true, expected: 'undetermined' },
    { status: 'denied', canAskAgain: false, expected: 'denied' },
  ])(
    'returns $expected for status $status with canAskAgain $canAskAgain',
    async ({ status, canAskAgain, expected }) => {
      const getResponse = async () => ({ status, granted: status === 'granted', canAskAgain });

      expect(await createPermission({ getResponse }).getPermission()).toBe(expected);
    },
  );
});

describe('requestPermission', () => {
  test.each([
    { granted: true, expected: 'granted' },
    { granted: false, expected: 'denied' },
  ])('returns $expected when granted is $granted', async ({ granted, expected }) => {
    const requestResponse = async () => ({ granted, canAskAgain: true });

    expect(await createPermission({ requestResponse }).requestPermission()).toBe(expected);
  });
});
