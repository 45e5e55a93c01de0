import { expect, getButton, getField, getHeading, pressButton } from '../support';

export const forecastScreens = [
  {
    name: 'forecast',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/forecast');
      await expect(getHeading(page, / goal$/)).toBeVisible();
    },
  },
  {
    name: 'forecast-locked',
    accounts: ['lapsed'],
    async open({ page }) {
      await page.goto('/forecast');
      await pressButton(page, 'Close');
      await expect(getButton(page, 'See Pro plans')).toBeVisible();
    },
  },
  {
    name: 'goal-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/forecast');
      await pressButton(page, 'Edit goal');
      await expect(getField(page, 'Monthly goal')).toBeVisible();
    },
  },
];
