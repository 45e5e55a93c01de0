import { screen } from '@testing-library/react-native';

import { CommissionOffer } from '../../../src/features/expenses/CommissionOffer';
import { buildDay, buildRecords } from '../../support/factories';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

const DAY = buildDay({ payment: { payStubGrossCents: 175000 } });
const [PAYMENT] = DAY.payments;

function renderOffer(profile) {
  return renderScreen(<CommissionOffer paymentId={PAYMENT.id} />, {
    records: buildRecords([DAY]),
    profile,
  });
}

async function acceptOffer(amount) {
  const app = await renderOffer({ agentCommissionPct: 10 });
  await pressButton(/Agent, 10%/);
  await fillField('Amount', amount);
  await pressButton('Save expense');
  return app;
}

describe('CommissionOffer', () => {
  test('offers only the commissions that have a percentage', async () => {
    await renderOffer({ managerCommissionPct: 15 });

    expect(screen.getByRole('button')).toHaveTextContent(
      /Manager, 15%On \$1,750\.00 of wages\$262\.50/,
    );
  });

  test("saves the edited amount as an expense on the check's date", async () => {
    const { listRecords } = await acceptOffer('170');

    expect(listRecords('expenses')).toMatchObject([
      { category: 'commissions', amountCents: 17000, date: '2027-01-19', paymentId: PAYMENT.id },
    ]);
  });

  test('adds the agent’s and the manager’s commission with one press', async () => {
    const { listRecords } = await renderOffer({ agentCommissionPct: 10, managerCommissionPct: 15 });

    await pressButton('Add both, $437.50');

    expect(listRecords('expenses')).toMatchObject([{ amountCents: 17500 }, { amountCents: 26250 }]);
  });

  test('stops offering a saved commission', async () => {
    await acceptOffer('175');

    expect(screen.getByRole('button')).toHaveTextContent(/Agent, 10%Jan 19\$175\.00$/);
  });
});
