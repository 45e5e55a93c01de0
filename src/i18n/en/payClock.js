export const payClock = {};
