/** By `ruleId`: see describeReviewItem.js. */
export const DAY_TEXTS = {};
