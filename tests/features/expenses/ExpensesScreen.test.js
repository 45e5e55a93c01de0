import { screen } from '@testing-library/react-native';

import { LAPSED_ACCOUNT } from '../../support/accounts';
import { buildExpense } from '../../support/factories';
import { fillField, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const EXPENSE = buildExpense({ note: 'Scene study' });

function renderExpenses(expenses, options) {
  return renderApp('/expenses', { records: { expenses }, ...options });
}

async function openExpense(options) {
  const app = await renderExpenses([EXPENSE], options);
  await pressButton(/Scene study/);
  return app;
}

describe('ExpensesScreen', () => {
  test('names the two largest categories and sums the others', async () => {
    const amounts = { meals: 1000, classes: 26000, travel: 2000, commissions: 50000 };

    await renderExpenses(
      Object.entries(amounts).map(([category, amountCents]) =>
        buildExpense({ category, amountCents }),
      ),
    );

    expect(screen.root).toHaveTextContent(
      /\$790\.00Commissions\$500\.00Classes\$260\.002 others\$30\.00/,
    );
  });

  test('lists the mileage apart from the money spent', async () => {
    const date = '2026-12-01';

    await renderExpenses([
      buildExpense({ date }),
      buildExpense({ date, category: 'mileage', amountCents: null, miles: 1184 }),
    ]);

    expect(screen.root).toHaveTextContent(
      /Spent on your career\$260\.00.*Mileage log1,184 mi × \$0\.76\$899\.84/,
    );
  });

  test('shows only the miles of a trip in a year without a rate', async () => {
    await renderApp('/mileage');

    await pressButton('Log a trip');
    await fillField('Miles', '1,184');
    await fillField('Purpose', 'Location shoot');
    await pressButton('Save');

    expect(screen.root).toHaveTextContent(/Driven in 20271,184 mi/);
  });

  test('keeps expenses readable without Pro', async () => {
    await renderExpenses([EXPENSE], { account: LAPSED_ACCOUNT });

    expect(screen.getByRole('button', { name: /Scene study/ })).toHaveTextContent(/\$260\.00/);
  });

  test('opens the plan sheet instead of a new expense without Pro', async () => {
    const { getPathname } = await renderExpenses([EXPENSE], { account: LAPSED_ACCOUNT });

    await pressButton('Add an expense');

    expect(getPathname()).toBe('/plans');
  });
});

describe('ExpenseEditor', () => {
  test.each([
    { text: '', message: 'Enter an amount.' },
    { text: '0', message: 'Enter an amount above $0.' },
    { text: '-5', message: 'Enter an amount above $0.' },
  ])('shows "$message" for the amount "$text"', async ({ text, message }) => {
    await openExpense();

    await fillField('Amount', text);
    await pressButton('Save expense');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('asks for a category', async () => {
    await renderApp('/expense/new');

    await fillField('Amount', '12');
    await pressButton('Save expense');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a category.');
  });

  test('links every file that was picked at once', async () => {
    const { device, listRecords } = await openExpense();
    device.setPickerResult([{ name: 'page-1.jpg' }, { name: 'page-2.jpg' }]);

    await pressButton('Add receipt');
    await pressButton('Choose from library');
    await pressButton('Save expense');

    expect(listRecords('attachments')).toMatchObject([
      { expenseId: EXPENSE.id },
      { expenseId: EXPENSE.id },
    ]);
  });

  test('keeps a field that another device changed while the form was open', async () => {
    const { listRecords, receiveRecords } = await openExpense();
    await receiveRecords({
      expenses: [{ ...EXPENSE, note: 'Voice class', updatedAt: '2027-01-19T00:00:00.000Z' }],
    });

    await fillField('Amount', '275');
    await pressButton('Save expense');

    expect(listRecords('expenses')).toMatchObject([{ note: 'Voice class', amountCents: 27500 }]);
  });

  test('restores an expense that another device deleted while the form was open', async () => {
    const { listRecords, receiveRecords } = await openExpense();
    const deletedAt = '2027-01-19T00:00:00.000Z';
    await fillField('Amount', '275');
    await receiveRecords({ expenses: [{ ...EXPENSE, deletedAt, updatedAt: deletedAt }] });

    await pressButton('Save expense');

    expect(listRecords('expenses')).toMatchObject([{ id: EXPENSE.id, amountCents: 27500 }]);
  });

  test('deletes the expense after confirmation', async () => {
    const { listRecords } = await openExpense();

    await pressButton('Delete expense');
    await pressButton('Delete');

    expect(listRecords('expenses')).toEqual([]);
  });

  test('saves no change without Pro', async () => {
    const { listRecords } = await openExpense({ account: LAPSED_ACCOUNT });

    await fillField('Amount', '275');
    await pressButton('Save expense');

    expect(listRecords('expenses')).toEqual([EXPENSE]);
  });
});

describe('MileageScreen of an earlier year', () => {
  test('starts a trip on the last day of that year', async () => {
    const { listRecords } = await renderApp('/mileage?year=2026');

    await pressButton('Log a trip');
    await fillField('Miles', '10');
    await fillField('Purpose', 'Audition');
    await pressButton('Save');

    expect(listRecords('expenses')).toMatchObject([{ date: '2026-12-31' }]);
  });
});
