export const toolkit = {};
