import {
  expect,
  getButton,
  getHeading,
  getRelativeDate,
  goOffline,
  goOnline,
  pickDateTime,
  pressButton,
  selectRadio,
  setClock,
  test,
} from './support';
import { chooseTerms } from './support/editor';
import { formatFullDate } from '../src/domain/dateFormat';
import { addDays, getWeekStart } from '../src/domain/dates';

// The status bar and home indicator of a 390×844 phone, which the browser lacks.
const PHONE_INSETS_HEIGHT = 47 + 34;
// The editor's week strip starts on Sunday, so the tests that use it run on a fixed weekday.
const WEDNESDAY = addDays(getWeekStart(getRelativeDate(0)), 2);
const NEXT_WEEKDAYS = [5, 6, 7, 8, 9].map((dayCount) => addDays(WEDNESDAY, dayCount));

function getDatePattern(date) {
  return new RegExp(`^${formatFullDate(date)}\\b`);
}

function expectShootDates(account, isMatch) {
  return expect.poll(async () => {
    const shoots = await account.fetchRecords('shoots');
    return shoots
      .filter(isMatch)
      .map(({ date }) => date)
      .sort();
  });
}

async function seedHold(account, dayOffsets) {
  const dates = dayOffsets.map((dayOffset) => getRelativeDate(dayOffset));
  for (const date of dates) {
    await account.seedShoot({ date, callTime: null, isTentative: true });
  }
  return dates;
}

async function chooseNextWeekDates(page, account, dates) {
  await account.seedShoot({ date: getRelativeDate(-14), roleType: 'stand_in', rateCents: 27000 });
  await setClock(page, WEDNESDAY, '12:00');
  await page.goto('/');
  await pressButton(page, 'Add shoot');
  await pressButton(page, 'Copy from Harbor Lights');
  await pressButton(page, 'Next week');
  for (const date of dates) {
    await page.getByRole('checkbox', { name: getDatePattern(date) }).click();
  }
}

test.describe('a hold', () => {
  test('entered in the editor is booked with one tap', async ({ page, account }) => {
    const dates = NEXT_WEEKDAYS.slice(0, 3);
    await chooseNextWeekDates(page, account, dates);
    await chooseTerms(page, 'On hold');
    await pressButton(page, 'Save 3 days');
    await expectShootDates(account, ({ isTentative }) => isTentative).toEqual(dates);
    await page.getByRole('tab', { name: 'Shoots' }).click();

    await pressButton(page, /^Book, Harbor Lights/);

    await expectShootDates(
      account,
      ({ date, isTentative }) => date > WEDNESDAY && !isTentative,
    ).toEqual(dates);
  });

  test('released offline is released on a second device', async ({ page, account, openDevice }) => {
    await seedHold(account, [8, 9]);
    await page.goto('/shoots');
    await expect(getHeading(page, 'On hold')).toBeVisible();
    await goOffline(page);

    await pressButton(page, /^Release, Harbor Lights/);
    await goOnline(page);

    const secondPage = await openDevice({ account });
    await secondPage.goto('/shoots');
    await expect(getButton(secondPage, /Released$/)).toHaveCount(2);
  });

  test('asks what happened after midnight passes its date', async ({ page, account }) => {
    await seedHold(account, [0]);
    await page.goto('/');
    await expect(getButton(page, /^Still on hold/)).toBeVisible();

    await page.clock.fastForward('12:01:00');

    await expect(getButton(page, /^1 thing needs a look/)).toBeVisible();
  });
});

test.describe('the month view', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.seedShoot();
    await page.goto('/shoots');
    await pressButton(page, 'Month view');
    await expect(getButton(page, 'List view')).toBeVisible();
  });

  test('is remembered after a restart', async ({ page }) => {
    await page.reload();

    await expect(page.getByText('1 day · $1,000 booked')).toBeVisible();
  });

  test('adds a shoot on the selected date', async ({ page, account }) => {
    await pressButton(page, 'Next month');
    await selectRadio(page, / 15$/);

    await pressButton(page, /^Add a shoot on/);
    await pressButton(page, 'Copy from Harbor Lights');
    await pressButton(page, 'Save shoot');

    await expectShootDates(account, ({ date }) => date > getRelativeDate(0)).toEqual([
      expect.stringMatching(/-15$/),
    ]);
  });
});

test.describe('Home', () => {
  test('saves a missing call time', async ({ page, account }) => {
    await account.seedShoot({ date: getRelativeDate(1), callTime: null });
    await page.goto('/');

    await pressButton(page, 'Set call time');
    await pickDateTime(page, 'Call', '06:30');
    await pressButton(page, 'Save');

    await expect.poll(() => account.fetchRecords('shoots')).toMatchObject([{ callTime: '06:30' }]);
  });

  test('shows the next payment above the tab bar at 390×844', async ({ page, account }) => {
    await account.seedDemoRecords();
    await page.goto('/');
    await expect(getButton(page, /^2 overdue/)).toBeVisible();

    const row = await getButton(page, /^Next check/)
      .first()
      .boundingBox();
    const addButton = await getButton(page, 'Add shoot').boundingBox();

    expect(row.y + row.height).toBeLessThanOrEqual(addButton.y - PHONE_INSETS_HEIGHT);
  });
});
