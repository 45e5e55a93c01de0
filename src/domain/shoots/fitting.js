function hasFitting(wardrobeItems) {
  return wardrobeItems.some((item) => item.fitting);
}

/**
 * Returns the shoot's `fittingMinutes` after its wardrobe changes. The first fitting flag sets the
 * contract's minimum, unless the actor has entered a time; clearing the last flag sets 0.
 */
export function resolveFittingMinutes({ fittingMinutes, payRules }, previousItems, nextItems) {
  if (hasFitting(previousItems) === hasFitting(nextItems)) {
    return fittingMinutes;
  }
  return hasFitting(nextItems) ? fittingMinutes || payRules.fittingMinimumMinutes : 0;
}
