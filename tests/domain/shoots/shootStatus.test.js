import {
  getShootStatus,
  hasOpenClock,
  isRecentlyWrapped,
  isUpcomingShoot,
  isWorkedShoot,
  isWrappedToday,
  needsTimes,
} from '../../../src/domain/shoots/shootStatus';
import { compareShoots } from '../../../src/domain/times/shootOrder';
import { buildShoot } from '../../support/factories';

const BOOKED = buildShoot({ date: '2027-01-12', callTime: '18:00' });
const SHOOTS = {
  booked: BOOKED,
  planned: { ...BOOKED, wrapTime: '22:00', isWrapPlanned: true },
  wrapped: { ...BOOKED, wrapTime: '23:30' },
  overnight: { ...BOOKED, wrapTime: '05:00', wrapsNextDay: true },
  'call-less': { ...BOOKED, callTime: null },
  'after-midnight': { ...BOOKED, callTime: '00:15' },
  'New York': { ...BOOKED, callTime: '01:00', timeZone: 'America/New_York' },
  Honolulu: { ...BOOKED, callTime: '23:00', timeZone: 'Pacific/Honolulu' },
  'unknown-zone': { ...BOOKED, timeZone: 'Mars/Olympus' },
  flat: { ...BOOKED, rateUnit: 'flat' },
  held: { ...BOOKED, isTentative: true },
  canceled: { ...BOOKED, isCanceled: true },
  'canceled with pay': { ...BOOKED, isCanceled: true, cancellationPayPct: 50 },
};

/** @param {string} time `DDTHH:mm` in January 2027, in Los Angeles. */
function buildClock(time) {
  return { today: `2027-01-${time.slice(0, 2)}`, now: Date.parse(`2027-01-${time}-08:00`) };
}

function testEachState(getValue, cases) {
  test.each(cases)(
    `${getValue.name} returns $expected for a $state January 12 shoot at $time`,
    ({ state, time, expected }) => {
      expect(getValue(SHOOTS[state], buildClock(time))).toBe(expected);
    },
  );
}

testEachState(getShootStatus, [
  { state: 'booked', time: '11T23:59', expected: 'scheduled' },
  { state: 'booked', time: '12T00:00', expected: 'shooting_today' },
  { state: 'booked', time: '13T17:59', expected: 'shooting_today' },
  { state: 'booked', time: '13T18:00', expected: 'wrapped' },
  { state: 'planned', time: '12T05:30', expected: 'shooting_today' },
  { state: 'planned', time: '13T01:00', expected: 'shooting_today' },
  { state: 'wrapped', time: '11T12:00', expected: 'scheduled' },
  { state: 'wrapped', time: '12T09:00', expected: 'wrapped' },
  { state: 'call-less', time: '12T23:59', expected: 'shooting_today' },
  { state: 'call-less', time: '13T00:00', expected: 'wrapped' },
  { state: 'New York', time: '11T22:00', expected: 'shooting_today' },
  { state: 'Honolulu', time: '13T00:30', expected: 'shooting_today' },
  { state: 'unknown-zone', time: '15T12:00', expected: 'wrapped' },
  { state: 'held', time: '12T19:00', expected: 'on_hold' },
  { state: 'canceled', time: '12T12:00', expected: 'canceled' },
]);

testEachState(isUpcomingShoot, [
  { state: 'booked', time: '11T12:00', expected: true },
  { state: 'planned', time: '12T05:30', expected: true },
  { state: 'wrapped', time: '12T23:45', expected: false },
  { state: 'held', time: '11T12:00', expected: false },
]);

testEachState(isWorkedShoot, [
  { state: 'wrapped', time: '09T12:00', expected: false },
  { state: 'wrapped', time: '12T23:45', expected: true },
  { state: 'planned', time: '12T23:00', expected: false },
  { state: 'planned', time: '14T12:00', expected: true },
  { state: 'held', time: '20T12:00', expected: false },
  { state: 'canceled', time: '20T12:00', expected: false },
  { state: 'canceled with pay', time: '11T12:00', expected: false },
  { state: 'canceled with pay', time: '12T12:00', expected: true },
]);

testEachState(needsTimes, [
  { state: 'booked', time: '13T02:00', expected: false },
  { state: 'booked', time: '20T12:00', expected: true },
  { state: 'planned', time: '20T12:00', expected: true },
  { state: 'wrapped', time: '20T12:00', expected: false },
  { state: 'flat', time: '20T12:00', expected: false },
]);

testEachState(hasOpenClock, [
  { state: 'after-midnight', time: '11T21:14', expected: false },
  { state: 'after-midnight', time: '11T23:45', expected: true },
  { state: 'booked', time: '13T02:00', expected: true },
  { state: 'wrapped', time: '12T23:45', expected: false },
  { state: 'held', time: '12T19:00', expected: false },
]);

testEachState(isWrappedToday, [
  { state: 'wrapped', time: '13T00:29', expected: true },
  { state: 'wrapped', time: '13T00:30', expected: false },
  { state: 'overnight', time: '13T23:00', expected: true },
  { state: 'overnight', time: '14T00:00', expected: false },
  { state: 'planned', time: '12T23:00', expected: false },
]);

testEachState(isRecentlyWrapped, [
  { state: 'overnight', time: '13T05:59', expected: true },
  { state: 'overnight', time: '13T06:00', expected: false },
]);

test('compareShoots puts an unknown call time last on its date', () => {
  const nextDay = { ...BOOKED, date: '2027-01-13' };

  expect([nextDay, SHOOTS['call-less'], BOOKED].sort(compareShoots)).toEqual([
    BOOKED,
    SHOOTS['call-less'],
    nextDay,
  ]);
});
