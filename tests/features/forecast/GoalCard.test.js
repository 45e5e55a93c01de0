import { screen } from '@testing-library/react-native';

import { GoalCard } from '../../../src/features/forecast/GoalCard';
import { LAPSED_ACCOUNT } from '../../support/accounts';
import { buildGoal, buildRecords, buildDay } from '../../support/factories';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

function renderGoal({
  earnedCents = 10000,
  goals = [buildGoal({ targetCents: 100000 })],
  ...options
}) {
  const records = {
    ...buildRecords([buildDay({ shoot: { rateUnit: 'flat', rateCents: earnedCents } })]),
    goals,
  };
  return renderScreen(<GoalCard />, { records, ...options });
}

async function enterGoal(text) {
  await pressButton('Edit goal');
  await fillField('Monthly goal', text);
  await pressButton('Save');
}

describe('GoalCard', () => {
  test('reads 79% at 79.9% of the goal', async () => {
    await renderGoal({ earnedCents: 79900 });

    expect(screen.getByText('79%')).toBeOnTheScreen();
    expect(screen.queryByText(/80%/)).not.toBeOnTheScreen();
  });

  test('shows no message at 79.9% of the goal', async () => {
    await renderGoal({ earnedCents: 79900 });

    expect(screen.queryByText(/Almost there/)).not.toBeOnTheScreen();
  });

  test('shows the remainder from 80% of the goal', async () => {
    await renderGoal({ earnedCents: 80000 });

    expect(screen.getByText('Almost there. $200 to go.')).toBeOnTheScreen();
  });

  test('shows another message at 100% of the goal', async () => {
    await renderGoal({ earnedCents: 100000 });

    expect(screen.getByText(/Goal reached/)).toBeOnTheScreen();
  });

  test('offers the previous goal in a new month', async () => {
    const { client } = await renderGoal({
      goals: [buildGoal({ id: '2026-12', targetCents: 500000 })],
    });

    await pressButton('Keep $5,000 goal');

    expect(client.store.getState().goals['2027-01'].targetCents).toBe(500000);
  });

  test('treats 0 as no goal', async () => {
    await renderGoal({});

    await enterGoal('0');

    expect(screen.getByRole('button', { name: 'Set a goal' })).toBeOnTheScreen();
  });

  test('shows a field error for a negative goal', async () => {
    await renderGoal({});

    await enterGoal('-5');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter $0 or more.');
  });

  test('keeps an existing goal readable without Pro', async () => {
    await renderGoal({ earnedCents: 50000, account: LAPSED_ACCOUNT });

    expect(screen.getByText('$500 of $1,000')).toBeOnTheScreen();
  });
});
