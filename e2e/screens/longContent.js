import { buildBudgetCategory, buildContact, buildGoal } from '../../tests/support/factories';
import { expect, getRelativeDate } from '../support';

const LONG_TITLE =
  'The Extraordinarily Long and Unbelievable Adventures of a Wandering Stagehand II';
const SIX_FIGURE_CENTS = 12_345_678;
const MONTH_LENGTH = 'YYYY-MM'.length;

/** Seeds records with an 80-character title and six-figure amounts, and returns the shoot ids. */
async function seedLongContent(account) {
  const fields = {
    production: { title: LONG_TITLE },
    locationLabel: LONG_TITLE,
    rateCents: SIX_FIGURE_CENTS,
  };
  const { shoot, production } = await account.seedShoot(fields);
  await account.seedShoot({ ...fields, date: getRelativeDate(-1), paycheck: {} });
  await account.seedShoot({ ...fields, date: getRelativeDate(-40), paycheck: {} });
  const underpaid = await account.seedShoot({
    ...fields,
    date: getRelativeDate(-2),
    payment: { payStubGrossCents: 10_000_000, receivedCents: 7_500_000 },
  });
  const month = shoot.date.slice(0, MONTH_LENGTH);
  await account.pushRecords({
    goals: [buildGoal({ id: month, targetCents: 50_000_000 })],
    budgetCategories: [
      buildBudgetCategory({ month, name: LONG_TITLE, plannedCents: SIX_FIGURE_CENTS }),
    ],
    contacts: [
      buildContact({ name: LONG_TITLE, phone: '(310) 555-0142', productionIds: [production.id] }),
    ],
  });
  return { today: shoot.id, underpaid: underpaid.shoot.id };
}

function buildLongContentScreen({ name, getPath }) {
  return {
    name: `long-${name}`,
    accounts: ['new'],
    async open({ page, account }) {
      await page.goto(getPath(await seedLongContent(account)));
      await expect(
        page
          .getByText(/\$\d{3},\d{3}/)
          .filter({ visible: true })
          .first(),
      ).toBeVisible();
    },
  };
}

export const longContentScreens = [
  { name: 'home', getPath: () => '/' },
  { name: 'shoots', getPath: () => '/shoots' },
  { name: 'shoot-detail', getPath: (ids) => `/shoot/${ids.today}` },
  { name: 'shoot-editor', getPath: () => '/shoot/new' },
  { name: 'pay', getPath: (ids) => `/shoot/${ids.underpaid}/pay` },
  { name: 'payments', getPath: () => '/payments' },
  { name: 'check', getPath: (ids) => `/paycheck/${ids.underpaid}` },
  { name: 'forecast', getPath: () => '/forecast' },
  { name: 'budget', getPath: () => '/budget' },
].map(buildLongContentScreen);
