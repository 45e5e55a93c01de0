import { CANYON_COUNTY } from './home';
import {
  expect,
  getButton,
  getHeading,
  getRelativeDate,
  pressButton,
  selectRadio,
} from '../support';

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

function buildSheetScreen({ name, idName, buttonNames, sheetName }) {
  return {
    name,
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids[idName]}`);
      for (const buttonName of buttonNames) {
        await pressButton(page, buttonName);
      }
      await expect(page.getByRole('dialog', { name: sheetName })).toBeVisible();
    },
  };
}

function buildCatchUpScreen(name, shootFields, heading) {
  return {
    name,
    accounts: ['new'],
    async open({ page, account }) {
      const date = getRelativeDate(-4);
      const { production } = await account.seedShoot({ ...CANYON_COUNTY, ...shootFields, date });
      await account.seedShoot({ date: getRelativeDate(-3) });
      await page.goto(
        `/shoot/days?productionId=${production.id}&startDate=${date}&endDate=${date}`,
      );
      await expect(getHeading(page, heading)).toBeVisible();
    },
  };
}

export const shootsScreens = [
  {
    name: 'production-duplicate',
    accounts: ['new'],
    async open({ page, account }) {
      await account.seedShoot({ production: { title: 'Night Desk' }, paycheck: {} });
      const { production } = await account.seedShoot({ production: { title: 'Night desk' } });
      await page.goto(`/production/${production.id}`);
      await expect(page.getByText('Is this one production?')).toBeVisible();
    },
  },
  {
    name: 'shoots',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/shoots');
      await expect(getHeading(page, /^(Upcoming|No shoots yet)$/)).toBeVisible();
    },
  },
  {
    name: 'shoots-month',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/shoots');
      await pressButton(page, 'Month view');
      await expect(getButton(page, 'Next month')).toBeVisible();
    },
  },
  {
    name: 'shoots-holds',
    accounts: ['new'],
    async open({ page, account }) {
      for (const dayOffset of [-3, -2, 9, 10]) {
        await account.seedShoot({ date: getRelativeDate(dayOffset), isTentative: true });
      }
      await account.seedShoot({
        date: getRelativeDate(2),
        isCanceled: true,
        cancellationPayPct: 50,
      });
      await account.seedShoot({ date: getRelativeDate(-5), wrapTime: '06:00' });
      await page.goto('/shoots');
      await expect(getHeading(page, 'On hold')).toBeVisible();
    },
  },
  {
    name: 'shoots-search',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/shoots');
      await pressButton(page, 'Search shoots');
      await page.getByRole('searchbox').fill('night');
      await expect(getHeading(page, 'Productions')).toBeVisible();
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
  buildDetailScreen('shoot-detail-today', 'today'),
  buildDetailScreen('shoot-detail-scheduled', 'nextBooking'),
  { ...buildDetailScreen('shoot-detail-locked', 'nextBooking'), accounts: ['lapsed'] },
  buildDetailScreen('shoot-detail-paid', 'underpaid'),
  buildDetailScreen('shoot-detail-wrapped', 'forcedCall'),
  buildDetailScreen('shoot-detail-needs-times', 'needsTimes'),
  buildDetailScreen('shoot-detail-no-call-time', 'noCallTime'),
  buildDetailScreen('shoot-detail-hold', 'hold'),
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
  buildSheetScreen({
    name: 'shoot-add-adjustment',
    idName: 'today',
    buttonNames: ['Add a bump'],
    sheetName: 'Add a bump',
  }),
  buildSheetScreen({
    name: 'shoot-menu',
    idName: 'nextBooking',
    buttonNames: ['More actions'],
    sheetName: /./,
  }),
  buildCatchUpScreen('catch-up-start', { callTime: null }, 'When was your call?'),
  buildCatchUpScreen(
    'catch-up-meal',
    { wrapTime: '19:00', isWrapPlanned: true },
    'Did you break for a meal?',
  ),
  {
    name: 'shoot-detail-no-pin',
    accounts: ['new'],
    async open({ page, account }) {
      const { shoot } = await account.seedShoot({ ...CANYON_COUNTY, date: getRelativeDate(1) });
      await page.goto(`/shoot/${shoot.id}`);
      await expect(getButton(page, 'Change call')).toBeVisible();
    },
  },
  buildSheetScreen({
    name: 'shoot-cancel-sheet',
    idName: 'nextBooking',
    buttonNames: ['More actions', 'Cancel shoot'],
    sheetName: 'Cancel this shoot?',
  }),
  buildSheetScreen({
    name: 'shoot-delete-sheet',
    idName: 'longOverdue',
    buttonNames: ['More actions', 'Delete shoot'],
    sheetName: 'Delete this shoot?',
  }),
  buildSheetScreen({
    name: 'shoot-delete-check-sheet',
    idName: 'underpaid',
    buttonNames: ['More actions', 'Delete shoot'],
    sheetName: 'Delete this shoot?',
  }),
];
