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
    { shootFields: {}, expectedStatus: 'Place the pin' },
  ])('reads "$expectedStatus"', async ({ shootFields, expectedStatus }) => {
    const shoot = buildShoot(shootFields);

    await renderScreen(<ZoneCard shootId={shoot.id} />, { records: { shoots: [shoot] } });

    expect(screen.getByRole('button')).toHaveAccessibleName(`Studio zone, ${expectedStatus}`);
  });

  test.each([
    { pin: 'a pin', shootFields: OXNARD, expectedMapCount: 1 },
    { pin: 'no pin', shootFields: {}, expectedMapCount: 0 },
  ])('has $expectedMapCount locked maps with $pin', async ({ shootFields, expectedMapCount }) => {
    const shoot = buildShoot(shootFields);

    await renderScreen(<ZoneCard shootId={shoot.id} />, {
      account: LAPSED_ACCOUNT,
      records: { shoots: [shoot] },
    });

    expect(screen.queryAllByText('Map with Pro')).toHaveLength(expectedMapCount);
  });
});
