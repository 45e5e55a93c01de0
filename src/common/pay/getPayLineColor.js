const KIND_COLORS = { base: 'chartNeutral', overtime: 'primary', meal_penalty: 'chartError' };

/** Returns the color token that links a line to its segment of the gross bar. */
export function getPayLineColor({ kind, amountCents }) {
  if (amountCents < 0) {
    return 'outlineStrong';
  }
  return KIND_COLORS[kind] ?? 'chartSuccess';
}
