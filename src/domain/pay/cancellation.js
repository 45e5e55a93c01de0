/** Returns true for a canceled shoot that pays nothing. A released hold never pays. */
export function isUnpaidCancellation({ isCanceled, isTentative, cancellationPayPct }) {
  return isCanceled && (isTentative || cancellationPayPct === 0);
}

/** Returns true for a confirmed booking that earns pay, including one canceled with pay. */
export function isPayableShoot(shoot) {
  return !shoot.isTentative && !isUnpaidCancellation(shoot);
}

/** Returns true for a shoot that is neither tentative nor canceled. */
export function isBookedShoot({ isCanceled, isTentative }) {
  return !isCanceled && !isTentative;
}

/** Returns false for a canceled day or a paid day off, which can pay without any work. */
export function involvesWork({ isCanceled, workType }) {
  return !isCanceled && workType !== 'idle';
}
