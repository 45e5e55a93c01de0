import path from 'node:path';

import { testEachScreen } from '../screens/testEachScreen';
import { test } from '../support';
import { switchTheme, THEMES } from '../support/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

testEachScreen('is captured', async (page, screenName) => {
  const viewportName = test.info().project.name;
  for (const theme of THEMES) {
    await switchTheme(page, theme);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, viewportName, `${screenName}-${theme}.png`),
    });
  }
});
