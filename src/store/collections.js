import { zRecordBatch } from '../api/schemas';

export const COLLECTIONS = Object.keys(zRecordBatch.shape);

export const RECORD_SCHEMAS = Object.fromEntries(
  COLLECTIONS.map((collection) => [collection, zRecordBatch.shape[collection].unwrap().element]),
);
