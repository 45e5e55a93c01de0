import { expect } from '../support';

export const homeScreens = [
  {
    name: 'home',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/');
      await expect(page.getByRole('heading', { name: 'Next payments' })).toBeVisible();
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
