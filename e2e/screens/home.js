import { expect, getButton, getRelativeDate } from '../support';

export const CANYON_COUNTY = {
  production: { title: 'Canyon County', payrollCompany: 'Marquee Payroll' },
  roleType: 'background',
  rateCents: 18700,
  callTime: '06:42',
  locationLabel: '2100 Alder Way, Burbank',
  notes: 'Check-in number 42. Park in the Gower structure. Bring three business casual options.',
};

export const homeScreens = [
  {
    name: 'home-before-call',
    accounts: ['new'],
    async open({ page, account }) {
      await account.seedShoot({ ...CANYON_COUNTY, callTime: '23:42' });
      await account.seedShoot({ date: getRelativeDate(-40), wrapTime: '12:00' });
      await account.seedShoot({ production: { title: 'Night Desk' }, date: getRelativeDate(-3) });
      await page.goto('/');
      await expect(getButton(page, /needs? a look/)).toBeVisible();
    },
  },
  {
    name: 'home',
    accounts: ['demo', 'new'],
    async open({ page }) {
      await page.goto('/');
      await expect(getButton(page, /^(Set a goal for|Next check)/)).toBeVisible();
    },
  },
  {
    name: 'home-next-shoot',
    accounts: ['new'],
    async open({ page, account }) {
      await account.seedShoot({ date: getRelativeDate(3), locationLabel: 'Oxnard' });
      await page.goto('/');
      await expect(page.getByText('In 3 days')).toBeVisible();
    },
  },
  {
    name: 'home-no-call-time',
    accounts: ['new'],
    async open({ page, account }) {
      const booking = {
        production: { title: 'Night Desk' },
        roleType: 'stand_in',
        rateCents: 27000,
        locationLabel: 'Burbank',
      };
      await account.seedShoot({ ...booking, date: getRelativeDate(-30), paycheck: {} });
      await account.seedShoot({ ...booking, date: getRelativeDate(1), callTime: null });
      await account.seedShoot({ date: getRelativeDate(-3), paycheck: {} });
      await account.seedShoot({ date: getRelativeDate(-1), isTentative: true });
      await page.goto('/');
      await expect(getButton(page, 'Set call time')).toBeVisible();
    },
  },
  {
    name: 'home-wrapped',
    accounts: ['new'],
    async open({ page, account }) {
      await account.seedShoot({ wrapTime: '17:00', paycheck: {} });
      await account.seedShoot({ date: getRelativeDate(1) });
      await page.goto('/');
      await expect(page.getByText('Shooting Today')).toBeVisible();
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
