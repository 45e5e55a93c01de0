import { screen } from '@testing-library/react-native';

import { PLANNED_TIMES, renderShootElement, WRAPPED_TIMES } from './support';
import { MS_PER_MINUTE } from '../../../src/domain/dates';
import { MAX_MEAL_COUNT } from '../../../src/domain/limits';
import { OpenDayCard } from '../../../src/features/shoots/OpenDayCard';
import { useStore } from '../../../src/hooks/useStore';
import { selectDay } from '../../../src/store/selectors';
import { buildMealBreak } from '../../support/factories';
import { advanceTime, pickDateTime, pressButton } from '../../support/interactions';

const LUNCH = buildMealBreak('13:00', '13:30');
const OPEN_LUNCH = buildMealBreak('13:00', null);

function StoredDayCard({ shootId }) {
  const day = useStore((state) => selectDay(state, shootId));
  return <OpenDayCard day={day} hasTitle />;
}

function renderClock(options) {
  return renderShootElement((shootId) => <StoredDayCard shootId={shootId} />, options);
}

describe('OpenDayCard before call', () => {
  test('counts down to call', async () => {
    await renderClock({ time: '05:45' });

    expect(screen.getByText('in 1 h 15 min')).toBeOnTheScreen();
  });

  test('offers no Wrap button', async () => {
    await renderClock({ time: '05:45' });

    expect(screen.queryByRole('button', { name: 'Wrap' })).not.toBeOnTheScreen();
  });

  test('shows the check-in time after Check in', async () => {
    await renderClock({ time: '06:48' });

    await pressButton('Check in');

    expect(screen.getByText('Checked in 6:48 AM')).toBeOnTheScreen();
  });
});

describe('PayClockCard while working', () => {
  test('shows the pay, worked time and tier of the current minute', async () => {
    await renderClock({ time: '17:42', shoot: { mealBreaks: [LUNCH] } });

    expect(screen.getByText('$1,412.50')).toBeOnTheScreen();
    expect(screen.getByText('earned so far · 10 h 12 min')).toBeOnTheScreen();
    expect(screen.getByText('Overtime 1.5×')).toBeOnTheScreen();
  });

  test('gives the timeline a text alternative', async () => {
    await renderClock({ time: '16:00', shoot: { mealBreaks: [LUNCH] } });

    const name = /Straight time 6 h, Meal 30 min, Straight time 2 h, Overtime 30 min$/;
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test.each([
    { time: '12:15', mealBreaks: [], expected: 'Meal penalty in 45 min' },
    { time: '13:40', mealBreaks: [], expected: '2 meal penalties · next in 20 min' },
    { time: '14:00', mealBreaks: [LUNCH], expected: 'Overtime in 1 h 30 min' },
  ])('shows $expected at $time', async ({ time, mealBreaks, expected }) => {
    await renderClock({ time, shoot: { mealBreaks } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('stores an open meal on Start meal', async () => {
    const { getShoot } = await renderClock({ time: '13:00' });

    await pressButton('Start meal');

    expect(getShoot().mealBreaks).toMatchObject([{ start: '13:00', end: null }]);
  });

  test('explains a wrap in the minute of call', async () => {
    await renderClock({ time: '07:00' });

    await pressButton('Wrap');

    expect(screen.getByText(/The clock starts after call/)).toBeOnTheScreen();
  });

  test('explains a meal past the limit', async () => {
    const mealBreaks = Array.from({ length: MAX_MEAL_COUNT }, (_meal, index) =>
      buildMealBreak(`1${index}:00`, `1${index}:10`),
    );
    await renderClock({ time: '19:00', shoot: { mealBreaks } });

    await pressButton('Start meal');

    expect(screen.getByText('A day can have up to 8 meals.')).toBeOnTheScreen();
  });
});

describe('PayClockCard during a meal', () => {
  test('counts the minutes of the meal', async () => {
    await renderClock({ time: '13:11', shoot: { mealBreaks: [OPEN_LUNCH] } });

    await advanceTime(MS_PER_MINUTE);

    expect(screen.getByText('Meal so far: 12 min')).toBeOnTheScreen();
  });

  test('stores the end time on End meal', async () => {
    const shoot = { mealBreaks: [OPEN_LUNCH] };
    const { getShoot } = await renderClock({ time: '13:30', shoot });

    await pressButton('End meal');

    expect(getShoot().mealBreaks).toEqual([LUNCH]);
  });
});

describe('PayClockCard with a wrap time', () => {
  test('says Wrapped for yesterday’s shoot', async () => {
    const shoot = { callTime: '18:00', wrapTime: '02:00', wrapsNextDay: true };
    await renderClock({ date: '2027-01-13', time: '09:00', shoot });

    expect(screen.getByText('Wrapped')).toBeOnTheScreen();
  });

  test('keeps the badge and adds the wrap time and total', async () => {
    await renderClock({ shoot: WRAPPED_TIMES });

    expect(screen.getByText('Shooting Today')).toBeOnTheScreen();
    expect(screen.getByText('Wrap 7:30 PM')).toBeOnTheScreen();
    expect(screen.getByText('$1,750.00')).toBeOnTheScreen();
  });

  test('runs again after Undo wrap', async () => {
    await renderClock({ shoot: WRAPPED_TIMES });

    await pressButton('Undo wrap');

    expect(screen.getByText('earned so far · 12 h 30 min')).toBeOnTheScreen();
  });

  test('offers no Undo wrap for a paid day', async () => {
    await renderClock({ payment: { receivedDate: '2027-01-12' } });

    expect(screen.queryByRole('button', { name: 'Undo wrap' })).not.toBeOnTheScreen();
  });

  test('confirms a planned wrap through I wrapped earlier', async () => {
    await renderClock({ time: '22:00', shoot: PLANNED_TIMES });

    await pressButton('I wrapped earlier');
    await pressButton('Save');

    expect(screen.getByText('$1,750.00')).toBeOnTheScreen();
  });
});

describe('OpenDayCard without a call time', () => {
  test('offers the current time as the call on Check in', async () => {
    const { getShoot } = await renderClock({ time: '06:48', shoot: { callTime: null } });

    await pressButton('Check in');
    await pressButton('Save and check in');

    expect(getShoot()).toMatchObject({
      callTime: '06:48',
      checkInAt: expect.stringMatching(/^2027-01-12T14:48/),
    });
  });

  test('sets the call without checking in', async () => {
    const { getShoot } = await renderClock({ time: '06:48', shoot: { callTime: null } });

    await pressButton('Set call time');
    await pickDateTime('Call', '09:00');
    await pressButton('Save');

    expect(getShoot()).toMatchObject({ callTime: '09:00', checkInAt: null });
  });

  test('offers no Check in on a paid day off', async () => {
    await renderClock({ shoot: { callTime: null, workType: 'idle' } });

    expect(screen.getByText('Paid Day Off')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Check in' })).not.toBeOnTheScreen();
  });
});
