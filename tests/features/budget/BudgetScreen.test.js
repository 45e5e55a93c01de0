import { screen } from '@testing-library/react-native';

import { LAPSED_ACCOUNT } from '../../support/accounts';
import { buildBudgetCategory, buildRecords, buildDay } from '../../support/factories';
import { fillField, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function renderBudget(categoryOverrides, options) {
  const paidRow = buildDay({
    paycheck: {},
    payment: { receivedDate: '2027-01-15', receivedCents: 120000 },
  });
  const records = {
    ...buildRecords([paidRow]),
    budgetCategories: categoryOverrides.map(buildBudgetCategory),
  };
  return renderApp('/budget', { records, ...options });
}

describe('BudgetScreen', () => {
  test('shows what is left of the money received', async () => {
    await renderBudget([{ plannedCents: 100000 }]);

    expect(screen.root).toHaveTextContent(/Left after your budget\$200\.00/);
  });

  test('shows by how much the plan is over', async () => {
    await renderBudget([{ plannedCents: 180000 }]);

    expect(screen.root).toHaveTextContent(/Your budget is over by\$600\.00/);
  });

  test('averages the income of six months', async () => {
    await renderBudget([]);

    expect(screen.getByText('$200 a month on average')).toBeOnTheScreen();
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

  test('copies the categories of the previous month', async () => {
    await renderBudget([{ month: '2026-12', name: 'Rent' }]);

    await pressButton('Copy from December');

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
