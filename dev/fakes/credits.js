const TITLES = [
  { externalId: 'fake-1', title: 'Harbor Lights', year: 2027, studio: 'Tidewater Pictures' },
  { externalId: 'fake-2', title: 'Night Desk', year: 2026, studio: 'Copperline Television' },
  { externalId: 'fake-3', title: 'The Salt Orchard', year: 2027, studio: 'Juniper Row Films' },
  { externalId: 'fake-4', title: 'Signal Hill Nine', year: 2026, studio: 'Copperline Television' },
  { externalId: 'fake-5', title: 'A Winter in Marfa', year: 2025, studio: 'Dry Creek Studios' },
  { externalId: 'fake-6', title: 'The Last Ferry Home', year: 2027, studio: 'Tidewater Pictures' },
  { externalId: 'fake-7', title: 'Mulholland Bakery', year: 2026, studio: 'Larkfield Media' },
  { externalId: 'fake-8', title: 'Orbit County', year: 2027, studio: 'Larkfield Media' },
];

export function createFakeCredits(deviceStore) {
  return {
    async searchTitles(query) {
      if (deviceStore.getState().isCreditsFailing) {
        throw new Error('searchTitles failed because isCreditsFailing is true');
      }
      const normalizedQuery = query.trim().toLowerCase();
      return TITLES.filter(({ title }) => title.toLowerCase().includes(normalizedQuery));
    },
  };
}
