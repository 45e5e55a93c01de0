/**
 * The rate units that pay several days. The rate covers `dayCount` days and `hours` hours.
 * `capRule` is the `payRules` field that limits its overtime rate, and `scaleField` the field of a
 * scale row.
 */
const PERIOD_UNITS = {
  weekly: {
    dayCount: 5,
    hours: 44,
    capRule: 'weeklyOvertimeCapCents',
    scaleField: 'weekRateCents',
  },
  three_day: {
    dayCount: 3,
    hours: 24,
    capRule: 'threeDayOvertimeCapCents',
    scaleField: 'threeDayRateCents',
  },
};

/** Returns the entry of PERIOD_UNITS for the rate's unit, or null for a rate of one day or hour. */
export function getPeriodUnit({ rateUnit }) {
  return PERIOD_UNITS[rateUnit] ?? null;
}

export function hasPeriodRate(rate) {
  return getPeriodUnit(rate) !== null;
}
