export const paymentRules = {};
