import { pressButton, selectRadio } from './interactions';
import { formatShortDate } from '../../src/domain/dateFormat';

/** Presses the named days in the week that the shoot editor shows. */
export async function selectWeekdays(page, weekdayNames) {
  for (const name of weekdayNames) {
    await page.getByRole('checkbox', { name: new RegExp(`^${name}, `) }).click();
  }
}

/** Puts `text` on the browser's clipboard and presses the editor's Paste button. */
export async function pasteMessage(page, text) {
  await page
    .context()
    .grantPermissions(['clipboard-read', 'clipboard-write'], { origin: process.env.E2E_APP_URL });
  await page.evaluate((message) => navigator.clipboard.writeText(message), text);
  await pressButton(page, 'Paste');
}

/** Returns a message that books background work at 187/10 on the `YYYY-MM-DD` `dates`. */
export function buildBookingMessage(dates) {
  return [
    'You are booked!',
    'Show: Canyon County',
    'Role: Background',
    `Dates: ${dates.map((date) => formatShortDate(date)).join(' and ')}`,
    'Call time: 6:42 AM',
    'Rate: $187/10',
    'Location: 2100 Alder Way, Burbank',
  ].join('\n');
}

/** Selects each of `optionNames` in the editor's sheet of role and rules, and closes it. */
export async function chooseTerms(page, ...optionNames) {
  await pressButton(page, /^Role and rules, /);
  for (const name of optionNames) {
    await selectRadio(page, name);
  }
  await pressButton(page, 'Done');
}
