import { expect, fillField, pressButton } from '../support';

const ATLANTA = { name: 'Atlanta', lat: 33.75, lng: -84.39 };
const OXNARD = { lat: 34.17, lng: -119.1018 };
const ATHENS = { lat: 33.96, lng: -83.38 };

async function saveZone(page, { name, lat, lng }) {
  await fillField(page, 'Zone name', name);
  await fillField(page, 'Zone center', `${lat}, ${lng}`);
  await pressButton(page, 'Save zone');
}

/** With `shootFields` the entry seeds its own shoot. Without, it opens the demo shoot `idName`. */
function buildZoneScreen({
  idName = 'today',
  shootFields,
  buttonNames = [],
  customZone,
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
      if (customZone) {
        await pressButton(page, 'Set a custom zone');
        await saveZone(page, customZone);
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
  {
    name: 'zone-custom',
    shootFields: ATHENS,
    customZone: ATLANTA,
    expectedText: 'beyond the zone boundary',
  },
  {
    name: 'zone-paid-day',
    shootFields: { ...ATHENS, payment: {} },
    customZone: ATLANTA,
    expectedText: 'Update this day',
  },
  {
    name: 'zone-no-mileage-rate',
    shootFields: { ...OXNARD, contractType: 'non_union' },
    expectedText: 'No mileage under these rules',
  },
  {
    name: 'zone-undo',
    shootFields: {},
    buttonNames: ['I’m here now'],
    expectedText: 'Not the right spot?',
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
    name: 'zone-list',
    accounts: ['new'],
    async open({ page }) {
      await page.goto('/profile');
      await pressButton(page, /^Custom studio zones/);
      await saveZone(page, ATLANTA);
      await pressButton(page, /^Custom studio zones.*Atlanta/);
      await expect(page.getByText('30-mile radius')).toBeVisible();
    },
  },
];
