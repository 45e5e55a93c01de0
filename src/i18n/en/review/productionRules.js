export const productionRules = {
  duplicate_production: {
    title: 'Is this one production?',
    reason: 'Two productions have this title, so their days and checks are counted apart.',
    dismiss: 'Keep both',
  },
};
