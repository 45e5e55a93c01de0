export const zone = {};
