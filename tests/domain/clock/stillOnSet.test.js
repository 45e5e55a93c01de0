import { getStillOnSetTimestamp } from '../../../src/domain/clock/stillOnSet';
import { buildShoot } from '../../support/factories';

const getInstant = (localTime) => new Date(`2027-01-${localTime}-08:00`).toISOString();

test.each([
  { reason: '16 hours after call', expected: '12T23:00' },
  {
    reason: '4 hours after a planned wrap',
    fields: { wrapTime: '15:00', isWrapPlanned: true },
    expected: '12T19:00',
  },
  { reason: 'at a later call', other: { callTime: '18:00' }, expected: '12T18:00' },
  {
    reason: 'regardless of a later hold',
    other: { callTime: '18:00', isTentative: true },
    expected: '12T23:00',
  },
  { reason: 'regardless of an earlier call', other: { callTime: '05:00' }, expected: '12T23:00' },
  {
    reason: 'again 4 hours after an answer',
    fields: { stillOnSetAt: getInstant('12T23:10') },
    expected: '13T03:10',
  },
  {
    reason: 'regardless of a call before the answer',
    fields: { stillOnSetAt: getInstant('12T18:05') },
    other: { callTime: '18:00' },
    expected: '12T23:00',
  },
])('getStillOnSetTimestamp for a 07:00 call asks $reason', ({ fields, other, expected }) => {
  const shoot = buildShoot(fields);

  const timestamp = getStillOnSetTimestamp(shoot, [shoot, buildShoot(other)]);

  expect(new Date(timestamp).toISOString()).toBe(getInstant(expected));
});
