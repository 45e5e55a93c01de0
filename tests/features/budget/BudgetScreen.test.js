import { screen } from '@testing-library/react-native';

import { buildRecords } from '../../support/buildRecords';
import { buildBudgetCategory, buildShootRow } from '../../support/factories';
import { LAPSED_ACCOUNT } from '../../support/lapsedAccount';
import { renderApp } from '../../support/renderApp';

async function renderBudget(categoryOverrides, options) {
  const paidRow = buildShootRow({
    paycheck: {},
    payment: { receivedDate: '2027-01-15', receivedCents: 120000 },
  });
  const records = {
    ...buildRecords([paidRow]),
    budgetCategories: categoryOverrides.map(buildBudgetCategory),
  };
  const app = await renderApp('/budget', { now: '2027-01-19T12:00:00-08:00', records, ...options });
  return {
    ...app,
    pressButton: (name) => app.user.press(screen.getByRole('button', { name })),
    listCategories: () => Object.values(app.client.store.getState().budgetCategories),
  };
}

describe('BudgetScreen', () => {
  test('shows what is left of the money received', async () => {
    await renderBudget([{ plannedCents: 100000 }]);

    expect(screen.root).toHaveTextContent(/Left after your plan\$200\.00/);
  });

  test('shows by how much the plan is over', async () => {
    await renderBudget([{ plannedCents: 180000 }]);

    expect(screen.root).toHaveTextContent(/Your plan is over by\$600\.00/);
  });

  test('averages the income of six months', async () => {
    await renderBudget([]);

    expect(screen.getByText('$200 a month on average')).toBeOnTheScreen();
  });

  test('adds a category to the month that is shown', async () => {
    const { user, pressButton, listCategories } = await renderBudget([]);

    await pressButton('Next month');
    await pressButton('Add category');
    await user.paste(screen.getByLabelText('Name'), ' Classes ');
    await user.paste(screen.getByLabelText('Planned amount'), '300');
    await pressButton('Save');

    expect(listCategories()).toMatchObject([
      { month: '2027-02', name: 'Classes', plannedCents: 30000 },
    ]);
  });

  test('edits a category', async () => {
    const { user, pressButton, listCategories } = await renderBudget([{ name: 'Rent' }]);

    await pressButton(/Rent/);
    await user.paste(screen.getByLabelText('Planned amount'), '1,950');
    await pressButton('Save');

    expect(listCategories()).toMatchObject([{ name: 'Rent', plannedCents: 195000 }]);
  });

  test('deletes a category after confirmation', async () => {
    const { pressButton, listCategories } = await renderBudget([{ name: 'Rent' }]);

    await pressButton(/Rent/);
    await pressButton('Delete category');
    await pressButton('Delete');

    expect(listCategories()).toEqual([]);
  });

  test('copies the categories of the previous month', async () => {
    const { pressButton } = await renderBudget([{ month: '2026-12', name: 'Rent' }]);

    await pressButton('Copy from December');

    expect(screen.getByRole('button', { name: /Rent/ })).toBeOnTheScreen();
  });

  test('keeps an existing budget readable without Pro', async () => {
    await renderBudget([{ name: 'Rent' }], { account: LAPSED_ACCOUNT });

    expect(screen.getByRole('button', { name: /Rent/ })).toBeOnTheScreen();
  });

  test('opens the plan sheet instead of the editor without Pro', async () => {
    const { pressButton, getPathname } = await renderBudget([{ name: 'Rent' }], {
      account: LAPSED_ACCOUNT,
    });

    await pressButton(/Rent/);

    expect(getPathname()).toBe('/plans');
  });
});
