import {
  getShootStatus,
  getWrapPhase,
  isTodayShoot,
  isUpcomingShoot,
} from '../../../src/domain/shoots/shootStatus';
import { buildShoot } from '../../support/factories';

const BOOKED = buildShoot({ date: '2027-01-12', callTime: '18:00' });
const CHECKED_IN = { ...BOOKED, checkInAt: '2027-01-13T01:50:00.000Z' };
const SHOOTS = {
  booked: BOOKED,
  'checked-in': CHECKED_IN,
  wrapped: { ...CHECKED_IN, wrapTime: '22:00' },
  overnight: { ...BOOKED, wrapTime: '03:00', wrapsNextDay: true },
  canceled: { ...BOOKED, isCanceled: true },
};

function buildClock(localTime) {
  return { today: localTime.slice(0, 10), now: Date.parse(`${localTime}-08:00`) };
}

describe('getShootStatus', () => {
  test.each([
    { state: 'booked', time: '2027-01-11T23:59', expected: 'scheduled' },
    { state: 'booked', time: '2027-01-12T00:00', expected: 'shooting_today' },
    { state: 'booked', time: '2027-01-13T00:00', expected: 'wrapped' },
    { state: 'checked-in', time: '2027-01-13T00:00', expected: 'shooting_today' },
    { state: 'checked-in', time: '2027-01-13T17:59', expected: 'shooting_today' },
    { state: 'checked-in', time: '2027-01-13T18:00', expected: 'wrapped' },
    { state: 'checked-in', time: '2027-02-01T12:00', expected: 'wrapped' },
    { state: 'wrapped', time: '2027-01-11T12:00', expected: 'scheduled' },
    { state: 'wrapped', time: '2027-01-12T22:00', expected: 'wrapped' },
    { state: 'canceled', time: '2027-01-12T12:00', expected: 'canceled' },
  ])('returns $expected for a $state January 12 shoot at $time', ({ state, time, expected }) => {
    expect(getShootStatus(SHOOTS[state], buildClock(time))).toBe(expected);
  });
});

describe('getWrapPhase', () => {
  test.each([
    { state: 'booked', time: '2027-01-12T22:00', expected: null },
    { state: 'wrapped', time: '2027-01-12T21:59', expected: 'estimated' },
    { state: 'wrapped', time: '2027-01-12T22:00', expected: 'recent' },
    { state: 'wrapped', time: '2027-01-12T23:00', expected: 'final' },
  ])('returns $expected for a $state January 12 shoot at $time', ({ state, time, expected }) => {
    expect(getWrapPhase(SHOOTS[state], buildClock(time).now)).toBe(expected);
  });
});

describe('isTodayShoot', () => {
  test.each([
    { state: 'wrapped', time: '2027-01-12T23:00', expected: true },
    { state: 'checked-in', time: '2027-01-13T02:00', expected: true },
    { state: 'wrapped', time: '2027-01-13T02:00', expected: false },
    { state: 'overnight', time: '2027-01-13T02:59', expected: true },
    { state: 'overnight', time: '2027-01-13T03:00', expected: false },
    { state: 'canceled', time: '2027-01-12T12:00', expected: false },
  ])('returns $expected for a $state January 12 shoot at $time', ({ state, time, expected }) => {
    expect(isTodayShoot(SHOOTS[state], buildClock(time))).toBe(expected);
  });
});

describe('isUpcomingShoot', () => {
  test.each([
    { state: 'booked', time: '2027-01-11T12:00', expected: true },
    { state: 'booked', time: '2027-01-12T12:00', expected: true },
    { state: 'wrapped', time: '2027-01-12T23:00', expected: false },
  ])('returns $expected for a $state January 12 shoot at $time', ({ state, time, expected }) => {
    expect(isUpcomingShoot(SHOOTS[state], buildClock(time))).toBe(expected);
  });
});
