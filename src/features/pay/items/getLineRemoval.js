/** Returns the shoot changes that remove a calculated line from the Day, or null if none do. */
export function getLineRemoval(lineId, { shoot, hasFitting }) {
  if (lineId === 'forced_call') {
    return { isForcedCall: false };
  }
  if (lineId === 'fitting' && shoot.workType !== 'fitting') {
    // Only a typed 0 outweighs a wardrobe item's fitting flag.
    return { fittingMinutes: hasFitting ? 0 : null };
  }
  return null;
}
