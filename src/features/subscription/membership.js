/** Pro depends on `proEndsAt` alone, which is null for the lifetime plan. */
export function hasProAccess(subscription, now) {
  return subscription.proEndsAt === null || now < Date.parse(subscription.proEndsAt);
}
