export const productionRules = {};
