export const radius = { badge: 8, control: 12, card: 16, sheet: 24, full: 9999 };
