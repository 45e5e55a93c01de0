export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.06)' },
  floating: { boxShadow: '0 6px 20px rgba(2, 6, 23, 0.28)' },
  primaryGlow: { boxShadow: '0 4px 12px rgba(245, 158, 11, 0.4)' },
};
