import { expect, getField, getHeading, pressButton } from '../support';

export const budgetScreens = [
  {
    name: 'budget',
    accounts: ['demo', 'new', 'lapsed'],
    async open({ page }) {
      await page.goto('/budget');
      await expect(getHeading(page, 'Categories')).toBeVisible();
    },
  },
  {
    name: 'budget-category-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/budget');
      await pressButton(page, /^Rent/);
      await expect(getField(page, 'Planned amount')).toBeVisible();
    },
  },
];
