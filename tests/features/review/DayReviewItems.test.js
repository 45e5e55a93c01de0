import { screen } from '@testing-library/react-native';

import { buildProduction, buildWrappedShoot } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

describe('DayReviewItems', () => {
  test.each(['', '/pay'])(
    'shows the day that stays after a merge on /shoot/[id]%s of its duplicate',
    async (subpath) => {
      const production = buildProduction();
      const productionId = production.id;
      const duplicate = buildWrappedShoot({ productionId, rateUnit: 'flat', rateCents: 90000 });
      const shoots = [buildWrappedShoot({ productionId }), duplicate];
      const records = { productions: [production], shoots };
      const app = await renderApp(`/shoot/${duplicate.id}${subpath}`, { records });

      await pressButton('Merge them');

      expect(app.listRecords('shoots')).toMatchObject([{ rateUnit: 'daily' }]);
      expect(screen.getAllByText('$1,750.00')[0]).toBeOnTheScreen();
    },
  );

  test('does not repeat the production and date of the shoot page', async () => {
    const production = buildProduction({ title: 'Night Desk' });
    const shoot = buildWrappedShoot({ productionId: production.id, dayType: 'sixth_day' });
    const records = { productions: [production], shoots: [shoot] };

    await renderApp(`/shoot/${shoot.id}`, { records });

    expect(screen.getByLabelText(/^Still a sixth day\? Night Desk/)).not.toHaveTextContent(
      /Night Desk/,
    );
  });
});
