// `scope` is a page or a locator. A string `name` must equal the whole accessible name.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getHeading(scope, name) {
  return scope.getByRole('heading', { name, exact: true });
}

/** Excludes the screens that stay mounted under the top one. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function selectRadio(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export function fillField(scope, name, text) {
  return getField(scope, name).fill(text);
}

/**
 * Opens the date or time field named `label` and confirms `value`.
 * @param {string} value `YYYY-MM-DD` or `HH:mm`.
 */
export async function pickDateTime(page, label, value) {
  await pressButton(page, new RegExp(`^${label}, `));
  const input = page.getByLabel(label, { exact: true });
  const dialog = page.getByRole('dialog').filter({ has: input });
  await dialog.locator(input).fill(value);
  await pressButton(dialog, 'Done');
}
