import { groupBy } from '../../domain/collections';
import { RECORD_DEFAULTS } from '../../domain/recordDefaults';
import { convertRecords } from '../../domain/upgrade/convertRecords';
import { getNextUpdatedAt } from '../recordEdits';

/** The fields of a converted record that come from other format 1 records, by their collection. */
function getSourceFields(collection, record) {
  if (collection === 'payments') {
    return { shoots: 'productionId', paychecks: 'taxRatePct' };
  }
  if (collection !== 'paychecks') {
    return {};
  }
  // A shoot can only add a difference to dismiss, so it must not undo another device's dismissal.
  return {
    paycheckPayments: 'dismissedShortfallCents',
    ...(record.dismissedShortfallCents > 0 && { shoots: 'dismissedShortfallCents' }),
  };
}

/**
 * A result is pending if any of its sources is unsynced; the server judges a rejected one again in
 * its new format. Another record's change is queued as an edit of the one field that it gave, so
 * that it overwrites nothing else.
 */
function buildEntry(collection, record, getSourceEntry) {
  const ownEntry = getSourceEntry(collection === 'payments' ? 'paycheckPayments' : collection);
  if (ownEntry.syncStatus !== 'synced') {
    return { collection, record, syncStatus: 'pending' };
  }
  const edits = Object.entries(getSourceFields(collection, record)).flatMap(([source, field]) => {
    const entry = getSourceEntry(source);
    const changes = { [field]: { from: RECORD_DEFAULTS[collection][field], to: record[field] } };
    return entry && entry.syncStatus !== 'synced'
      ? { editedAt: entry.record.updatedAt, changes }
      : [];
  });
  if (edits.length === 0 || record.deletedAt !== null) {
    return { collection, record, syncStatus: 'synced' };
  }
  const editTimes = edits.map((edit) => Date.parse(edit.editedAt));
  const updatedAt = getNextUpdatedAt(record, Math.max(...editTimes));
  return {
    collection,
    record: { ...record, updatedAt },
    syncStatus: 'pending',
    baseUpdatedAt: record.updatedAt,
    edits,
  };
}

/** Converts one account's stored format 1 entries. */
export function convertEntries(entries) {
  const entriesByKey = new Map(
    entries.map((entry) => [`${entry.collection}/${entry.record.id}`, entry]),
  );
  const collections = [...groupBy(entries, (entry) => entry.collection)].map(
    ([collection, group]) => [collection, group.map((entry) => entry.record)],
  );
  return Object.entries(convertRecords(Object.fromEntries(collections))).flatMap(
    ([collection, records]) =>
      records.map((record) =>
        buildEntry(collection, record, (source) => entriesByKey.get(`${source}/${record.id}`)),
      ),
  );
}
