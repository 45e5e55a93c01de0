import { screen } from '@testing-library/react-native';

import {
  chooseTerms,
  fillRowField,
  getJanuaryDate,
  getTermsRow,
  HARBOR_LIGHTS,
  NIGHT_DESK,
  pressJanuaryDates,
  renderShootRoute,
} from './support';
import { buildShoot, buildWrappedShoot } from '../../support/factories';
import { fillField, pressButton } from '../../support/interactions';

const STAND_IN_BOOKING = {
  productionId: NIGHT_DESK.id,
  roleType: 'stand_in',
  contractType: 'sag_aftra',
  ruleOverrides: { doubleAfterHours: 11 },
  workState: 'CA',
  rateCents: 3500,
  rateUnit: 'hourly',
  locationLabel: 'Oxnard',
  lat: 34.17,
  lng: -119.11,
};
const standInShoot = buildWrappedShoot({ ...STAND_IN_BOOKING, date: '2027-01-05' });
const todayShoot = buildShoot({ productionId: HARBOR_LIGHTS.id, date: '2027-01-19' });

async function renderEditorWithHistory(otherShoots = []) {
  const shoots = [standInShoot, todayShoot, ...otherShoots];
  const app = await renderShootRoute('/shoot/new', { records: { shoots } });
  return { ...app, getNewShoot: () => app.listRecords('shoots')[shoots.length] };
}

describe('ShootEditor default rate', () => {
  test('uses scale without a past shoot or a profile default', async () => {
    await renderShootRoute('/shoot/new');

    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('1,283.00');
    expect(screen.getByText('Union scale for principal work')).toBeOnTheScreen();
  });

  test('loads the rate, unit and pay rules of the latest shoot of the chosen role', async () => {
    await renderEditorWithHistory();

    await chooseTerms('Stand-in');

    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('35.00');
    expect(screen.getByRole('button', { name: 'For, An hour' })).toBeOnTheScreen();
    expect(getTermsRow()).toHaveAccessibleName(/· SAG-AFTRA ·/);
  });

  test('loads a rate into the emptied field when the role changes', async () => {
    await renderEditorWithHistory();
    await fillField('Rate', '');

    await chooseTerms('Stand-in');

    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('35.00');
  });

  test('keeps a typed rate when the role changes', async () => {
    await renderEditorWithHistory();
    await fillField('Rate', '450');

    await chooseTerms('Stand-in');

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

  test('saves the terms of its latest shoot without its times', async () => {
    const { getNewShoot } = await renderEditorWithHistory();

    await pressButton('Copy from Night Desk');
    await pressButton('Save shoot');

    expect(getNewShoot()).toMatchObject({
      ...STAND_IN_BOOKING,
      date: '2027-01-19',
      callTime: null,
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
    await fillRowField('Location', 'Address', 'Stage 4');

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

    expect(screen.getByRole('button', { name: 'Payroll and notes, Add' })).toBeOnTheScreen();
  });

  test('copies from the suggestion for a partial title', async () => {
    await renderEditorWithHistory();
    await fillField('Production', 'desk');

    await pressButton(/Night Desk/);

    expect(screen.getByRole('button', { name: 'Location, Oxnard, CA' })).toBeOnTheScreen();
  });

  test('leaves the production unchanged when its title is typed in another case', async () => {
    const { listRecords } = await renderEditorWithHistory();

    await fillField('Production', ' night  desk');
    await pressButton('Save shoot');

    expect(listRecords('shoots')).toHaveLength(3);
    expect(listRecords('productions')).toEqual([HARBOR_LIGHTS, NIGHT_DESK]);
  });
});

describe('ShootEditor payroll company', () => {
  test('suggests a company of another production', async () => {
    await renderEditorWithHistory();
    await pressButton(/^Payroll and notes, /);
    await fillField('Payroll company', 'mer');

    await pressButton('Meridian Payroll');

    expect(screen.getByLabelText('Payroll company')).toHaveDisplayValue('Meridian Payroll');
  });
});

describe('ShootEditor keeping the terms of a production', () => {
  const otherStandInShoot = buildShoot({ productionId: HARBOR_LIGHTS.id, roleType: 'stand_in' });

  test('keeps its rate and rules when the selected role is pressed again', async () => {
    const { getNewShoot } = await renderEditorWithHistory([otherStandInShoot]);
    await pressButton('Copy from Night Desk');

    await chooseTerms('Stand-in');
    await pressButton('Save shoot');

    expect(getNewShoot()).toMatchObject(STAND_IN_BOOKING);
  });

  test('keeps its rules for another role', async () => {
    await renderEditorWithHistory();
    await pressButton('Copy from Night Desk');

    await chooseTerms('Principal');

    expect(getTermsRow()).toHaveAccessibleName(/· SAG-AFTRA ·/);
  });

  test('loads them when its title is typed in full', async () => {
    const { getNewShoot } = await renderEditorWithHistory();

    await fillField('Production', 'Night Desk');
    await pressButton('Save shoot');

    expect(getNewShoot()).toMatchObject(STAND_IN_BOOKING);
  });

  test('loads them for the production and date of the route', async () => {
    const { listRecords } = await renderShootRoute(
      `/shoot/new?productionId=${NIGHT_DESK.id}&date=2027-02-10`,
      { records: { shoots: [standInShoot] } },
    );

    await pressButton('Save shoot');

    expect(listRecords('shoots')[1]).toMatchObject({ ...STAND_IN_BOOKING, date: '2027-02-10' });
  });

  test('loads the variant of its non-union rules after a quote was typed', async () => {
    const shoot = buildShoot({ productionId: NIGHT_DESK.id, contractType: 'non_union_california' });
    await renderEditorWithHistory([shoot]);
    await fillField('Rate', '187/10');

    await pressButton('Copy from Night Desk');

    expect(getTermsRow()).toHaveAccessibleName(/· Non-union California ·/);
  });

  test('keeps a date that was already chosen', async () => {
    await renderEditorWithHistory();
    await pressJanuaryDates([19]);

    await pressButton('Copy from Harbor Lights');

    expect(getJanuaryDate(19)).toBeChecked();
  });

  test('drops the old pin and its mileage for a new address', async () => {
    const { getNewShoot } = await renderEditorWithHistory();
    await pressButton('Copy from Night Desk');

    await fillRowField('Location', 'Address', 'Stage 4');
    await pressButton('Save shoot');

    expect(getNewShoot()).toMatchObject({ lat: null, lng: null, milesOutside: null });
  });

  test('keeps the pin for a corrected address on request', async () => {
    const { getNewShoot } = await renderEditorWithHistory();
    await pressButton('Copy from Night Desk');
    await pressButton(/^Location, /);
    await fillField('Address', 'Oxnard harbor');

    await pressButton('Keep the pin');
    await pressButton('Done');
    await pressButton('Save shoot');

    expect(getNewShoot()).toMatchObject({ locationLabel: 'Oxnard harbor', lat: 34.17 });
  });

  test('shows the details that it saves for a title whose shoots were deleted', async () => {
    await renderShootRoute('/shoot/new');

    await fillField('Production', 'Night Desk');

    expect(screen.getByRole('button', { name: /^Payroll and notes/ })).toHaveAccessibleName(
      'Payroll and notes, Meridian Payroll',
    );
  });
});
