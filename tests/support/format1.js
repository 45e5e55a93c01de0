// The fixtures were written by version 1.0.0 of the app and its server. Do not edit them.
import DEVICE_VALUES from '../fixtures/format1/deviceStorage.json';

const buildId = (number) => `f0000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const FORMAT_1_USER = { id: buildId(900), email: 'format1@example.com' };
export const REJECTED_CONTACT_ID = buildId(109);
export const QUEUED_FILE_ID = buildId(110);

/** Each is a $1,000 day of 12 hours, worth $1,750, unless its name says otherwise. */
export const SHOOT_IDS = {
  // Its address is pending on the device. The server has a newer received amount.
  paid: buildId(1),
  short: buildId(2),
  dismissed: buildId(3),
  raisedAfterPayment: buildId(4),
  paidWithoutAmounts: buildId(5),
  editedLines: buildId(6),
  deleted: buildId(7),
  fittingWithoutPaycheck: buildId(8),
  withoutPaycheck: buildId(9),
  pendingPayment: buildId(10),
  future: buildId(11),
  pending: buildId(12),
};

/** Returns the device's AsyncStorage contents by key. */
export function getFormat1Texts() {
  return Object.fromEntries(
    Object.entries(DEVICE_VALUES).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

/** Returns the stored record of the paid day in `collection`, with `overrides`. */
export function buildFormat1Record(collection, overrides) {
  const { record } = DEVICE_VALUES[`${FORMAT_1_USER.id}/record/${collection}/${SHOOT_IDS.paid}`];
  return { ...record, ...overrides };
}

export function buildFormat1Line({ id, kind, amountCents, calculatedCents = amountCents, label }) {
  const isEdited = amountCents !== calculatedCents;
  return { id, kind, label: label ?? null, amountCents, calculatedCents, isEdited, quantities: {} };
}
