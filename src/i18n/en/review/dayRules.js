export const dayRules = {};
