import { expect } from '@playwright/test';

import { getButton } from './interactions';
import { setClock } from './time';

export function getPayClock(page) {
  return page.getByRole('group', { name: 'Pay clock' });
}

/** Restarts the app at a local date and `HH:mm`. */
export async function restartApp(page, { date, time, isSecondOccurrence }, path = '/') {
  await setClock(page, date, time, isSecondOccurrence);
  await page.goto(path);
}

/** Restarts the app at `localTime`, presses a clock button and waits until the save removes it. */
export async function pressClockButton(page, name, localTime) {
  const button = getButton(getPayClock(page), name);
  await restartApp(page, localTime);
  await button.click();
  await expect(button).toBeHidden();
}
