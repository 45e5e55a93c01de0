import { buildProduction } from '../../support/factories';
import { fillField } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

export const HARBOR_LIGHTS = buildProduction({ title: 'Harbor Lights' });
export const NIGHT_DESK = buildProduction({
  title: 'Night Desk',
  year: 2026,
  studio: 'Copperline Television',
  payrollCompany: 'Meridian Payroll',
});

/** Renders `path` for an account that has both productions. */
export function renderShootRoute(path, { records, ...options } = {}) {
  return renderApp(path, {
    records: { productions: [HARBOR_LIGHTS, NIGHT_DESK], ...records },
    ...options,
  });
}

/** Renders the editor of a new shoot with a title and a $1,000 day rate. */
export async function renderFilledEditor() {
  const app = await renderShootRoute('/shoot/new');
  await fillField('Production', 'Paper Moons');
  await fillField('Rate', '1000');
  return app;
}
