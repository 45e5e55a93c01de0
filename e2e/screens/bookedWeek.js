import { addDays, getWeekStart } from '../../src/domain/dates';
import { expect, getRelativeDate, setClock } from '../support';

const MONDAY_DATE = getWeekStart(getRelativeDate(0));
const WORKDAY_OFFSETS = [0, 1, 2, 3, 4];

/** Seeds a week booked Monday to Friday, a delayed check and a future day canceled with half pay. */
async function seedBookedWeek(account) {
  const seedDay = (dayOffset, fields) =>
    account.seedShoot({ date: addDays(MONDAY_DATE, dayOffset), rateCents: 40000, ...fields });
  const week = [];
  for (const dayOffset of WORKDAY_OFFSETS) {
    week.push(await seedDay(dayOffset, { production: { title: 'Night Desk' } }));
  }
  const production = { title: 'Harbor Lights', payrollCompany: 'Marquee Payroll' };
  const delayed = await seedDay(-10, { production, paycheck: {} });
  await seedDay(5, { production, isCanceled: true, cancellationPayPct: 50 });
  return { monday: week[0].shoot, delayed: delayed.shoot };
}

function buildBookedWeekScreen({ name, getPath, buttonName, text }) {
  return {
    name: `midweek-${name}`,
    accounts: ['new'],
    async open({ page, account }) {
      const shoots = await seedBookedWeek(account);
      await setClock(page, addDays(MONDAY_DATE, 2), '12:00');
      await page.goto(getPath(shoots));
      if (buttonName) {
        await page.getByLabel(buttonName).click();
      }
      await expect(page.getByText(text).first()).toBeVisible();
    },
  };
}

export const bookedWeekScreens = [
  { name: 'home', getPath: () => '/', text: '1 check delayed' },
  { name: 'payments', getPath: () => '/payments', text: 'Should have arrived' },
  { name: 'check', getPath: ({ monday }) => `/paycheck/${monday.id}`, text: /3 more days booked/ },
  { name: 'delayed-check', getPath: ({ delayed }) => `/paycheck/${delayed.id}`, text: 'Delayed' },
  {
    name: 'forecast',
    getPath: () => '/forecast',
    buttonName: /\$800 worked/,
    text: '2 of 5 days',
  },
  { name: 'month', getPath: () => '/shoots', buttonName: 'Month view', text: /days?\s· \$/ },
  { name: 'budget', getPath: () => '/budget', text: 'Delayed' },
  {
    name: 'production',
    getPath: ({ delayed }) => `/production/${delayed.productionId}`,
    text: '$200.00 more booked',
  },
].map(buildBookedWeekScreen);
