/** Each rule takes `(production, context)`: see reviewItems.js. */
export const PRODUCTION_RULES = [];
