import { addDays, getWeekStart } from '../../src/domain/dates';
import {
  expect,
  fillField,
  getButton,
  getHeading,
  getRelativeDate,
  pressButton,
  selectRadio,
} from '../support';
import { chooseTerms, selectWeekdays } from '../support/editor';

const UNION_TERMS = { contractType: 'sag_aftra', rateCents: 150000, paycheck: {} };

/** @param {(page: object) => Promise<object>} fillForm Resolves with the locator that shows the state. */
function buildRateScreen(name, fillForm) {
  return {
    name: `deal-${name}`,
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/shoot/new');
      const locator = await fillForm(page);
      await locator.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
    },
  };
}

export const dealScreens = [
  buildRateScreen('days-or-hours', async (page) => {
    await fillField(page, 'Rate', '4500/3');
    return getButton(page, '3 hours');
  }),
  buildRateScreen('job-fee', async (page) => {
    await pressButton(page, 'Next week');
    await selectWeekdays(page, ['Monday', 'Tuesday', 'Wednesday']);
    await fillField(page, 'Rate', '4500 flat');
    await selectRadio(page, 'All 3 days');
    return page.getByText(/^Divided among/);
  }),
  buildRateScreen('budget-tier', async (page) => {
    await chooseTerms(page, 'SAG-AFTRA', 'Low budget');
    await selectRadio(page, '35%');
    return getButton(page, 'Scale + 10%');
  }),
  buildRateScreen('below-scale', async (page) => {
    await chooseTerms(page, 'SAG-AFTRA');
    await fillField(page, 'Rate', '3000/3 days');
    return getButton(page, 'Use scale');
  }),
  buildRateScreen('commercial-rules', async (page) => {
    await pressButton(page, /^Role and rules, /);
    await selectRadio(page, 'SAG-AFTRA');
    await selectRadio(page, 'Commercial');
    await pressButton(page, /^Pay rules: /);
    return page.getByText('Weekends', { exact: true });
  }),
  buildRateScreen('quote-rules', async (page) => {
    await fillField(page, 'Rate', '187/10');
    await pressButton(page, /^Role and rules, /);
    await selectRadio(page, 'Background');
    await pressButton(page, /^Pay rules: /);
    await pressButton(page, 'Change these rules');
    // Scrolling during the sheet's opening animation would move its container.
    await expect(getButton(page, 'Use these rules')).toBeInViewport();
    return page.getByText('Rate includes overtime');
  }),
  {
    name: 'deal-review',
    accounts: ['new'],
    async open({ page, account }) {
      const monday = getWeekStart(getRelativeDate(-8));
      await account.seedShoot({ ...UNION_TERMS, date: monday });
      await account.seedShoot({ ...UNION_TERMS, date: addDays(monday, 3) });
      await account.seedShoot({
        production: { title: 'Night Desk' },
        date: monday,
        rateUnit: 'flat',
        rateCents: 150000,
        jobFeeId: crypto.randomUUID(),
        jobFeeCents: 450000,
      });
      await page.goto('/review');
      await expect(getHeading(page, 'Needs a look')).toBeVisible();
      await expect(getButton(page, 'Add paid days')).toBeVisible();
    },
  },
];
