import { expect } from '../support';

function buildZoneScreen({ idName = 'today', buttonNames = [], expectedText, ...screen }) {
  return {
    accounts: ['demo'],
    ...screen,
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids[idName]}/zone`);
      for (const name of buttonNames) {
        await page.getByRole('button', { name, exact: true }).click();
      }
      await expect(page.getByText(expectedText)).toBeVisible();
    },
  };
}

export const zoneScreens = [
  { name: 'zone-outside', expectedText: 'Mileage added to your pay' },
  { name: 'zone-inside', idName: 'nextBooking', expectedText: 'In the zone' },
  { name: 'zone-move-pin', buttonNames: ['Move pin'], expectedText: 'Save pin' },
  {
    name: 'zone-coordinates',
    buttonNames: ['Move pin', 'Type it in'],
    expectedText: 'Set location',
  },
  {
    name: 'zone-location-denied',
    device: { permissions: { location: 'denied' } },
    buttonNames: ['I’m here now'],
    expectedText: 'Location is off',
  },
  {
    name: 'zone-locked',
    accounts: ['lapsed'],
    buttonNames: ['Close'],
    expectedText: 'See the zone on a map',
  },
].map(buildZoneScreen);
