import { screen } from '@testing-library/react-native';

import { buildNightDeskShoots, HARBOR_LIGHTS, NIGHT_DESK, renderWithRecords } from './support';
import { MS_PER_MINUTE } from '../../../src/domain/dates';
import {
  buildAttachment,
  buildPayment,
  buildShoot,
  buildWrappedShoot,
} from '../../support/factories';
import { advanceTime, fillField, pressButton, selectRadio } from '../../support/interactions';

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
};

function listRowRoles() {
  return screen
    .queryAllByText(/^(Principal|Background|Stand-in|Stunt)\b/)
    .map((subtitle) => subtitle.props.children.replace(/\s/g, ' ').split(' · ')[0]);
}

describe('ShootsScreen', () => {
  test('opens the editor from the empty state', async () => {
    const { getPathname } = await renderWithRecords('/shoots');
    expect(screen.getByText('No shoots yet')).toBeOnTheScreen();

    await pressButton('Add a shoot');

    expect(getPathname()).toBe('/shoot/new');
  });

  test('lists upcoming shoots, then past ones from the latest', async () => {
    await renderWithRecords('/shoots', records);

    expect(listRowRoles()).toEqual(['Stunt', 'Principal', 'Background', 'Stand-in']);
  });

  test.each([
    { kind: 'voucher', isPaid: false, expectedRoles: ['Stand-in'] },
    { kind: 'receipt', isPaid: false, expectedRoles: ['Principal', 'Stand-in'] },
    { kind: 'receipt', isPaid: true, expectedRoles: ['Stand-in'] },
  ])(
    'lists $expectedRoles as unpaid without a voucher (file: $kind, isPaid: $isPaid)',
    async ({ kind, isPaid, expectedRoles }) => {
      await renderWithRecords('/shoots', {
        ...records,
        attachments: [buildAttachment({ shootId: januaryShoot.id, kind })],
        payments: isPaid ? [buildPayment({ shootIds: [januaryShoot.id] })] : [],
      });

      await selectRadio('Unpaid, no voucher');

      expect(listRowRoles()).toEqual(expectedRoles);
    },
  );

  test('totals a month without its canceled shoots', async () => {
    await renderWithRecords('/shoots', records);

    expect(screen.getByText('1 day · $1,750.00')).toBeOnTheScreen();
  });

  test.each([
    { filter: 'Upcoming', expectedRoles: ['Stunt'] },
    { filter: 'Wrapped', expectedRoles: ['Principal', 'Stand-in'] },
    { filter: 'Canceled', expectedRoles: ['Background'] },
  ])('shows only matching shoots under the $filter filter', async ({ filter, expectedRoles }) => {
    await renderWithRecords('/shoots', records);

    await selectRadio(filter);

    expect(listRowRoles()).toEqual(expectedRoles);
  });

  test('searches title and location together, ignoring case and accents', async () => {
    await renderWithRecords('/shoots', records);
    await pressButton('Search shoots');

    await fillField('Search shoots', 'cafe HARBOR');

    expect(listRowRoles()).toEqual(['Principal']);
  });

  test('restores every row from the no-matches state', async () => {
    await renderWithRecords('/shoots', records);
    await pressButton('Search shoots');
    await fillField('Search shoots', 'western');

    await pressButton('Show all');

    expect(listRowRoles()).toHaveLength(4);
  });

  test('marks a shoot as Shooting Today at midnight while open', async () => {
    await renderWithRecords('/shoots', records, { now: '2027-01-20T07:59:00.000Z' });
    expect(screen.queryByText('Shooting Today')).not.toBeOnTheScreen();

    await advanceTime(MS_PER_MINUTE);

    expect(screen.getByText('Shooting Today')).toBeOnTheScreen();
  });

  test('opens the detail of a pressed row', async () => {
    const { getPathname } = await renderWithRecords('/shoots', records);

    await pressButton(/Stunt/);

    expect(getPathname()).toBe(`/shoot/${upcomingShoot.id}`);
  });

  test('opens the import from the empty state', async () => {
    const { getPathname } = await renderWithRecords('/shoots');

    await pressButton('Import a spreadsheet');

    expect(getPathname()).toBe('/import');
  });

  test("opens a production's page from a search", async () => {
    const { getPathname } = await renderWithRecords('/shoots', records);
    await pressButton('Search shoots');
    await fillField('Search shoots', 'night');

    await pressButton('2 days');

    expect(getPathname()).toBe(`/production/${NIGHT_DESK.id}`);
  });

  test('does not list a canceled booking under Upcoming', async () => {
    await renderWithRecords('/shoots', { shoots: [{ ...upcomingShoot, isCanceled: true }] });

    expect(screen.getByRole('heading', { name: 'No longer booked' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Upcoming' })).not.toBeOnTheScreen();
  });

  test.each([
    { shoot: upcomingShoot, expectedText: 'Wed20Night DeskStunt · 7:00 AM$1,000' },
    { shoot: januaryShoot, expectedText: 'Tue12Harbor LightsPrincipal · 12.0 h$1,750.00' },
    {
      shoot: { ...januaryShoot, date: '2026-12-01' },
      expectedText: 'Tue1Harbor LightsPrincipal · 12.0 h$1,750.00Overdue',
    },
    {
      shoot: { ...januaryShoot, wrapTime: null },
      expectedText: 'Tue12Harbor LightsPrincipal · estimated$1,000.00Needs times',
    },
    {
      shoot: { ...januaryShoot, wrapTime: '06:00' },
      expectedText: 'Tue12Harbor LightsCheck this day’s times$1,000.00',
    },
  ])('shows the row "$expectedText"', async ({ shoot, expectedText }) => {
    await renderWithRecords('/shoots', { shoots: [shoot] });

    expect(screen.getByTestId('listRow')).toHaveTextContent(expectedText);
  });
});

describe('ShootsScreen holds', () => {
  const shoots = buildNightDeskShoots(['2027-01-11', '2027-01-12', '2027-02-16', '2027-02-17'], {
    isTentative: true,
  });

  function listDates(savedShoots) {
    return savedShoots.map(({ date }) => date).sort();
  }

  test.each([
    { name: 'Book, Night Desk, Feb 16–17', expectedDates: ['2027-02-16', '2027-02-17'] },
    { name: 'I worked it, Night Desk, Jan 11–12', expectedDates: ['2027-01-11', '2027-01-12'] },
  ])('books only the days of "$name"', async ({ name, expectedDates }) => {
    const { listRecords } = await renderWithRecords('/shoots', { shoots });

    await pressButton(name);

    expect(listDates(listRecords('shoots').filter((shoot) => !shoot.isTentative))).toEqual(
      expectedDates,
    );
  });

  test('releases only the days of the pressed hold', async () => {
    const { listRecords } = await renderWithRecords('/shoots', { shoots });

    await pressButton('Release, Night Desk, Feb 16–17');

    expect(listDates(listRecords('shoots').filter((shoot) => shoot.isCanceled))).toEqual([
      '2027-02-16',
      '2027-02-17',
    ]);
  });
});
