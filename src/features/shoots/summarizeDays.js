import { sumGrossCents } from '../../domain/pay/dayPay';

/** Returns the number of distinct dates among `days`, and their gross. */
export function summarizeDays(days) {
  return {
    dateCount: new Set(days.map(({ shoot }) => shoot.date)).size,
    grossCents: sumGrossCents(days),
  };
}
