// Alembic revision 0011 is the same conversion on the server, and both must give equal records.
import { convertDay } from './convertDay';
import { fillCollectionDefaults } from '../recordDefaults';

const CUSTOM_ZONE = { id: 'custom', name: 'Your zone' };

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

function convertProfile({ customStudioZone, ...profile }) {
  return {
    ...profile,
    customStudioZones: customStudioZone ? [{ ...CUSTOM_ZONE, ...customStudioZone }] : [],
  };
}

/** Undeletes a child that format 1 deleted with `shoot`. Selectors hide it while `shoot` is deleted. */
function undoCascade(child, shoot) {
  return child.deletedAt === shoot?.deletedAt ? { ...child, deletedAt: null } : child;
}

/** Undeletes a paycheck or payment if its `shoot` is live and was saved later than `record`. */
function restoreWithShoot(record, shoot) {
  const isRestored = shoot?.deletedAt === null && shoot.updatedAt > record.updatedAt;
  return isRestored ? { ...record, deletedAt: null } : record;
}

/**
 * Converts one account's format 1 records, tombstones included. Every id and `updatedAt` stays.
 * @param {Object<string, object[]>} records By collection; an empty one may be missing.
 * @returns {Object<string, object[]>} The current records by collection.
 */
export function convertRecords({
  profiles = [],
  shoots = [],
  paychecks = [],
  paycheckPayments = [],
  followUps = [],
  wardrobeItems = [],
  ...unchangedCollections
}) {
  const shootsById = indexById(shoots);
  const restoreRecord = (record) => restoreWithShoot(record, shootsById.get(record.id));
  const paychecksById = indexById(
    paychecks.map((paycheck) => undoCascade(restoreRecord(paycheck), shootsById.get(paycheck.id))),
  );
  const paymentsById = indexById(paycheckPayments.map(restoreRecord));
  const items = wardrobeItems.map((item) => undoCascade(item, shootsById.get(item.shootId)));
  const fittingShootIds = new Set(
    items.filter((item) => item.fitting && item.deletedAt === null).map((item) => item.shootId),
  );
  const dayIds = new Set([...shootsById.keys(), ...paychecksById.keys(), ...paymentsById.keys()]);
  const days = [...dayIds].map((id) =>
    convertDay({
      shoot: shootsById.get(id),
      paycheck: paychecksById.get(id),
      payment: paymentsById.get(id),
      hasFitting: fittingShootIds.has(id),
    }),
  );

  return fillCollectionDefaults({
    ...unchangedCollections,
    profiles: profiles.map(convertProfile),
    shoots: days.flatMap((day) => day.shoot ?? []),
    paychecks: days.flatMap((day) => day.paycheck ?? []),
    payments: days.flatMap((day) => day.payment ?? []),
    followUps: followUps.map(({ paycheckId, ...followUp }) =>
      undoCascade({ ...followUp, shootId: paycheckId }, shootsById.get(paycheckId)),
    ),
    wardrobeItems: items,
  });
}
