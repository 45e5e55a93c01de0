export const shoots = {};
