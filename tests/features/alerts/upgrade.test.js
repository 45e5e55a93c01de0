import { buildAccount } from '../../support/accounts';
import { createTestServices } from '../../support/createTestServices';
import { FORMAT_1_USER, getFormat1Texts } from '../../support/format1';
import { advanceTime } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

test('an upgrade raises one summary for the newly owed days, and repeats no alert', async () => {
  const services = createTestServices();
  await services.legacyStorage.setMany(getFormat1Texts());

  const { device } = await renderApp('/', { services, account: buildAccount(FORMAT_1_USER) });
  await advanceTime(10_000);

  // The two days without a paycheck, of which one has a $125 fitting.
  expect(device.getDeliveredNotifications()).toMatchObject([
    { body: expect.stringContaining('$3,625.00') },
  ]);
});
