import { i18n } from '.';

/** Returns the `options` of a `ChipGroup`, each labeled with the string `<keyPrefix>.<value>`. */
export function translateOptions(keyPrefix, values) {
  return values.map((value) => ({ value, label: i18n.t(`${keyPrefix}.${value}`) }));
}
