import { screen } from '@testing-library/react-native';

import { GoalCard } from '../../../src/features/forecast/goal/GoalCard';
import { buildRecords } from '../../support/buildRecords';
import { buildGoal, buildShootRow } from '../../support/factories';
import { LAPSED_ACCOUNT } from '../../support/lapsedAccount';
import { renderScreen } from '../../support/renderApp';

function renderGoal({ earnedCents = 0, goals = [buildGoal({ targetCents: 100000 })], ...options }) {
  const records = {
    ...buildRecords([buildShootRow({ paycheck: { grossCents: earnedCents } })]),
    goals,
  };
  return renderScreen(<GoalCard />, { now: '2027-01-19T12:00:00-08:00', records, ...options });
}

async function enterGoal(user, text) {
  await user.press(screen.getByRole('button', { name: 'Edit goal' }));
  await user.paste(screen.getByLabelText('Monthly goal'), text);
  await user.press(screen.getByRole('button', { name: 'Save' }));
}

describe('GoalCard', () => {
  test('reads 79% at 79.9% of the goal', async () => {
    await renderGoal({ earnedCents: 79900 });

    expect(screen.getByText('79%')).toBeOnTheScreen();
  });

  test('shows no message at 79.9% of the goal', async () => {
    await renderGoal({ earnedCents: 79900 });

    expect(screen.queryByText(/Almost there/)).toBeNull();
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
    const { user, client } = await renderGoal({
      goals: [buildGoal({ id: '2026-12', targetCents: 500000 })],
    });

    await user.press(screen.getByRole('button', { name: 'Keep $5,000 goal' }));

    expect(client.store.getState().goals['2027-01'].targetCents).toBe(500000);
  });

  test('treats 0 as no goal', async () => {
    const { user } = await renderGoal({});

    await enterGoal(user, '0');

    expect(screen.getByRole('button', { name: 'Set a goal' })).toBeOnTheScreen();
  });

  test('shows a field error for a negative goal', async () => {
    const { user } = await renderGoal({});

    await enterGoal(user, '-5');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter $0 or more.');
  });

  test('keeps an existing goal readable without Pro', async () => {
    await renderGoal({ earnedCents: 50000, account: LAPSED_ACCOUNT });

    expect(screen.getByText('$500 of $1,000')).toBeOnTheScreen();
  });
});
