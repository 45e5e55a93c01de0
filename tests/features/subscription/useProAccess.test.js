import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildSubscriber, buildTrial, CREDITED, LAPSED, NOW } from './subscriptions';
import { Button } from '../../../src/components/Button';
import { MS_PER_MINUTE } from '../../../src/domain/dates';
import { useProAccess } from '../../../src/features/subscription/useProAccess';
import { buildProduction, buildShoot } from '../../support/factories';
import { renderApp, renderScreen } from '../../support/renderApp';

function GatedButton({ onAllowed }) {
  const { hasPro, requirePro } = useProAccess();
  return (
    <Button label={hasPro ? 'Unlocked' : 'Locked'} onPress={() => requirePro() && onAllowed()} />
  );
}

async function renderGatedButton(subscriptionFields) {
  const onAllowed = jest.fn();
  const navigate = jest.spyOn(router, 'navigate').mockImplementation(() => {});
  const account = buildSubscriber(subscriptionFields);
  const { user } = await renderScreen(<GatedButton onAllowed={onAllowed} />, { account, now: NOW });
  return { onAllowed, navigate, pressButton: () => user.press(screen.getByRole('button')) };
}

describe('useProAccess', () => {
  afterEach(() => jest.spyOn(router, 'navigate').mockRestore());

  test('allows the action for status expired while credited months run', async () => {
    const { onAllowed, pressButton } = await renderGatedButton(CREDITED);

    await pressButton();

    expect(onAllowed).toHaveBeenCalled();
  });

  test('opens the plan sheet instead of the action without Pro', async () => {
    const { onAllowed, navigate, pressButton } = await renderGatedButton(LAPSED);

    await pressButton();

    expect(navigate).toHaveBeenCalledWith('/plans');
    expect(onAllowed).not.toHaveBeenCalled();
  });

  test('locks when proEndsAt passes while the screen is open', async () => {
    await renderGatedButton(buildTrial('2027-03-01T20:01:00.000Z'));
    expect(screen.getByRole('button')).toHaveAccessibleName('Unlocked');

    await act(() => jest.advanceTimersByTimeAsync(MS_PER_MINUTE));

    expect(screen.getByRole('button')).toHaveAccessibleName('Locked');
  });

  test('does not reopen the sheet of promptsOnOpen after it is closed', async () => {
    const account = buildSubscriber(LAPSED);
    const production = buildProduction();
    const shoot = buildShoot({ productionId: production.id });
    const records = { productions: [production], shoots: [shoot] };
    const lockedPath = `/shoot/${shoot.id}/zone`;
    const { user, getPathname } = await renderApp(lockedPath, { account, records, now: NOW });

    await user.press(await screen.findByRole('button', { name: 'Close' }));

    expect(getPathname()).toBe(lockedPath);
  });
});
