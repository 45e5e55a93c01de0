/** By `ruleId`: see describeReviewItem.js. */
export const PRODUCTION_TEXTS = {};
