/** Each rule takes `(day, context)`: see reviewItems.js. */
export const DAY_RULES = [];
