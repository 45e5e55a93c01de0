const MIN_BATCH_SIZE = 100;
// Each batch makes the open screens read every record again, so their number is bounded.
const MAX_BATCH_COUNT = 20;

/** Splits a Plan into the batches of the `importBatch` action, in writing order. */
export function splitPlan({ records, profileChanges }) {
  const items = Object.entries(records).flatMap(([collection, collectionRecords]) =>
    collectionRecords.map((record) => ({ collection, record })),
  );
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(items.length / MAX_BATCH_COUNT));
  const batches = Array.from({ length: Math.ceil(items.length / batchSize) }, (_batch, index) => ({
    items: items.slice(index * batchSize, (index + 1) * batchSize),
  }));
  return Object.keys(profileChanges).length > 0
    ? [...batches, { items: [], profileChanges }]
    : batches;
}
