import { test as baseTest, expect } from '@playwright/test';

import { createAccount } from './accounts';
import { collectConsoleErrors } from './collectConsoleErrors';
import { initializeDevice } from './device';
import { START_TIMESTAMP } from './time';

// A request that is still in a route handler when its context closes would fail the test.
function removeRoutes(context) {
  return context.unrouteAll({ behavior: 'ignoreErrors' });
}

export const test = baseTest.extend({
  /** Initial fields of the fake device behind `page`. Set it with `test.use`. */
  deviceState: [{}, { option: true }],
  /** A pattern for console errors that the test causes on purpose. Set it with `test.use`. */
  allowedConsoleError: [null, { option: true }],

  consoleErrors: async ({ allowedConsoleError }, provide) => {
    const errors = [];
    await provide(errors);
    const unexpectedErrors = errors.filter((error) => !allowedConsoleError?.test(error));
    expect(unexpectedErrors, 'console errors, warnings and uncaught exceptions').toEqual([]);
  },

  context: async ({ context, consoleErrors, deviceState }, provide) => {
    collectConsoleErrors(context, consoleErrors);
    await context.clock.setSystemTime(START_TIMESTAMP);
    await initializeDevice(context, { deviceState });
    await provide(context);
    await removeRoutes(context);
  },

  /** A new account, signed in on `page`. A test that does not name it starts signed out. */
  account: async ({ context, deviceState }, provide) => {
    const account = await createAccount();
    await initializeDevice(context, { account, deviceState });
    await provide(account);
  },

  /** `openDevice({ account, deviceState, ...contextOptions })` returns another device's page. */
  openDevice: async ({ browser, consoleErrors }, provide) => {
    const contexts = [];
    await provide(async ({ account, deviceState, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      collectConsoleErrors(context, consoleErrors);
      await context.clock.setSystemTime(START_TIMESTAMP);
      await initializeDevice(context, { account, deviceState });
      return context.newPage();
    });
    for (const context of contexts) {
      await removeRoutes(context);
      await context.close();
    }
  },
});
