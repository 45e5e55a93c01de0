import { syncInOrder } from './startDevice';
import {
  buildAttachment,
  buildBudgetCategory,
  buildContact,
  buildFollowUp,
  buildProduction,
  buildShoot,
  buildWardrobeItem,
  buildWrappedShoot,
} from '../../support/factories';

export const PRODUCTIONS = [buildProduction(), buildProduction({ title: 'Second Unit' })];
const [{ id: productionId }] = PRODUCTIONS;
export const BOOKED_SHOOT = buildShoot({ productionId, date: '2027-01-12' });
// 42 miles north of Atlanta, outside every contract's zone.
export const WRAPPED_SHOOT = buildWrappedShoot({
  productionId,
  date: '2027-01-05',
  lat: 34.3569,
  lng: -84.388,
});
export const WARDROBE_ITEM = buildWardrobeItem({ shootId: BOOKED_SHOOT.id });
export const FOLLOW_UP = buildFollowUp({ shootId: BOOKED_SHOOT.id });
export const ATTACHMENT = buildAttachment({ shootId: BOOKED_SHOOT.id });
export const CONTACT = buildContact();
export const DUPLICATE_CONTACT = buildContact({ company: 'Central Casting' });

const SHARED_RECORDS = {
  productions: PRODUCTIONS,
  shoots: [BOOKED_SHOOT, WRAPPED_SHOOT],
  wardrobeItems: [WARDROBE_ITEM],
  followUps: [FOLLOW_UP],
  attachments: [ATTACHMENT],
  contacts: [CONTACT, DUPLICATE_CONTACT],
  budgetCategories: [buildBudgetCategory({ month: '2027-01' })],
};

const CREATION_INSTANT = '2027-01-10T20:00:00Z';
// On either side of the booked shoot's day.
const EDIT_INSTANTS = ['2027-01-11T20:00:00Z', '2027-01-13T20:00:00Z'];

/** Resolves with two manual devices of one user that hold the records above. */
export async function createConflictDevices(backend) {
  const devices = await backend.createManualDevices(2);
  devices[0].setClock(CREATION_INSTANT);
  for (const [collection, records] of Object.entries(SHARED_RECORDS)) {
    await Promise.all(records.map((record) => devices[0].actions.saveRecord(collection, record)));
  }
  await syncInOrder(devices);
  return devices;
}

/** Makes each of `edits` on the device with its index. The second is the newer. */
export async function applyEdits(devices, edits) {
  for (const [index, device] of devices.entries()) {
    device.setClock(EDIT_INSTANTS[index]);
    await edits[index](device);
  }
}
