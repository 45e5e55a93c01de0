import { fireEvent, screen } from '@testing-library/react-native';

import { buildProduction, buildShoot } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

export const MAP_SIZE = { width: 408, height: 600 };

/** Opens the zone map of a shoot with `shootFields`. `options` are those of `renderApp`. */
export async function renderZoneScreen(shootFields, { records, ...options } = {}) {
  const production = buildProduction();
  const shoot = buildShoot({ productionId: production.id, ...shootFields });
  const app = await renderApp(`/shoot/${shoot.id}/zone`, {
    records: { productions: [production], shoots: [shoot], ...records },
    ...options,
  });
  const mapArea = screen.getByTestId('map-area', { includeHiddenElements: true });
  fireEvent(mapArea, 'layout', { nativeEvent: { layout: MAP_SIZE } });
  return {
    ...app,
    getShoot: () => app.client.store.getState().shoots[shoot.id],
    pressButton: (name) => app.user.press(screen.getByRole('button', { name })),
  };
}
