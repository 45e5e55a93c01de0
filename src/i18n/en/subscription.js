export const subscription = { seePlans: 'See Pro plans' };
