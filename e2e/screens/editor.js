import { PRODUCTIONS } from '../../dev/demo/productions';
import {
  expect,
  fillField,
  getButton,
  getField,
  getHeading,
  getRelativeDate,
  goOffline,
  pickDateTime,
  pressButton,
} from '../support';
import { buildBookingMessage, chooseTerms, pasteMessage, selectWeekdays } from '../support/editor';

/** @param {(page: object) => Promise<void>} fillForm Ends by expecting the state. */
function buildNewShootScreen(name, fillForm, options) {
  return {
    name: `shoot-editor-${name}`,
    accounts: ['new'],
    ...options,
    async open({ page }) {
      await page.goto('/shoot/new');
      await fillForm(page);
    },
  };
}

function buildSearchScreen(name, { query, expectedText, ...options }) {
  async function searchTitles(page) {
    await fillField(page, 'Production', query);
    await expect(page.getByText(expectedText)).toBeVisible();
  }
  return buildNewShootScreen(name, searchTitles, options);
}

function buildSheetScreen(name, buttonName, title) {
  return buildNewShootScreen(name, async (page) => {
    await fillField(page, 'Rate', '187/10');
    await pressButton(page, buttonName);
    await expect(page.getByRole('dialog', { name: title })).toBeVisible();
  });
}

async function fillThreeDays(page, weekButtonName) {
  await fillField(page, 'Production', 'Canyon County');
  await getField(page, 'Production').press('Enter');
  await chooseTerms(page, 'Background');
  await fillField(page, 'Rate', '187/10');
  await pressButton(page, weekButtonName);
  await selectWeekdays(page, ['Monday', 'Tuesday', 'Wednesday']);
}

export const editorScreens = [
  {
    name: 'shoot-editor',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/shoot/new');
      await expect(getButton(page, 'Save shoot')).toBeVisible();
    },
  },
  buildNewShootScreen('pasted', async (page) => {
    await pasteMessage(page, buildBookingMessage([getRelativeDate(2), getRelativeDate(3)]));
    await expect(page.getByText('Filled in from your message')).toBeVisible();
  }),
  buildNewShootScreen('pasted-over-input', async (page) => {
    await fillField(page, 'Rate', '200');
    await pasteMessage(page, buildBookingMessage([getRelativeDate(2)]));
    await expect(getButton(page, 'Use the message instead')).toBeVisible();
  }),
  buildNewShootScreen('pasted-update', async (page) => {
    const date = getRelativeDate(2);
    await pasteMessage(page, buildBookingMessage([date]));
    await pressButton(page, 'Save shoot');
    await expect(getButton(page, 'Edit shoot')).toBeVisible();
    await page.goto('/shoot/new');
    await pasteMessage(
      page,
      buildBookingMessage([date, getRelativeDate(3)]).replace('6:42', '6:30'),
    );
    await expect(page.getByText('Call moves to 6:30 AM')).toBeVisible();
  }),
  buildNewShootScreen('three-days', async (page) => {
    await fillThreeDays(page, 'Next week');
    await expect(getButton(page, 'Save 3 days')).toBeVisible();
  }),
  buildNewShootScreen('already-paid', async (page) => {
    await pickDateTime(page, 'Date', getRelativeDate(-30));
    await chooseTerms(page, 'SAG-AFTRA');
    await fillField(page, 'Rate', '1000');
    await page.getByRole('switch', { name: /^Already paid/ }).click();
    await expect(getButton(page, /^Paid on, /)).toBeVisible();
  }),
  buildNewShootScreen('day-list', async (page) => {
    await fillThreeDays(page, 'Previous week');
    await pickDateTime(page, 'Call', '07:00');
    await pickDateTime(page, 'Wrap', '19:30');
    await pressButton(page, 'Add meal');
    await pressButton(page, 'Save 3 days');
    await expect(page.getByText('Gross for 3 days')).toBeVisible();
  }),
  buildNewShootScreen('errors', async (page) => {
    await pickDateTime(page, 'Call', '07:00');
    await pressButton(page, 'Add meal');
    await pickDateTime(page, 'Wrap', '05:00');
    await fillField(page, 'Rate', '187/40');
    await pressButton(page, 'Save shoot');
    await expect(page.getByText('Enter the production’s title.')).toBeInViewport();
  }),
  buildSheetScreen('rate-unit', /^For, /, 'What the rate covers'),
  buildSheetScreen('terms', /^Role and rules, /, 'Role and rules'),
  buildSheetScreen('payroll', /^Payroll and notes, /, 'Payroll and notes'),
  {
    name: 'shoot-editor-discard',
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/');
      await pressButton(page, 'Add shoot');
      await fillField(page, 'Rate', '250');
      await pressButton(page, 'Close');
      await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
    },
  },
  buildNewShootScreen('pay-rules', async (page) => {
    await chooseTerms(page, 'SAG-AFTRA');
    await pressButton(page, /^Role and rules, /);
    await pressButton(page, /^Pay rules:/);
    await expect(page.getByText('Forced call')).toBeVisible();
  }),
  buildNewShootScreen('change-rules', async (page) => {
    await pressButton(page, /^Role and rules, /);
    await pressButton(page, /^Pay rules:/);
    await pressButton(page, 'Change these rules');
    await expect(getField(page, 'Overtime after')).toBeVisible();
  }),
  {
    name: 'shoot-editor-calendar',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto(`/shoot/new?productionId=${PRODUCTIONS.nightDesk.id}`);
      await pressButton(page, 'More dates');
      await expect(page.getByText('1 day chosen')).toBeVisible();
    },
  },
  {
    name: 'shoot-editor-location',
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids.today}/edit`);
      await pressButton(page, /^Location, /);
      // Focusing a field that is still below the viewport would scroll the sheet out of position.
      await expect(getField(page, 'Address')).toBeInViewport();
      await fillField(page, 'Address', 'Stage 14');
      await expect(getButton(page, 'Keep the pin')).toBeVisible();
    },
  },
  {
    name: 'shoot-editor-paid',
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids.paidPrincipal}/edit`);
      await expect(page.getByText('This day is already paid')).toBeVisible();
    },
  },
  {
    name: 'shoot-editor-rename',
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids.today}/edit`);
      await fillField(page, 'Production', 'Harbor Nights');
      await pressButton(page, 'Save shoot');
      await expect(getHeading(page, 'Change every shoot?')).toBeVisible();
    },
  },
  {
    name: 'shoot-editor-later-days',
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids.multiDay}/edit`);
      await fillField(page, 'Rate', '200');
      await pressButton(page, 'Save shoot');
      await expect(getHeading(page, 'Change later days too?')).toBeVisible();
    },
  },
  buildSearchScreen('suggestions', {
    accounts: ['demo'],
    query: 'the',
    expectedText: 'The Last Ferry Home',
  }),
  buildSearchScreen('credits-error', {
    device: { isCreditsFailing: true },
    query: 'Orbit',
    expectedText: 'The search didn’t work.',
  }),
  buildSearchScreen('credits-locked', {
    accounts: ['lapsed'],
    query: 'Night',
    expectedText: 'Fill in the title, year and studio',
  }),
  buildNewShootScreen('credits-offline', async (page) => {
    await fillField(page, 'Production', 'Orbit');
    await goOffline(page);
    await expect(page.getByText('Unavailable offline')).toBeVisible();
  }),
  {
    name: 'setup-sheet',
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/profile');
      await pressButton(page, /^How you usually work/);
      await expect(getHeading(page, 'How do you usually work?')).toBeVisible();
    },
  },
];
