import { BOOKED_SHOOT, createConflictDevices } from './support/conflictDevices';
import { setUpBackend } from './support/setUpBackend';
import { syncInOrder } from './support/startDevice';
import { selectReviewItems } from '../../src/store/selectors';
import { buildShoot } from '../support/factories';

const backend = setUpBackend();

const CLOCK = { today: '2027-01-10', now: Date.parse('2027-01-10T20:00:00Z') };

function listDuplicateItems(device) {
  const items = selectReviewItems(device.getState(), CLOCK);
  return items.filter(({ ruleId }) => ruleId === 'duplicate_production');
}

test('a rename and a booking of one title end as one production if both devices merge', async () => {
  const [phone, tablet] = await createConflictDevices(backend);
  await phone.actions.updateRecord('productions', BOOKED_SHOOT.productionId, {
    title: 'Night Shift',
  });
  const { id } = await tablet.actions.saveRecord('productions', { title: 'night shift' });
  await tablet.actions.saveRecord('shoots', buildShoot({ productionId: id, date: '2027-01-13' }));
  await syncInOrder([phone, tablet, phone]);

  for (const device of [phone, tablet]) {
    const [item] = listDuplicateItems(device);
    await device.actions.answerReviewItem(item, { today: CLOCK.today, fixIndex: 0 });
  }
  await syncInOrder([phone, tablet, phone]);

  for (const device of [phone, tablet]) {
    const productionIds = Object.values(device.getState().shoots).map(
      (shoot) => shoot.productionId,
    );
    expect(productionIds).toEqual(Array(3).fill(productionIds[0]));
    expect(listDuplicateItems(device)).toEqual([]);
  }
});
