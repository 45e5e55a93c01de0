import { expect, fillField, pressButton } from '../support';

const ATLANTA = { lat: 33.75, lng: -84.39 };
const ATHENS = { lat: 33.96, lng: -83.38 };

/** With `shootFields` the entry seeds its own shoot. Without, it opens the demo shoot `idName`. */
function buildZoneScreen({
  idName = 'today',
  shootFields,
  buttonNames = [],
  expectedText,
  ...screen
}) {
  return {
    accounts: [shootFields ? 'new' : 'demo'],
    ...screen,
    async open({ page, account, ids }) {
      const shootId = shootFields ? (await account.seedShoot(shootFields)).shoot.id : ids[idName];
      await page.goto(`/shoot/${shootId}/zone`);
      for (const name of buttonNames) {
        await pressButton(page, name);
      }
      await expect(page.getByText(expectedText)).toBeVisible();
    },
  };
}

const ZONE_SCREENS = [
  { name: 'zone-outside', expectedText: 'Mileage added to your pay' },
  { name: 'zone-inside', idName: 'nextBooking', expectedText: 'In the zone' },
  { name: 'zone-no-coordinates', shootFields: {}, expectedText: 'Where’s the set?' },
  { name: 'zone-out-of-range', shootFields: ATHENS, expectedText: 'No studio zone nearby' },
  {
    name: 'zone-custom-sheet',
    shootFields: ATHENS,
    buttonNames: ['Set a custom zone'],
    expectedText: 'Save zone',
  },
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
];

export const zoneScreens = [
  ...ZONE_SCREENS.map(buildZoneScreen),
  {
    name: 'zone-custom',
    accounts: ['new'],
    async open({ page, account }) {
      const { shoot } = await account.seedShoot(ATHENS);
      await page.goto(`/shoot/${shoot.id}/zone`);
      await pressButton(page, 'Set a custom zone');
      await fillField(page, 'Zone center', `${ATLANTA.lat}, ${ATLANTA.lng}`);
      await pressButton(page, 'Save zone');
      await expect(page.getByText('beyond the zone boundary')).toBeVisible();
    },
  },
];
