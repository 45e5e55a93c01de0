import { expect, getButton, getHeading, getRelativeDate, pressButton } from '../support';
import { seedShortRest } from '../support/review';

async function seedReviewItems(account) {
  const seededDay = await seedShortRest(account);
  await account.seedShoot({ date: getRelativeDate(-6), paycheck: {}, dayType: 'sixth_day' });
  const production = { title: 'Night Desk' };
  await account.seedShoot({ production, date: getRelativeDate(-12), isTentative: true });
  await account.seedShoot({ production, date: getRelativeDate(-25) });
  return seededDay;
}

export const reviewScreens = [
  {
    name: 'review',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/review');
      await expect(getHeading(page, 'Needs a look')).toBeVisible();
    },
  },
  {
    name: 'review-items',
    accounts: ['new'],
    async open({ page, account }) {
      await seedReviewItems(account);
      await page.goto('/review');
      await pressButton(page, 'I was released');
      await expect(getButton(page, 'Undo')).toBeVisible();
    },
  },
  {
    name: 'review-on-home',
    accounts: ['new'],
    async open({ page, account }) {
      await seedReviewItems(account);
      await page.goto('/');
      await expect(getButton(page, /things need a look/)).toBeVisible();
    },
  },
  {
    name: 'review-before-email',
    accounts: ['new'],
    async open({ page, account }) {
      const { shoot } = await seedShortRest(account);
      await page.goto(`/paycheck/${shoot.id}`);
      await pressButton(page, 'Email payroll');
      await expect(getHeading(page, 'Before you send it')).toBeVisible();
    },
  },
];
