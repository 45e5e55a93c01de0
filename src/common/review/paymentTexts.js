/** By `ruleId`: see describeReviewItem.js. */
export const PAYMENT_TEXTS = {};
