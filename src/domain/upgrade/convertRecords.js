// Alembic revision 0011 is the same conversion on the server, and both must give equal records.
import { convertDay, NEUTRAL_PAY_RULES } from './convertDay';
import { RECORD_DEFAULTS } from '../recordDefaults';

const CUSTOM_ZONE = { id: 'custom', name: 'Your zone' };

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

function convertProfile({ customStudioZone, ...profile }) {
  return {
    ...RECORD_DEFAULTS.profiles,
    ...profile,
    defaultRates: profile.defaultRates.map((rate) => ({ ...rate, guaranteedHours: null })),
    customStudioZones: customStudioZone ? [{ ...CUSTOM_ZONE, ...customStudioZone }] : [],
  };
}

/** Format 1 deleted a shoot's children with it. Format 2 hides them, so the shoot can return whole. */
function undoCascade(child, shoot) {
  return child.deletedAt === shoot?.deletedAt ? { ...child, deletedAt: null } : child;
}

/** A shoot that was edited after its deletion also gets back its paycheck and payment. */
function restoreWithShoot(record, shoot) {
  const isRestored = shoot?.deletedAt === null && shoot.updatedAt > record.updatedAt;
  return isRestored ? { ...record, deletedAt: null } : record;
}

/**
 * Converts one account's format 1 records, tombstones included. Every id and `updatedAt` stays.
 * @param {Object<string, object[]>} records By collection; an empty one may be missing.
 * @returns {Object<string, object[]>} The format 2 records by collection.
 */
export function convertRecords({
  profiles = [],
  shoots = [],
  paychecks = [],
  paycheckPayments = [],
  followUps = [],
  wardrobeItems = [],
  attachments = [],
  ...unchangedCollections
}) {
  const shootsById = indexById(shoots);
  const restore = (record) => restoreWithShoot(record, shootsById.get(record.id));
  const paychecksById = indexById(
    paychecks.map((paycheck) => undoCascade(restore(paycheck), shootsById.get(paycheck.id))),
  );
  const paymentsById = indexById(paycheckPayments.map(restore));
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

  return {
    ...unchangedCollections,
    profiles: profiles.map(convertProfile),
    shoots: days.flatMap((day) => day.shoot ?? []),
    paychecks: days.flatMap((day) => day.paycheck ?? []),
    payments: days.flatMap((day) => day.payment ?? []),
    followUps: followUps.map(({ paycheckId, ...followUp }) =>
      undoCascade({ ...followUp, shootId: paycheckId }, shootsById.get(paycheckId)),
    ),
    wardrobeItems: items,
    attachments: attachments.map((record) => ({ ...RECORD_DEFAULTS.attachments, ...record })),
  };
}

/** Makes a cached format 1 `GET /rates` response usable until the device fetches a new one. */
export function convertRates(rates) {
  return {
    ...rates,
    rateTable: rates.rateTable.map((row) => ({ ...NEUTRAL_PAY_RULES, ...row })),
    scaleRates: rates.scaleRates.map((scaleRate) => ({ ...scaleRate, weekRateCents: null })),
    lateFeeRules: [],
    mileageRates: [],
    healthPlanThresholds: [],
  };
}
