/** Presses the named days in the week that the shoot editor shows. */
export async function selectWeekdays(page, weekdayNames) {
  for (const name of weekdayNames) {
    await page.getByRole('checkbox', { name: new RegExp(`^${name}, `) }).click();
  }
}
