import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';

export function describeCategory(category) {
  return i18n.t(`contacts.categories.${category}`);
}

/** "Casting · Whitfield Casting", or the category alone. */
export function describeContact({ category, company }) {
  return joinDetails([describeCategory(category), company]);
}
