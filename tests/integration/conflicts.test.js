import { setTimeout as sleep } from 'node:timers/promises';

import { setUpBackend } from './support/setUpBackend';
import { addPayLine } from '../../src/domain/pay/payEdits';
import { selectDays } from '../../src/store/selectors';
import { buildAttachment, buildPaycheckPayment, buildWrappedShoot } from '../support/factories';

const SHOOT = buildWrappedShoot();
const PRODUCTION = { title: 'Harbor Lights' };
const EDIT_INTERVAL_MS = 10;

const { createDevicePair } = setUpBackend();

/** Resolves with two offline devices that hold the same $1,750.00 shoot and unpaid paycheck. */
async function createOfflinePair({ shootFields, attachment } = {}) {
  const devices = await createDevicePair();
  const [{ actions }] = devices;
  await actions.saveShoot({ ...SHOOT, ...shootFields, production: PRODUCTION });
  await actions.savePaycheck(SHOOT.id);
  if (attachment) {
    await actions.saveRecord('attachments', attachment);
  }
  for (const device of devices) {
    await device.syncRecords();
    device.setOnline(false);
  }
  return devices;
}

describe.each([
  { firstEdit: 'older', sortDevices: (devices) => devices },
  { firstEdit: 'newer', sortDevices: (devices) => devices.toReversed() },
])('offline edits on two devices, when the $firstEdit edit syncs first', ({ sortDevices }) => {
  /** Runs each edit on its own device, syncs, and resolves with the state that both reach. */
  async function runConflict({ olderEdit, newerEdit, ...pairOptions }) {
    const devices = await createOfflinePair(pairOptions);
    await olderEdit(devices[0]);
    await sleep(EDIT_INTERVAL_MS);
    await newerEdit(devices[1]);
    const [firstDevice, secondDevice] = sortDevices(devices);
    // The second device syncs twice, to push what its first pull repaired.
    for (const device of [firstDevice, secondDevice, secondDevice, firstDevice]) {
      device.setOnline(true);
      await device.syncRecords();
    }
    const [firstState, secondState] = devices.map((device) => device.getState());
    expect(selectDays(firstState)).toEqual(selectDays(secondState));
    return { rows: selectDays(firstState), attachments: firstState.attachments };
  }

  test('a new rate and a newer expected date both reach the paycheck', async () => {
    const { rows } = await runConflict({
      olderEdit: ({ actions }) => actions.updateShoot(SHOOT.id, { rateCents: 200000 }),
      newerEdit: ({ actions }) => actions.savePaycheck(SHOOT.id, { expectedDate: '2027-03-01' }),
    });

    expect(rows).toMatchObject([{ paycheck: { grossCents: 350000, expectedDate: '2027-03-01' } }]);
  });

  test('the paycheck follows the shoot that wins', async () => {
    const { rows } = await runConflict({
      olderEdit: ({ actions }) => actions.updateShoot(SHOOT.id, { rateCents: 200000 }),
      newerEdit: ({ actions }) => actions.updateShoot(SHOOT.id, { locationLabel: 'Stage 14' }),
    });

    expect(rows).toMatchObject([
      { shoot: { rateCents: 100000 }, paycheck: { grossCents: 175000 } },
    ]);
  });

  test('a newer tax rate keeps an added pay line', async () => {
    const payLines = addPayLine([], { id: '1', label: 'Kit fee', amountCents: 25000 });

    const { rows } = await runConflict({
      olderEdit: ({ actions }) => actions.savePaycheck(SHOOT.id, { payLines }),
      newerEdit: ({ actions }) => actions.updateProfile({ taxRatePct: 50 }),
    });

    expect(rows).toMatchObject([{ paycheck: { grossCents: 200000, takeHomeCents: 100000 } }]);
  });

  test('a newer custom zone keeps a changed wrap time', async () => {
    const customStudioZone = { lat: 33.75, lng: -84.39, radiusMiles: 10 };

    const { rows } = await runConflict({
      shootFields: { lat: 33.3, lng: -84.55 },
      olderEdit: ({ actions }) => actions.updateShoot(SHOOT.id, { wrapTime: '19:00' }),
      newerEdit: ({ actions }) => actions.updateProfile({ customStudioZone }),
    });

    expect(rows).toMatchObject([{ shoot: { wrapTime: '19:00', inZone: false } }]);
  });

  test('a newer edit restores a deleted shoot with its paycheck and payment', async () => {
    const { rows } = await runConflict({
      async olderEdit({ actions }) {
        await actions.saveRecord('paycheckPayments', buildPaycheckPayment({ id: SHOOT.id }));
        await actions.deleteShoot(SHOOT.id);
      },
      newerEdit: ({ actions }) => actions.updateShoot(SHOOT.id, { locationLabel: 'Stage 14' }),
    });

    expect(rows).toMatchObject([
      { paycheck: { grossCents: 175000 }, payment: { receivedCents: 131250 } },
    ]);
  });

  test('deleting a shoot does not restore its deleted attachment', async () => {
    const attachment = buildAttachment({ shootId: SHOOT.id });

    const { attachments } = await runConflict({
      attachment,
      olderEdit: ({ actions }) => actions.deleteRecord('attachments', attachment.id),
      newerEdit: ({ actions }) => actions.deleteShoot(SHOOT.id),
    });

    expect(attachments).toEqual({});
  });

  test('booking the same new title on both keeps both shoots', async () => {
    const bookShoot = ({ actions }) =>
      actions.saveShoot({ ...buildWrappedShoot(), production: { title: 'Night Desk' } });

    const { rows } = await runConflict({ olderEdit: bookShoot, newerEdit: bookShoot });

    expect(rows.filter(({ production }) => production.title === 'Night Desk')).toHaveLength(2);
  });
});
