import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useProAccess } from '../../src/common/subscription/useProAccess';
import { Button } from '../../src/components/Button';
import { MS_PER_MINUTE } from '../../src/domain/dates';
import { buildTrial, CREDITED, LAPSED, NOW } from '../features/subscription/support';
import { buildSubscriber } from '../support/accounts';
import { buildProduction, buildShoot } from '../support/factories';
import { advanceTime, pressButton } from '../support/interactions';
import { renderApp, renderScreen } from '../support/renderApp';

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
  await renderScreen(<GatedButton onAllowed={onAllowed} />, { account, now: NOW });
  return { onAllowed, navigate };
}

describe('useProAccess', () => {
  afterEach(() => jest.spyOn(router, 'navigate').mockRestore());

  test('allows the action for status expired while credited months run', async () => {
    const { onAllowed } = await renderGatedButton(CREDITED);

    await pressButton('Unlocked');

    expect(onAllowed).toHaveBeenCalled();
  });

  test('opens the plan sheet instead of the action without Pro', async () => {
    const { onAllowed, navigate } = await renderGatedButton(LAPSED);

    await pressButton('Locked');

    expect(navigate).toHaveBeenCalledWith('/plans');
    expect(onAllowed).not.toHaveBeenCalled();
  });

  test('locks when proEndsAt passes while the screen is open', async () => {
    await renderGatedButton(buildTrial('2027-03-01T20:01:00.000Z'));
    expect(screen.getByRole('button')).toHaveAccessibleName('Unlocked');

    await advanceTime(MS_PER_MINUTE);

    expect(screen.getByRole('button')).toHaveAccessibleName('Locked');
  });

  test('does not reopen the sheet of promptsOnOpen after it is closed', async () => {
    const account = buildSubscriber(LAPSED);
    const production = buildProduction();
    const shoot = buildShoot({ productionId: production.id });
    const records = { productions: [production], shoots: [shoot] };
    const lockedPath = `/shoot/${shoot.id}/zone`;
    const { getPathname } = await renderApp(lockedPath, { account, records, now: NOW });

    await pressButton('Close');

    expect(getPathname()).toBe(lockedPath);
  });
});
