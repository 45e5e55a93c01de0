import { getCheckInInstant } from '../../../src/domain/times/shootTimes';
import { buildShoot } from '../../support/factories';

describe('getCheckInInstant', () => {
  test.each([
    { callTime: '07:00', clockTime: '06:48', expected: '2027-01-12T06:48:00.000Z' },
    { callTime: '00:10', clockTime: '23:50', expected: '2027-01-11T23:50:00.000Z' },
    { callTime: '23:50', clockTime: '00:10', expected: '2027-01-13T00:10:00.000Z' },
  ])(
    'resolves $clockTime to $expected for a call at $callTime',
    ({ callTime, clockTime, expected }) => {
      expect(getCheckInInstant(buildShoot({ callTime, timeZone: 'UTC' }), clockTime)).toBe(
        expected,
      );
    },
  );
});
