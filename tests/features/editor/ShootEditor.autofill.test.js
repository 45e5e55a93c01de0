import { screen } from '@testing-library/react-native';

import { HARBOR_LIGHTS, NIGHT_DESK, renderShootRoute } from './support';
import { buildShoot, buildWrappedShoot } from '../../support/factories';
import { fillField, pressButton, selectRadio } from '../../support/interactions';

const STAND_IN_BOOKING = {
  productionId: NIGHT_DESK.id,
  roleType: 'stand_in',
  contractType: 'sag_aftra',
  callTime: '06:00',
  rateCents: 3500,
  rateUnit: 'hourly',
  locationLabel: 'Oxnard',
  lat: 34.17,
  lng: -119.11,
};
const standInShoot = buildWrappedShoot({ ...STAND_IN_BOOKING, date: '2027-01-05' });
const todayShoot = buildShoot({ productionId: HARBOR_LIGHTS.id, date: '2027-01-19' });

async function renderEditorWithHistory() {
  const app = await renderShootRoute('/shoot/new', {
    records: { shoots: [standInShoot, todayShoot] },
  });
  const getNewShoot = () =>
    app.listRecords('shoots').find(({ id }) => id !== standInShoot.id && id !== todayShoot.id);
  return { ...app, getNewShoot };
}

describe('ShootEditor default rate', () => {
  test('uses scale without a past shoot or a profile default', async () => {
    await renderShootRoute('/shoot/new');

    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('1,283.00');
    expect(screen.getByText('Union scale for principal work')).toBeOnTheScreen();
  });

  test('prefers the profile default to scale', async () => {
    const defaultRates = [{ roleType: 'background', rateCents: 19000, rateUnit: 'daily' }];

    await renderShootRoute('/shoot/new', { profile: { defaultRates } });

    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('190.00');
  });

  test('loads the rate, unit and pay rules of the latest shoot of the chosen role', async () => {
    await renderEditorWithHistory();

    await selectRadio('Stand-in');

    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('35.00');
    expect(screen.getByRole('radio', { name: 'Hour' })).toBeChecked();
    expect(screen.getByText('Pay rules: SAG-AFTRA')).toBeOnTheScreen();
  });

  test('keeps a typed rate when the role changes', async () => {
    await renderEditorWithHistory();
    await fillField('Rate', '450');

    await selectRadio('Stand-in');

    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('450');
  });
});

describe('ShootEditor copying a past production', () => {
  test('offers the production that shoots nearest to today first', async () => {
    const laterShoot = buildShoot({ productionId: NIGHT_DESK.id, date: '2027-03-01' });

    await renderShootRoute('/shoot/new', { records: { shoots: [todayShoot, laterShoot] } });

    expect(screen.getAllByRole('button', { name: /^Copy from/ })[0]).toHaveAccessibleName(
      'Copy from Harbor Lights',
    );
  });

  test('saves the booking of its latest shoot without the wrap time or meals', async () => {
    const { getNewShoot } = await renderEditorWithHistory();

    await pressButton('Copy from Night Desk');
    await pressButton('Save shoot');

    expect(getNewShoot()).toMatchObject({
      ...STAND_IN_BOOKING,
      date: '2027-01-19',
      wrapTime: null,
      mealBreaks: [],
    });
  });

  test('moves the date to tomorrow when the production is already booked today', async () => {
    await renderEditorWithHistory();

    await pressButton('Copy from Harbor Lights');

    expect(screen.getByRole('button', { name: 'Date, Wed, Jan 20, 2027' })).toBeOnTheScreen();
  });

  test('keeps a typed rate and address', async () => {
    const { getNewShoot } = await renderEditorWithHistory();
    await fillField('Rate', '450');
    await fillField('Address', 'Stage 4');

    await pressButton('Copy from Night Desk');
    await pressButton('Save shoot');

    expect(getNewShoot()).toMatchObject({
      rateCents: 45000,
      rateUnit: 'daily',
      locationLabel: 'Stage 4',
      lat: null,
    });
  });

  test('replaces the values of an earlier copy', async () => {
    const { getNewShoot } = await renderEditorWithHistory();
    await pressButton('Copy from Night Desk');

    await pressButton('Copy from Harbor Lights');
    await pressButton('Save shoot');

    expect(getNewShoot()).toMatchObject({
      productionId: HARBOR_LIGHTS.id,
      roleType: 'principal',
      rateCents: 100000,
      lat: null,
    });
  });

  test('clears the copied details when another title is typed', async () => {
    await renderEditorWithHistory();
    await pressButton('Copy from Night Desk');

    await fillField('Production', 'Paper Moons');

    expect(screen.getByLabelText('Payroll company')).toHaveDisplayValue('');
  });

  test('copies from the suggestion for a partial title', async () => {
    await renderEditorWithHistory();
    await fillField('Production', 'desk');

    await pressButton(/Night Desk/);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Oxnard');
  });

  test('leaves the production unchanged when its title is typed in another case', async () => {
    const { listRecords } = await renderEditorWithHistory();

    await fillField('Production', ' night  desk');
    await pressButton('Save shoot');

    expect(listRecords('shoots')).toHaveLength(3);
    expect(listRecords('productions')).toEqual([HARBOR_LIGHTS, NIGHT_DESK]);
  });
});
