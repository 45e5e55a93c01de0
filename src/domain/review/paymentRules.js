/** Each rule takes `(check, context)`: see reviewItems.js. */
export const PAYMENT_RULES = [];
