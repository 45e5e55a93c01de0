import { i18n } from '../../i18n';

export function describeCategory(category) {
  return i18n.t(`contacts.categories.${category}`);
}

/** "Casting · Whitfield Casting", or the category alone. */
export function describeContact({ category, company }) {
  return [describeCategory(category), company].filter(Boolean).join(i18n.t('contacts.separator'));
}
