import { screen } from '@testing-library/react-native';

import { LAPSED_ACCOUNT } from '../../support/accounts';
import { buildBudgetCategory, buildRecords, buildDay } from '../../support/factories';
import { fillField, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function renderBudget(categoryOverrides, options) {
  const paidDay = buildDay({
    paycheck: {},
    payment: { receivedDate: '2027-01-15', receivedCents: 120000 },
  });
  const records = {
    ...buildRecords([paidDay]),
    budgetCategories: categoryOverrides.map(buildBudgetCategory),
  };
  return renderApp('/budget', { records, ...options });
}

describe('BudgetScreen', () => {
  test('shows what is left of the money received', async () => {
    await renderBudget([{ plannedCents: 100000 }]);

    expect(screen.root).toHaveTextContent(/Received, less what you planned\$200\.00/);
  });

  test('shows how much of the plan has not been received', async () => {
    await renderBudget([{ plannedCents: 180000 }]);

    expect(screen.root).toHaveTextContent(
      /Planned, but not received yet\$600\.00No checks are expected/,
    );
  });

  test.each([
    { plannedCents: 130000, expected: /should cover it: about \$1,313 after tax/ },
    { plannedCents: 150000, expected: /leaves \$188 uncovered/ },
  ])(
    'compares a plan of $plannedCents with the take-home of an expected check',
    async ({ plannedCents, expected }) => {
      const budgetCategories = [buildBudgetCategory({ plannedCents })];

      await renderApp('/budget', {
        records: { ...buildRecords([buildDay({ paycheck: {} })]), budgetCategories },
      });

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  test('marks the income of a check without an amount received as estimated', async () => {
    const records = buildRecords([buildDay({ payment: { receivedCents: null } })]);

    await renderApp('/budget', { records });

    expect(screen.root).toHaveTextContent(/Received in January · estimated\$1,312\.50/);
  });

  test('lists a check that is expected this month', async () => {
    await renderApp('/budget', { records: buildRecords([buildDay({ paycheck: {} })]) });

    expect(screen.root).toHaveTextContent(/Expected in January\$1,750\.00 gross.*Harbor Lights/);
  });

  test('marks the expected total as an estimate when a day has no wrap', async () => {
    const day = buildDay({ shoot: { wrapTime: null, mealBreaks: [] }, paycheck: {} });

    await renderApp('/budget', { records: buildRecords([day]) });

    expect(screen.getByText('About $1,000.00 gross')).toBeOnTheScreen();
  });

  test('adds a category to the month that is shown', async () => {
    const { listRecords } = await renderBudget([]);

    await pressButton('Next month');
    await pressButton('Add category');
    await fillField('Name', ' Classes ');
    await fillField('Planned amount', '300');
    await pressButton('Save');

    expect(listRecords('budgetCategories')).toMatchObject([
      { month: '2027-02', name: 'Classes', plannedCents: 30000 },
    ]);
  });

  test('edits a category', async () => {
    const { listRecords } = await renderBudget([{ name: 'Rent' }]);

    await pressButton(/Rent/);
    await fillField('Planned amount', '1,950');
    await pressButton('Save');

    expect(listRecords('budgetCategories')).toMatchObject([{ name: 'Rent', plannedCents: 195000 }]);
  });

  test('deletes a category after confirmation', async () => {
    const { listRecords } = await renderBudget([{ name: 'Rent' }]);

    await pressButton(/Rent/);
    await pressButton('Delete category');
    await pressButton('Delete');

    expect(listRecords('budgetCategories')).toEqual([]);
  });

  test('copies the categories of the latest month that has a plan', async () => {
    await renderBudget([{ month: '2026-10', name: 'Rent' }]);

    await pressButton('Copy from October');

    expect(screen.getByRole('button', { name: /Rent/ })).toBeOnTheScreen();
  });

  test('keeps an existing budget readable without Pro', async () => {
    await renderBudget([{ name: 'Rent' }], { account: LAPSED_ACCOUNT });

    expect(screen.getByRole('button', { name: /Rent/ })).toBeOnTheScreen();
  });

  test('opens the plan sheet instead of the editor without Pro', async () => {
    const { getPathname } = await renderBudget([{ name: 'Rent' }], {
      account: LAPSED_ACCOUNT,
    });

    await pressButton(/Rent/);

    expect(getPathname()).toBe('/plans');
  });
});
