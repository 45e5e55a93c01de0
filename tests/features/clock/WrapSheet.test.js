import { screen } from '@testing-library/react-native';

import { renderHome } from './support';
import { buildMealBreak } from '../../support/factories';
import { pickDateTime, pressButton, selectRadio } from '../../support/interactions';

const STAND_IN = {
  roleType: 'stand_in',
  contractType: 'sag_aftra',
  rateCents: 27000,
  callTime: '06:48',
};

async function tapWrap({ time = '19:48', shoot } = {}) {
  const app = await renderHome({ time, shoot: { ...STAND_IN, ...shoot } });
  await pressButton('Wrap');
  return app;
}

describe('WrapSheet', () => {
  test('selects no answer for the actor', async () => {
    await tapWrap();

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(3);
  });

  test('removes the offered meal when the answer changes to No meal', async () => {
    const { getShoot } = await tapWrap();
    await selectRadio(/^12:48/);

    await selectRadio('No meal');

    expect(getShoot()).toMatchObject({ mealBreaks: [], isMealUnanswered: false });
  });

  test('saves other times', async () => {
    const { getShoot } = await tapWrap();
    await selectRadio('Other times');

    await pickDateTime('Meal start', '13:30');
    await pickDateTime('Meal end', '14:00');

    expect(getShoot()).toMatchObject({
      mealBreaks: [{ start: '13:30', end: '14:00' }],
      isMealUnanswered: false,
    });
  });

  test('asks again if over six hours follow the meal', async () => {
    const { getShoot } = await tapWrap({ time: '21:30' });

    await selectRadio(/^12:48/);

    expect(screen.getByLabelText(/meal between 1:48.PM and 9:30.PM/)).toBeOnTheScreen();
    expect(getShoot().isMealUnanswered).toBe(true);
  });

  test('saves an earlier wrap time', async () => {
    const { getShoot } = await tapWrap();

    await pickDateTime('Wrap', '19:30');

    expect(getShoot()).toMatchObject({ wrapTime: '19:30', isMealUnanswered: true });
  });

  test('refuses a wrap time in the future', async () => {
    const { getShoot } = await tapWrap();

    await pickDateTime('Wrap', '20:30');

    expect(screen.getByText(/That time hasn’t come yet/)).toBeOnTheScreen();
    expect(getShoot().wrapTime).toBe('19:48');
  });

  test('offers to fix a meal that was never ended', async () => {
    const { getShoot } = await tapWrap({ shoot: { mealBreaks: [buildMealBreak('12:48', null)] } });

    await pressButton('Fix the meal');
    await pressButton(/^12:48/);
    await pickDateTime('Meal 1 end', '13:48');
    await pressButton('Save');

    expect(getShoot().mealBreaks).toMatchObject([{ end: '13:48' }]);
  });
});

describe('a 12:30 AM call that is set at 11:30 PM', () => {
  async function pickCall() {
    const app = await renderHome({ time: '23:30', shoot: { callTime: null } });
    await pressButton('Check in');
    await pickDateTime('Call', '00:30');
    return app;
  }

  test('is not saved without its day', async () => {
    const { getShoot } = await pickCall();

    await pressButton('Save and check in');

    expect(screen.getByText('Choose which day.')).toBeOnTheScreen();
    expect(getShoot().callTime).toBeNull();
  });

  test('moves the shoot to the coming day', async () => {
    const { getShoot } = await pickCall();

    await selectRadio(/^Coming up/);
    await pressButton('Save and check in');

    expect(getShoot()).toMatchObject({ date: '2027-01-13', callTime: '00:30' });
  });
});
