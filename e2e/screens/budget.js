import { expect } from '../support';

export const budgetScreens = [
  {
    name: 'budget',
    accounts: ['demo', 'new', 'lapsed'],
    async open({ page }) {
      await page.goto('/budget');
      await expect(page.getByRole('heading', { name: 'Categories' })).toBeVisible();
    },
  },
  {
    name: 'budget-category-sheet',
    accounts: ['demo'],
    async open({ page }) {
      await page.goto('/budget');
      await page.getByRole('button', { name: /^Rent/ }).click();
      await expect(page.getByLabel('Planned amount')).toBeVisible();
    },
  },
];
