// Server limits that several modules use. A limit with one consumer is read from api/schemas there.
import { zApiConstants, zContact, zGoal, zPayment, zShoot } from '../api/schemas';

export const {
  schemaVersion: SCHEMA_VERSION,
  maxPushRecords: MAX_PUSH_RECORD_COUNT,
  maxFieldTimeCount: MAX_FIELD_TIME_COUNT,
  maxFileBytes: MAX_FILE_BYTES,
  maxAccountBytes: MAX_ACCOUNT_BYTES,
  minDate: MIN_DATE,
  maxDate: MAX_DATE,
  maxShootDate: MAX_SHOOT_DATE,
} = zApiConstants.parse({});

export const MAX_TEXT_LENGTH = zContact.shape.name.maxLength;
export const MAX_NOTE_LENGTH = zContact.shape.notes.maxLength;
export const MAX_AMOUNT_CENTS = zGoal.shape.targetCents.maxValue;

/** Returns the most items that a generated array schema accepts. */
export function getMaxItemCount(arraySchema) {
  return arraySchema.toJSONSchema().maxItems;
}

/**
 * Returns `draft` as `schema` parses it, or throws. A merge can leave a list longer than its limit;
 * such a list is accepted if it is no longer than in `mergedRecord`.
 */
export function parseRecord(schema, draft, mergedRecord) {
  const { data, error } = schema.safeParse(draft);
  if (!error) {
    return data;
  }
  const isExistingOverflow = ({ code, origin, path: [field, ...itemPath] }) =>
    code === 'too_big' &&
    origin === 'array' &&
    itemPath.length === 0 &&
    draft[field].length <= mergedRecord?.[field]?.length;
  if (!error.issues.every(isExistingOverflow)) {
    throw error;
  }
  return Object.fromEntries(Object.keys(schema.shape).map((field) => [field, draft[field]]));
}

export const MAX_MEAL_COUNT = getMaxItemCount(zShoot.shape.mealBreaks);
export const MAX_PAYMENT_DAY_COUNT = getMaxItemCount(zPayment.shape.shootIds);
