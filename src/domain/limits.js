// The server's limits that several modules share. Read any other from its generated schema.
import { zContact, zGoal, zShoot } from '../api/schemas';

export const MAX_TEXT_LENGTH = zContact.shape.name.maxLength;
export const MAX_NOTE_LENGTH = zContact.shape.notes.maxLength;
export const MAX_AMOUNT_CENTS = zGoal.shape.targetCents.maxValue;

/** Returns the most items that a generated array schema accepts. */
export function getMaxItemCount(arraySchema) {
  return arraySchema.toJSONSchema().maxItems;
}

export const MAX_MEAL_COUNT = getMaxItemCount(zShoot.shape.mealBreaks);
