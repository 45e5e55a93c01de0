import { expect } from '../support';

export const forecastScreens = [
  {
    name: 'forecast',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/forecast');
      await expect(page.getByRole('heading', { name: / goal$/ })).toBeVisible();
    },
  },
  {
    name: 'forecast-locked',
    accounts: ['lapsed'],
    async open({ page }) {
      await page.goto('/forecast');
      await page.getByRole('button', { name: 'Close' }).click();
      await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
    },
  },
  {
    name: 'goal-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/forecast');
      await page.getByRole('button', { name: 'Edit goal' }).click();
      await expect(page.getByLabel('Monthly goal')).toBeVisible();
    },
  },
];
