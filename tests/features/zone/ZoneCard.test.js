import { screen } from '@testing-library/react-native';

import { BURBANK, OXNARD, SENOIA } from './support';
import { ZoneCard } from '../../../src/features/zone/ZoneCard';
import { LAPSED_ACCOUNT } from '../../support/accounts';
import { buildShoot } from '../../support/factories';
import { renderScreen } from '../../support/renderApp';

describe('ZoneCard', () => {
  test.each([
    { shootFields: OXNARD, expectedStatus: 'Outside 12.0 mi' },
    { shootFields: BURBANK, expectedStatus: 'Inside the zone' },
    { shootFields: SENOIA, expectedStatus: 'No zone nearby' },
  ])('reads "$expectedStatus"', async ({ shootFields, expectedStatus }) => {
    const shoot = buildShoot(shootFields);

    await renderScreen(<ZoneCard shootId={shoot.id} />, { records: { shoots: [shoot] } });

    expect(screen.getByRole('button')).toHaveAccessibleName(`Studio zone, ${expectedStatus}`);
  });

  test('locks the map without Pro', async () => {
    const shoot = buildShoot(OXNARD);

    await renderScreen(<ZoneCard shootId={shoot.id} />, {
      account: LAPSED_ACCOUNT,
      records: { shoots: [shoot] },
    });

    expect(screen.getByText('Map with Pro')).toBeOnTheScreen();
  });
});
