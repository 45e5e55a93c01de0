import {
  expect,
  fillField,
  getButton,
  getHeading,
  goOffline,
  pickDateTime,
  pressButton,
  selectRadio,
} from '../support';

function buildSearchScreen({ query, expectedText, ...screen }) {
  return {
    ...screen,
    async open({ page }) {
      await page.goto('/shoot/new');
      await fillField(page, 'Production', query);
      await expect(page.getByText(expectedText)).toBeVisible();
    },
  };
}

function buildDetailScreen(name, idName) {
  return {
    name,
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids[idName]}`);
      await expect(getButton(page, 'Edit shoot')).toBeVisible();
    },
  };
}

export const shootsScreens = [
  {
    name: 'shoots',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/shoots');
      await expect(getHeading(page, /^(Upcoming|No shoots yet)$/)).toBeVisible();
    },
  },
  {
    name: 'shoots-no-matches',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/shoots');
      await pressButton(page, 'Search shoots');
      await page.getByRole('searchbox').fill('western');
      await expect(page.getByText('No matches')).toBeVisible();
    },
  },
  {
    name: 'shoot-editor',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/shoot/new');
      await expect(getButton(page, 'Save shoot')).toBeVisible();
    },
  },
  {
    name: 'shoot-editor-paid',
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids.paidPrincipal}/edit`);
      await expect(page.getByText('This shoot is already paid')).toBeVisible();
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
    name: 'shoot-add-adjustment',
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids.today}`);
      await pressButton(page, 'Add a bump');
      await expect(getHeading(page, 'Add a bump')).toBeVisible();
    },
  },
  {
    name: 'shoot-editor-errors',
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/shoot/new');
      await pressButton(page, 'Add meal');
      await pickDateTime(page, 'Wrap', '05:00');
      await pressButton(page, 'Save shoot');
      await expect(page.getByText('Enter the production’s title.')).toBeInViewport();
    },
  },
  buildSearchScreen({
    name: 'shoot-editor-suggestions',
    accounts: ['demo'],
    query: 'the',
    expectedText: 'The Last Ferry Home',
  }),
  buildSearchScreen({
    name: 'shoot-editor-credits-empty',
    accounts: ['new'],
    query: 'Untitled Pilot',
    expectedText: 'No titles found',
  }),
  buildSearchScreen({
    name: 'shoot-editor-credits-error',
    accounts: ['new'],
    device: { isCreditsFailing: true },
    query: 'Orbit',
    expectedText: 'The search didn’t work.',
  }),
  buildSearchScreen({
    name: 'shoot-editor-credits-locked',
    accounts: ['lapsed'],
    query: 'Night',
    expectedText: 'Fill in the title, year and studio',
  }),
  {
    name: 'shoot-editor-credits-offline',
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/shoot/new');
      await fillField(page, 'Production', 'Orbit');
      await goOffline(page);
      await expect(page.getByText('Unavailable offline')).toBeVisible();
    },
  },
  {
    name: 'discard-sheet',
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/');
      await pressButton(page, 'Add shoot');
      await fillField(page, 'Address', 'Stage 14');
      await pressButton(page, 'Close');
      await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
    },
  },
  {
    name: 'pay-rules-sheet',
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/shoot/new');
      await pressButton(page, /^Pay rules:/);
      await selectRadio(page, 'SAG-AFTRA');
      await expect(page.getByText('Forced call')).toBeVisible();
    },
  },
  buildDetailScreen('shoot-detail-today', 'today'),
  buildDetailScreen('shoot-detail-scheduled', 'nextBooking'),
  { ...buildDetailScreen('shoot-detail-locked', 'nextBooking'), accounts: ['lapsed'] },
  buildDetailScreen('shoot-detail-paid', 'underpaid'),
  {
    name: 'shoot-detail-canceled',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/shoots');
      await selectRadio(page, 'Canceled');
      await getButton(page, /Canceled$/)
        .first()
        .click();
      await expect(getButton(page, 'Restore shoot')).toBeVisible();
    },
  },
  {
    name: 'shoot-delete-sheet',
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids.longOverdue}`);
      await pressButton(page, 'Delete shoot');
      await expect(page.getByRole('dialog', { name: 'Delete this shoot?' })).toBeVisible();
    },
  },
];
