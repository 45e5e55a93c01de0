import { expect, getRelativeDate, goOffline, pressButton } from '../support';

async function revealText(page, text) {
  await page.getByText(text).scrollIntoViewIfNeeded();
  await expect(page.getByText(text)).toBeInViewport();
}

function buildSheetScreen({ buttonName, sheetName, ...screen }) {
  return {
    accounts: ['demo'],
    ...screen,
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids.today}`);
      await pressButton(page, buttonName);
      await expect(page.getByRole('dialog', { name: sheetName })).toBeVisible();
    },
  };
}

export const shootSectionsScreens = [
  buildSheetScreen({
    name: 'wardrobe-add',
    buttonName: 'Add wardrobe item',
    sheetName: 'Add wardrobe item',
  }),
  buildSheetScreen({
    name: 'wardrobe-edit',
    buttonName: /^Navy peacoat/,
    sheetName: 'Edit wardrobe item',
  }),
  buildSheetScreen({
    name: 'calendar-denied',
    device: { permissions: { calendar: 'denied' } },
    buttonName: 'Add to calendar',
    sheetName: 'Calendar access is off',
  }),
  {
    name: 'weather-no-provider',
    accounts: ['demo'],
    device: { hasWeatherProvider: false },
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids.nextBooking}`);
      await revealText(page, 'Inside');
    },
  },
  {
    name: 'weather-no-coordinates',
    accounts: ['new'],
    async open({ page, account }) {
      const { shoot } = await account.seedShoot({ date: getRelativeDate(1) });
      await page.goto(`/shoot/${shoot.id}`);
      await revealText(page, 'Studio zone and weather');
    },
  },
  {
    name: 'weather-error',
    accounts: ['demo'],
    device: { isWeatherFailing: true },
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids.nextBooking}`);
      await revealText(page, 'Couldn’t load the forecast.');
    },
  },
  {
    name: 'weather-offline',
    accounts: ['demo'],
    async open({ page, ids }) {
      await page.goto(`/shoot/${ids.nextBooking}`);
      await revealText(page, /^Low\s\d+°/);
      await goOffline(page);
      await revealText(page, 'Unavailable offline');
    },
  },
];
