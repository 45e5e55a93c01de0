import path from 'node:path';

import { testEachScreen } from '../screens/testEachScreen';
import { switchTheme, THEMES, waitForStableMarkup } from '../support/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// The tablet is last because its layout remounts parts of a screen that was opened on a phone.
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 1024, height: 1366 },
];
const MAX_OVERFLOW_HEIGHT = 1200;

/** Returns the height of the content that the topmost sheet, or else the screen, scrolls to. */
function measureOverflowHeight(page) {
  return page.evaluate(() => {
    const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
    const overflowHeights = [...root.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

async function captureViewport(page, screenName, { width, height }) {
  const saveScreenshot = (suffix) =>
    page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${width}x${height}`, `${screenName}-${suffix}.png`),
    });

  await page.setViewportSize({ width, height });
  for (const theme of THEMES.toReversed()) {
    await switchTheme(page, theme);
    await saveScreenshot(theme);
  }

  const overflowHeight = Math.min(await measureOverflowHeight(page), MAX_OVERFLOW_HEIGHT);
  if (overflowHeight > 0) {
    await page.setViewportSize({ width, height: height + overflowHeight });
    await waitForStableMarkup(page);
    await saveScreenshot('full');
  }
}

// Opening a screen costs more than resizing it, so one test covers every viewport.
testEachScreen('is captured', async (page, screenName) => {
  for (const viewport of VIEWPORTS) {
    await captureViewport(page, screenName, viewport);
  }
});
