import { createTestClient } from '../support/createTestClient';
import { buildBudgetCategory } from '../support/factories';

const DECEMBER_RENT = buildBudgetCategory({ month: '2026-12' });
const JANUARY_RENT = { month: '2027-01', name: 'rent', plannedCents: 190000 };

/** Returns January's categories on a new device after `runActions`. */
async function listJanuaryCategories(runActions, budgetCategories = [DECEMBER_RENT]) {
  const client = await createTestClient({ records: { budgetCategories } });
  await runActions(client.actions);
  return client.listRecords('budgetCategories').filter(({ month }) => month === '2027-01');
}

function copyToJanuary(actions) {
  return actions.copyBudget('2027-01');
}

describe('copyBudget', () => {
  test('creates the same record on two devices', async () => {
    const [{ id }] = await listJanuaryCategories(copyToJanuary);

    expect(await listJanuaryCategories(copyToJanuary)).toMatchObject([{ id, name: 'Rent' }]);
  });

  test('copies both of two categories with one name', async () => {
    const sources = [DECEMBER_RENT, buildBudgetCategory({ month: '2026-12', plannedCents: 5000 })];

    expect(await listJanuaryCategories(copyToJanuary, sources)).toMatchObject([
      { plannedCents: 180000 },
      { plannedCents: 5000 },
    ]);
  });
});

describe('addBudgetCategory', () => {
  test('uses the id of the same name copied on another device', async () => {
    const [{ id }] = await listJanuaryCategories(copyToJanuary);

    const categories = await listJanuaryCategories((actions) =>
      actions.addBudgetCategory(JANUARY_RENT),
    );

    expect(categories).toMatchObject([{ id }]);
  });

  test('keeps an existing category of the same name', async () => {
    const categories = await listJanuaryCategories(async (actions) => {
      await copyToJanuary(actions);
      await actions.addBudgetCategory(JANUARY_RENT);
    });

    expect(categories).toMatchObject([{ plannedCents: 180000 }, { plannedCents: 190000 }]);
  });
});
