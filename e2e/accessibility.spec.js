import { source as axeSource } from 'axe-core';

import { testEachScreen } from './screens/testEachScreen';
import { expect } from './support';
import { switchTheme } from './support/theme';

const FAILING_IMPACTS = ['serious', 'critical'];
// The themes have the same markup, so the second needs only the rules that read colors.
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

async function listViolations(page, axeOptions) {
  const { violations } = await page.evaluate(
    (options) => globalThis.axe.run({ resultTypes: ['violations'], ...options }),
    axeOptions,
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

testEachScreen('has no serious or critical axe violation', async (page) => {
  await page.evaluate(axeSource);

  await switchTheme(page, 'light');
  expect.soft(await listViolations(page), 'light theme').toEqual([]);

  await switchTheme(page, 'dark');
  expect.soft(await listViolations(page, { runOnly: COLOR_RULES }), 'dark theme').toEqual([]);
});
