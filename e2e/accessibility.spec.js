import { source as axeSource } from 'axe-core';

import { testEachScreen } from './screens/testEachScreen';
import { expect } from './support';
import { switchTheme, THEMES } from './support/theme';

const FAILING_IMPACTS = ['serious', 'critical'];

async function listViolations(page) {
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

testEachScreen('has no serious or critical axe violation', async (page) => {
  await page.evaluate(axeSource);

  for (const theme of THEMES) {
    await switchTheme(page, theme);

    expect.soft(await listViolations(page), `${theme} theme`).toEqual([]);
  }
});
