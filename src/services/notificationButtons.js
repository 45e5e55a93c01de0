import { i18n } from '../i18n';

/** The button ids of each category of notification. iOS needs every category registered ahead. */
export const BUTTON_IDS_BY_CATEGORY = {
  working: ['startMeal', 'wrapShoot'],
  meal: ['endMeal', 'wrapShoot'],
};

/** Returns the `{ id, title }` of each button of `category`. */
export function listButtons(category) {
  return BUTTON_IDS_BY_CATEGORY[category].map((id) => ({
    id,
    title: i18n.t(`alerts.buttons.${id}`),
  }));
}
