import { confirmPlannedTimes, markPlannedTimes } from '../../../src/domain/times/plannedTimes';
import { buildMealBreak, buildShoot, buildWrappedShoot } from '../../support/factories';

const ACTUAL = buildWrappedShoot();
const PLANNED = {
  ...ACTUAL,
  isWrapPlanned: true,
  mealBreaks: [buildMealBreak('13:00', '13:30', { isPlanned: true })],
};

function getTimestampAt(clockTime) {
  return Date.parse(`2027-01-12T${clockTime}-08:00`);
}

describe('markPlannedTimes for a 13:00 meal and a 19:30 wrap', () => {
  test.each([
    { time: '12:59', isPlanned: true, isWrapPlanned: true },
    { time: '13:00', isPlanned: false, isWrapPlanned: true },
    { time: '19:30', isPlanned: false, isWrapPlanned: false },
  ])('plans only the times after $time in a new shoot', ({ time, isPlanned, isWrapPlanned }) => {
    expect(markPlannedTimes(ACTUAL, null, getTimestampAt(time))).toMatchObject({
      isWrapPlanned,
      mealBreaks: [{ isPlanned }],
    });
  });

  test('keeps passed times planned when only the call changes', () => {
    const shoot = { ...PLANNED, callTime: '07:30' };

    expect(markPlannedTimes(shoot, PLANNED, getTimestampAt('21:00'))).toEqual(shoot);
  });

  test('makes an actual time planned if it is in the future', () => {
    const shoot = { ...ACTUAL, callTime: '07:30' };

    expect(markPlannedTimes(shoot, ACTUAL, getTimestampAt('09:00'))).toEqual({
      ...PLANNED,
      callTime: '07:30',
    });
  });

  test('confirms the meal when a past wrap is typed', () => {
    const shoot = { ...PLANNED, wrapTime: '20:00' };

    expect(markPlannedTimes(shoot, PLANNED, getTimestampAt('21:00'))).toEqual({
      ...ACTUAL,
      wrapTime: '20:00',
    });
  });

  test('plans the times of a shoot that moves into the future', () => {
    const date = '2027-01-28';

    expect(markPlannedTimes({ ...ACTUAL, date }, ACTUAL, getTimestampAt('21:00'))).toEqual({
      ...PLANNED,
      date,
    });
  });
});

describe('confirmPlannedTimes', () => {
  test('makes the meal and the wrap actual', () => {
    expect(confirmPlannedTimes(PLANNED, getTimestampAt('19:30'))).toEqual(ACTUAL);
  });

  test('confirms nothing before the wrap', () => {
    expect(confirmPlannedTimes(PLANNED, getTimestampAt('19:29'))).toEqual(PLANNED);
  });

  test('confirms nothing while a meal has no end', () => {
    const shoot = { ...PLANNED, mealBreaks: [buildMealBreak('13:00', null)] };

    expect(confirmPlannedTimes(shoot, getTimestampAt('20:00'))).toEqual(shoot);
  });

  test('leaves a meal planned while there is no wrap', () => {
    const shoot = buildShoot({ mealBreaks: PLANNED.mealBreaks });

    expect(confirmPlannedTimes(shoot, getTimestampAt('20:00')).mealBreaks).toMatchObject([
      { isPlanned: true },
    ]);
  });
});
