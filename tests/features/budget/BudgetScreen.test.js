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

    expect(screen.root).toHaveTextContent(/Left after your budget\$200\.00/);
  });

  test('shows how much of the plan is still to come in', async () => {
    await renderBudget([{ plannedCents: 180000 }]);

    expect(screen.root).toHaveTextContent(/Still to come in\$600\.00/);
  });

  test('marks the income of a check without an amount received as estimated', async () => {
    const records = buildRecords([buildDay({ payment: { receivedCents: null } })]);

    await renderApp('/budget', { records });

    expect(screen.root).toHaveTextContent(/Received · estimated\$1,312\.50/);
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
