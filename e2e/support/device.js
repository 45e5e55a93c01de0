import { createDeviceStore, DEVICE_STORAGE_KEY } from '../../dev/fakes/deviceStore';
import { SESSION_KEY } from '../../src/sync/createSessionManager';

const DEVELOPER_PANEL_SHORTCUT = 'Control+Shift+Period';

/**
 * Sets the API's URL and the initial state of the fake device. Call it before the first navigation.
 * @param {object} [options.account] Signs this account in.
 * @param {object} [options.deviceState] Fields of dev/fakes/deviceStore.js.
 */
export async function initializeDevice(
  context,
  { account, deviceState, appUrl = process.env.E2E_APP_URL, apiUrl = process.env.E2E_API_URL },
) {
  const secureItems = account
    ? { [SESSION_KEY]: JSON.stringify(await account.createSession()) }
    : {};
  // With the defaults stored too, `readDeviceState` has every list before the app first writes.
  const state = { ...createDeviceStore().getState(), ...deviceState, secureItems };
  const value = JSON.stringify({ state, version: 0 });
  await context.addInitScript((url) => {
    globalThis.CALLWRAP_API_URL = url;
  }, apiUrl);
  await context.setStorageState({
    cookies: [],
    origins: [{ origin: appUrl, localStorage: [{ name: DEVICE_STORAGE_KEY, value }] }],
  });
}

/** Returns what the fakes recorded: `notifications`, `calendarEvents`, `openedLinks` and so on. */
export function readDeviceState(page) {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key)).state, DEVICE_STORAGE_KEY);
}

/** Cuts the device's network. As on a phone, the app itself still loads, so a reload works. */
export async function goOffline(page) {
  const context = page.context();
  const appUrl = process.env.E2E_APP_URL;
  // `route.fetch` runs in Node, outside the browser's network emulation.
  await context.route(`${appUrl}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  // Chromium treats a fulfilled document as public, so it needs this to reach the API on loopback.
  await context.grantPermissions(['local-network-access'], { origin: appUrl });
  await context.setOffline(true);
}

export function goOnline(page) {
  return page.context().setOffline(false);
}

export function openDeveloperPanel(page) {
  return page.keyboard.press(DEVELOPER_PANEL_SHORTCUT);
}
