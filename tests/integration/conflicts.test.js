import { CONFLICT_CASES } from './support/conflictCases';
import {
  applyEdits,
  BOOKED_SHOOT,
  createConflictDevices,
  WRAPPED_SHOOT,
} from './support/conflictDevices';
import { setUpBackend } from './support/setUpBackend';
import { buildNetworkError, syncInOrder } from './support/startDevice';
import { zShoot } from '../../src/api/schemas';
import { getMaxItemCount } from '../../src/domain/limits';
import { selectRejectedEntries } from '../../src/store/selectors';
import { buildAdjustment } from '../support/factories';

const backend = setUpBackend();

describe.each([
  { firstEdit: 'older', deviceIndexes: [0, 1, 0] },
  { firstEdit: 'newer', deviceIndexes: [1, 0, 1] },
])('offline edits on two devices, when the $firstEdit edit syncs first', ({ deviceIndexes }) => {
  test.each(CONFLICT_CASES)('merges $name', async ({ edits, selectResult, expected }) => {
    const devices = await createConflictDevices(backend);
    await applyEdits(devices, edits);

    await syncInOrder(deviceIndexes.map((index) => devices[index]));

    const results = devices.map((device) => selectResult(device.getState()));
    expect(results).toMatchObject([expected, expected]);
  });
});

test('a wrap whose response is lost stays undone after Undo wrap', async () => {
  const [phone, tablet] = await createConflictDevices(backend);
  phone.setClock('2027-01-12T12:00:00-08:00');
  await phone.actions.applyClockTap(BOOKED_SHOOT.id, 'wrapShoot');
  jest
    .spyOn(phone, 'interceptRequest')
    .mockImplementationOnce(({ send }) => send().then(() => Promise.reject(buildNetworkError())));
  await phone.sync.syncNow();
  await tablet.syncRecords();
  expect(tablet.getState().shoots[BOOKED_SHOOT.id].wrapTime).toBe('12:00');
  tablet.setClock('2027-01-12T13:00:00-08:00');
  await tablet.actions.updateShoot(BOOKED_SHOOT.id, { notes: 'Gate 4' });

  await phone.actions.applyClockTap(BOOKED_SHOOT.id, 'undoWrap');
  await syncInOrder([tablet, phone, tablet]);

  expect(tablet.getState().shoots[BOOKED_SHOOT.id]).toMatchObject({
    wrapTime: null,
    notes: 'Gate 4',
  });
});

describe('a merged list that exceeds its limit', () => {
  const maxCount = getMaxItemCount(zShoot.shape.adjustments);
  const bumps = Array.from({ length: maxCount + 1 }, (_, index) =>
    buildAdjustment({ id: `bump_${index}` }),
  );
  const saveBumps = ({ actions }, adjustments) =>
    actions.updateShoot(WRAPPED_SHOOT.id, { adjustments });

  async function mergeBumps() {
    const [phone, tablet] = await createConflictDevices(backend);
    await saveBumps(tablet, bumps.slice(0, maxCount));
    await saveBumps(phone, bumps.slice(maxCount));
    await syncInOrder([tablet, phone]);
    return { phone, tablet };
  }

  test('stays whole on the device, as a rejected record', async () => {
    const { phone } = await mergeBumps();

    expect(selectRejectedEntries(phone.getState())).toMatchObject([
      { record: { adjustments: bumps }, reasons: [{ field: 'adjustments', type: 'too_long' }] },
    ]);
  });

  test('syncs after an item is removed', async () => {
    const { phone, tablet } = await mergeBumps();

    await saveBumps(phone, bumps.slice(1));
    await syncInOrder([phone, tablet]);

    expect(tablet.getState().shoots[WRAPPED_SHOOT.id].adjustments).toEqual(bumps.slice(1));
  });
});
