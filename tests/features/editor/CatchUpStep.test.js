import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildMealBreak,
  buildPaycheck,
  buildShoot,
  buildWrappedShoot,
} from '../../support/factories';
import { pickDateTime, pressButton } from '../../support/interactions';
import {
  buildNightDeskShoots,
  HARBOR_LIGHTS,
  NIGHT_DESK,
  renderWithRecords,
} from '../shoots/support';

const PATH = `/shoot/days?productionId=${NIGHT_DESK.id}&startDate=2027-01-11&endDate=2027-01-15`;
const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const PLANNED_TIMES = {
  wrapTime: '19:00',
  isWrapPlanned: true,
  mealBreaks: [{ ...buildMealBreak('12:30', '13:00'), isPlanned: true }],
};

function renderCatchUp(shoots) {
  return renderWithRecords(PATH, { shoots });
}

describe('CatchUpStep', () => {
  test('saves nothing until the meal question is answered', async () => {
    const { listRecords } = await renderCatchUp(buildNightDeskShoots([MONDAY]));

    await pickDateTime('Wrap', '19:00');

    expect(screen.getByText('Did you break for a meal?')).toBeOnTheScreen();
    expect(listRecords('shoots')).toMatchObject([{ wrapTime: null }]);
  });

  test('opens the wrap picker after the call', async () => {
    await renderCatchUp(buildNightDeskShoots([MONDAY], { callTime: null }));
    await pickDateTime('Call', '08:00');

    await fireEvent.changeText(screen.getByTestId('dateTimePicker'), '12:00');

    expect(screen.getByRole('button', { name: /^Wrap, 12:00/ })).toBeOnTheScreen();
  });

  test('starts the next day’s picker at the length of the previous day', async () => {
    await renderCatchUp([
      ...buildNightDeskShoots([MONDAY]),
      ...buildNightDeskShoots([TUESDAY], { callTime: '09:00' }),
    ]);
    await pickDateTime('Wrap', '12:00');

    await pressButton('Save day');

    expect(screen.getByTestId('dateTimePicker').props.value).toBe('14:00');
  });

  test('offers the production’s usual meal', async () => {
    const { listRecords } = await renderCatchUp([
      buildWrappedShoot({
        productionId: NIGHT_DESK.id,
        date: MONDAY,
        mealBreaks: [buildMealBreak('12:00', '12:45')],
      }),
      ...buildNightDeskShoots([TUESDAY], { callTime: '08:00' }),
    ]);
    await pickDateTime('Wrap', '18:00');

    await pressButton(/^1:00.*1:45/);

    expect(listRecords('shoots').find(({ date }) => date === TUESDAY)).toMatchObject({
      wrapTime: '18:00',
      mealBreaks: [{ start: '13:00', end: '13:45' }],
    });
  });

  test('asks about a second meal on a long day', async () => {
    await renderCatchUp(buildNightDeskShoots([MONDAY]));
    await pickDateTime('Wrap', '22:00');

    await pressButton(/^1:00.*2:00/);

    expect(screen.getByText('Did you break for another meal?')).toBeOnTheScreen();
  });

  test.each([
    { answer: /^12:30/, expectedMeals: [{ start: '12:30', isPlanned: false }] },
    { answer: /^No meal/, expectedMeals: [] },
  ])('confirms a planned day with the answer $answer', async ({ answer, expectedMeals }) => {
    const { listRecords } = await renderCatchUp(buildNightDeskShoots([MONDAY], PLANNED_TIMES));

    await pressButton(answer);

    expect(listRecords('shoots')).toMatchObject([
      { isWrapPlanned: false, mealBreaks: expectedMeals },
    ]);
  });

  test('goes on to another production’s day after a skipped one', async () => {
    await renderCatchUp([
      ...buildNightDeskShoots([TUESDAY]),
      buildShoot({ productionId: HARBOR_LIGHTS.id, date: MONDAY }),
    ]);

    await pressButton('Skip this day');

    expect(screen.getByText('Day 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Harbor Lights')).toBeOnTheScreen();
  });

  test('omits another production’s day that the actor chose to leave', async () => {
    const shoot = buildShoot({ productionId: HARBOR_LIGHTS.id, date: MONDAY });
    await renderWithRecords(PATH, {
      shoots: [...buildNightDeskShoots([TUESDAY]), shoot],
      paychecks: [buildPaycheck({ id: shoot.id, dismissedSuggestions: ['missing_times'] })],
    });

    await pressButton('Skip this day');

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });
});
