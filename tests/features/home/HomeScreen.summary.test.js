import { screen } from '@testing-library/react-native';

import { buildDay, buildGoal, buildPayment, buildRecords } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const OVERDUE_DAY = { shoot: { date: '2026-12-01' }, paycheck: {} };
const SHORT_PAYMENT = { payStubGrossCents: 170750 };

function renderHome(dayOverrides, otherRecords) {
  return renderApp('/', {
    records: { ...buildRecords(dayOverrides.map(buildDay)), ...otherRecords },
  });
}

const queryButton = (name) => screen.queryByRole('button', { name });

describe('HomeScreen summary', () => {
  test('counts and totals the overdue checks', async () => {
    await renderHome([OVERDUE_DAY, OVERDUE_DAY]);

    expect(queryButton(/2 checks overdue/)).toHaveTextContent(/\$3,500\.00/);
  });

  test('opens a single overdue check directly', async () => {
    const { getPathname } = await renderHome([OVERDUE_DAY]);

    await pressButton(/1 check overdue/);

    expect(getPathname()).toMatch(/^\/paycheck\//);
  });

  test('shows a short check with its shortfall', async () => {
    await renderHome([{ payment: SHORT_PAYMENT }]);

    expect(queryButton(/1 check short/)).toHaveTextContent(/\$42\.50/);
  });

  test('omits a short check that was dismissed', async () => {
    await renderHome([{ paycheck: { dismissedShortfallCents: 4250 }, payment: SHORT_PAYMENT }]);

    expect(screen.getByText('No checks to wait for')).toBeOnTheScreen();
  });

  test.each([
    { expectedDate: '2027-01-18', expectedTitle: /^1 check delayed/ },
    { expectedDate: '2027-01-19', expectedTitle: /^Next check today/ },
    { expectedDate: '2027-01-20', expectedTitle: /^Next check tomorrow/ },
    { expectedDate: '2027-01-21', expectedTitle: /^Next check Thursday$/ },
    { expectedDate: '2027-01-26', expectedTitle: /^Next check Jan 26/ },
  ])('names a check expected on $expectedDate', async ({ expectedDate, expectedTitle }) => {
    await renderHome([{ paycheck: { expectedDate } }]);

    expect(queryButton(expectedTitle)).toHaveTextContent(/\$1,750\.00/);
  });

  test('totals the next checks in one row', async () => {
    await renderHome([{ paycheck: {} }, { paycheck: {} }, { paycheck: {} }]);

    expect(queryButton(/^Next check/)).toHaveTextContent(/\+2\$5,250\.00/);
  });

  test('puts overdue, short and delayed checks in one row, apart from the next check', async () => {
    const delayedDay = { paycheck: { expectedDate: '2027-01-18' } };
    await renderHome([OVERDUE_DAY, { payment: SHORT_PAYMENT }, delayedDay, { paycheck: {} }]);

    expect(queryButton(/^1 overdue, 1 short, 1 delayed/)).toHaveTextContent(/\$3,542\.50/);
    expect(queryButton(/^Next check/)).toHaveTextContent(/\$1,750\.00/);
  });

  test('marks the check of a day without times as estimated', async () => {
    await renderHome([{ shoot: { date: '2027-01-12' } }]);

    expect(queryButton(/^Next check/)).toHaveTextContent(/\$1,000\.00estimated/);
  });

  test('counts the review items and names the largest amount that one may add', async () => {
    await renderHome([
      { shoot: { date: '2027-01-11' } },
      {
        shoot: { date: '2027-01-12', isTentative: true, rateCents: 120000 },
        production: { title: 'Night Desk' },
      },
      { shoot: { date: '2027-01-13', isTentative: true }, production: { title: 'Canyon County' } },
    ]);

    expect(queryButton(/^3 things need a look/)).toHaveTextContent(/One may add \$1,200/);
  });

  test('names the question of a review item without an amount', async () => {
    await renderHome([{ shoot: { date: '2027-01-12' } }]);

    expect(queryButton(/^1 thing needs a look/)).toHaveTextContent(/What were your times\?/);
  });

  test('has no review row on returning from the last answer', async () => {
    await renderHome([{ shoot: { date: '2027-01-12' } }]);
    await pressButton(/^1 thing needs a look/);
    await pressButton('Leave it');

    await pressButton('Back');

    expect(queryButton(/a look/)).not.toBeOnTheScreen();
  });
});

describe('HomeScreen goal', () => {
  const goals = [buildGoal({ targetCents: 600000 })];

  test('shows the earnings against the goal', async () => {
    await renderHome([{ paycheck: {} }], { goals });

    expect(queryButton(/Earned in January/)).toHaveTextContent(/\$1,750 of \$6,000/);
  });

  test('says that the amount includes a residual', async () => {
    const residual = { kind: 'residual', receivedDate: '2027-01-05', payStubGrossCents: 5000 };

    await renderHome([{ paycheck: {} }], { payments: [buildPayment(residual)] });

    expect(queryButton(/Earned in January/)).toHaveTextContent(/\$1,800.*Includes residuals/);
  });

  test('adds bookings, but not holds, to what the month will reach', async () => {
    await renderHome(
      [
        { paycheck: {} },
        { shoot: { date: '2027-01-25' } },
        { shoot: { date: '2027-01-28', isTentative: true } },
      ],
      { goals },
    );

    expect(queryButton(/Earned in January/)).toHaveTextContent(
      /For days worked\. Bookings take you to \$2,750\./,
    );
  });
});
