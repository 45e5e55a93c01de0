import { expect } from '@playwright/test';

export const THEMES = ['light', 'dark'];

const POLL_INTERVAL_MS = 100;

export async function waitForStableMarkup(page) {
  let previousMarkup;
  async function isMarkupStable() {
    const markup = await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      return document.body.innerHTML;
    });
    const isStable = markup === previousMarkup;
    previousMarkup = markup;
    return isStable;
  }
  await expect.poll(isMarkupStable, { intervals: [POLL_INTERVAL_MS] }).toBe(true);
}

/** Switches the system theme and waits until the page has rendered it. */
export async function switchTheme(page, theme) {
  await page.emulateMedia({ colorScheme: theme });
  await waitForStableMarkup(page);
}
