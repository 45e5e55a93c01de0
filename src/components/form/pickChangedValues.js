/** Returns the values that the actor edited, so a save keeps another device's other changes. */
export function pickChangedValues(values, dirtyFields) {
  return Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
}
