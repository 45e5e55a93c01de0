import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../../src/domain/dates';
import { buildPaycheck, buildShoot, buildWrappedShoot } from '../../support/factories';
import { advanceTime, fillField, pressButton, selectRadio } from '../../support/interactions';
import { HARBOR_LIGHTS, NIGHT_DESK, renderShootRoute } from '../editor/support';

const upcomingShoot = buildShoot({
  productionId: NIGHT_DESK.id,
  date: '2027-01-20',
  roleType: 'stunt',
});
const januaryShoot = buildWrappedShoot({
  productionId: HARBOR_LIGHTS.id,
  locationLabel: 'Café Niño',
});
const canceledShoot = buildWrappedShoot({
  productionId: HARBOR_LIGHTS.id,
  date: '2027-01-08',
  roleType: 'background',
  isCanceled: true,
});
const decemberShoot = buildShoot({
  productionId: NIGHT_DESK.id,
  date: '2026-12-15',
  roleType: 'stand_in',
});
const records = {
  shoots: [decemberShoot, upcomingShoot, canceledShoot, januaryShoot],
  paychecks: [buildPaycheck({ id: januaryShoot.id }), buildPaycheck({ id: canceledShoot.id })],
};

function listRowRoles() {
  return screen
    .queryAllByText(/^(Principal|Background|Stand-in|Stunt) · /)
    .map((subtitle) => subtitle.props.children.split(' · ')[0]);
}

describe('ShootsScreen', () => {
  test('opens the editor from the empty state', async () => {
    const { getPathname } = await renderShootRoute('/shoots');
    expect(screen.getByText('No shoots yet')).toBeOnTheScreen();

    await pressButton('Add a shoot');

    expect(getPathname()).toBe('/shoot/new');
  });

  test('lists upcoming shoots, then past ones from the latest', async () => {
    await renderShootRoute('/shoots', { records });

    expect(listRowRoles()).toEqual(['Stunt', 'Principal', 'Background', 'Stand-in']);
  });

  test('totals a month without its canceled shoots', async () => {
    await renderShootRoute('/shoots', { records });

    expect(screen.getByText('1 day · $1,750.00')).toBeOnTheScreen();
  });

  test.each([
    { filter: 'Upcoming', expectedRoles: ['Stunt'] },
    { filter: 'Wrapped', expectedRoles: ['Principal', 'Stand-in'] },
    { filter: 'Canceled', expectedRoles: ['Background'] },
  ])('shows only matching shoots under the $filter filter', async ({ filter, expectedRoles }) => {
    await renderShootRoute('/shoots', { records });

    await selectRadio(filter);

    expect(listRowRoles()).toEqual(expectedRoles);
  });

  test('searches title and location together, ignoring case and accents', async () => {
    await renderShootRoute('/shoots', { records });
    await pressButton('Search shoots');

    await fillField('Search shoots', 'cafe HARBOR');

    expect(listRowRoles()).toEqual(['Principal']);
  });

  test('restores every row from the no-matches state', async () => {
    await renderShootRoute('/shoots', { records });
    await pressButton('Search shoots');
    await fillField('Search shoots', 'western');

    await pressButton('Show all');

    expect(listRowRoles()).toHaveLength(4);
  });

  test('marks a shoot as Shooting Today at midnight while open', async () => {
    await renderShootRoute('/shoots', { records, now: '2027-01-20T07:59:00.000Z' });
    expect(screen.getByText('Scheduled')).toBeOnTheScreen();

    await advanceTime(MS_PER_MINUTE);

    expect(screen.getByText('Shooting Today')).toBeOnTheScreen();
  });

  test('opens the detail of a pressed row', async () => {
    const { getPathname } = await renderShootRoute('/shoots', { records });

    await pressButton(/Stunt/);

    expect(getPathname()).toBe(`/shoot/${upcomingShoot.id}`);
  });
});
