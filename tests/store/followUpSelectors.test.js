import {
  selectCheckFollowUps,
  selectDay,
  selectLinkedFollowUps,
  selectSoleFollowUps,
} from '../../src/store/selectors';
import { patchState } from '../../src/store/state';
import { buildPaymentFor, buildWorkedDay } from '../domain/payments/support';
import { buildState } from '../support/buildState';
import { buildFollowUp, buildRecords } from '../support/factories';

const MONDAY = buildWorkedDay('2027-01-04');
const TUESDAY = buildWorkedDay('2027-01-05');
const NEXT_MONDAY = buildWorkedDay('2027-01-11');
const FOLLOW_UP = buildFollowUp({ shootId: MONDAY.shoot.id });
const DELETION = { deletedAt: '2027-01-19T20:00:00.000Z' };

function buildWeekState(payments = []) {
  const records = buildRecords([MONDAY, TUESDAY, NEXT_MONDAY]);
  return buildState({ ...records, payments, followUps: [FOLLOW_UP] });
}

function changeShoot(state, { shoot }, changes) {
  return patchState(state, {
    entries: [{ collection: 'shoots', record: { ...shoot, ...changes } }],
  });
}

function listFollowUps(state, { shoot }) {
  return selectCheckFollowUps(state, { days: [selectDay(state, shoot.id)] });
}

describe('selectCheckFollowUps', () => {
  test.each([
    { name: 'deleted', changes: DELETION },
    { name: 'canceled', changes: { isCanceled: true } },
    { name: 'deleted after the payment', changes: DELETION, paidDays: [MONDAY, TUESDAY] },
    { name: 'deleted before the payment', changes: DELETION, paidDays: [TUESDAY] },
  ])('keeps the follow-up of a first day that was $name', ({ changes, paidDays }) => {
    const state = buildWeekState(paidDays && [buildPaymentFor(paidDays)]);

    expect(listFollowUps(changeShoot(state, MONDAY, changes), TUESDAY)).toEqual([FOLLOW_UP]);
  });

  test('omits the follow-up of a day deleted in another week', () => {
    expect(listFollowUps(changeShoot(buildWeekState(), MONDAY, DELETION), NEXT_MONDAY)).toEqual([]);
  });

  test('omits the follow-up of a deleted day that another check paid', () => {
    const state = buildWeekState([buildPaymentFor([MONDAY], { receivedCents: 30000 })]);

    expect(listFollowUps(changeShoot(state, MONDAY, DELETION), TUESDAY)).toEqual([]);
  });
});

describe('selectLinkedFollowUps', () => {
  test('links the follow-up of a deleted day to another day of its check', () => {
    const state = changeShoot(buildWeekState(), MONDAY, DELETION);

    expect(selectLinkedFollowUps(state)).toEqual([{ ...FOLLOW_UP, shootId: TUESDAY.shoot.id }]);
  });
});

describe('selectSoleFollowUps', () => {
  test('returns none while the check has another day', () => {
    expect(selectSoleFollowUps(buildWeekState(), MONDAY.shoot.id)).toEqual([]);
  });

  test('returns the whole log for the last day of a check', () => {
    const state = changeShoot(buildWeekState(), MONDAY, DELETION);

    expect(selectSoleFollowUps(state, TUESDAY.shoot.id)).toEqual([FOLLOW_UP]);
  });
});
