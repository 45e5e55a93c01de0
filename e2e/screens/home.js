import { expect, getHeading, getRelativeDate } from '../support';

export const homeScreens = [
  {
    name: 'home',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/');
      await expect(getHeading(page, 'Next payments')).toBeVisible();
    },
  },
  {
    name: 'home-next-shoot',
    accounts: ['new'],
    async open({ page, account }) {
      await account.seedShoot({ date: getRelativeDate(1) });
      await page.goto('/');
      await expect(page.getByText('Next shoot')).toBeVisible();
    },
  },
  {
    name: 'home-wrapped',
    accounts: ['new'],
    async open({ page, account }) {
      await account.seedShoot({ wrapTime: '17:00', paycheck: {} });
      await page.goto('/');
      await expect(page.getByText('for the day')).toBeVisible();
    },
  },
  {
    name: 'not-found',
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/unknown');
      await expect(page.getByText('Nothing here')).toBeVisible();
    },
  },
];
