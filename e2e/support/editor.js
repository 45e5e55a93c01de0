import { pressButton, selectRadio } from './interactions';

/** Presses the named days in the week that the shoot editor shows. */
export async function selectWeekdays(page, weekdayNames) {
  for (const name of weekdayNames) {
    await page.getByRole('checkbox', { name: new RegExp(`^${name}, `) }).click();
  }
}

/** Selects each of `optionNames` in the editor's sheet of role and rules, and closes it. */
export async function chooseTerms(page, ...optionNames) {
  await pressButton(page, /^Role and rules, /);
  for (const name of optionNames) {
    await selectRadio(page, name);
  }
  await pressButton(page, 'Done');
}
