import { compareShoots } from './shootStatus';
import { listMealIntervals } from './shootTimes';
import { addClockMinutes, addDays } from '../dates';
import { MEAL_DEADLINE_MINUTES } from '../pay/mealPenalties';
import { getScaleRateCents } from '../pay/payRules';

export const OPTIONAL_SHOOT_FIELDS = {
  wrapTime: null,
  wrapsNextDay: false,
  checkInAt: null,
  mealBreaks: [],
  locationLabel: '',
  lat: null,
  lng: null,
  isCanceled: false,
  dayType: 'regular',
  isForcedCall: false,
  fittingMinutes: 0,
  adjustments: [],
};

const DEFAULT_CONTRACT_TYPE = 'standard';
const DEFAULT_MEAL_MINUTES = 30;

function isLaterShoot(shoot, otherShoot) {
  const order = compareShoots(shoot, otherShoot);
  return order === 0 ? Date.parse(shoot.updatedAt) > Date.parse(otherShoot.updatedAt) : order > 0;
}

/** Returns the shoot with the latest date and call time, or null when `shoots` is empty. */
export function findLatestShoot(shoots) {
  if (shoots.length === 0) {
    return null;
  }
  return shoots.reduce((latest, shoot) => (isLaterShoot(shoot, latest) ? shoot : latest));
}

function findLatestShootOfRole(shoots, roleType) {
  return findLatestShoot(shoots.filter((shoot) => shoot.roleType === roleType));
}

/** @returns {{ rateCents: number, rateUnit: string, source: 'latest_shoot' | 'profile' | 'scale' }} */
export function getDefaultRate({ roleType, date }, { shoots, defaultRates, rates }) {
  const latestShoot = findLatestShootOfRole(shoots, roleType);
  if (latestShoot) {
    return {
      rateCents: latestShoot.rateCents,
      rateUnit: latestShoot.rateUnit,
      source: 'latest_shoot',
    };
  }
  const profileRate = defaultRates.find((rate) => rate.roleType === roleType);
  if (profileRate) {
    return { rateCents: profileRate.rateCents, rateUnit: profileRate.rateUnit, source: 'profile' };
  }
  return {
    rateCents: getScaleRateCents(rates, roleType, date),
    rateUnit: 'daily',
    source: 'scale',
  };
}

export function getDefaultContractType(shoots, roleType) {
  return findLatestShootOfRole(shoots, roleType)?.contractType ?? DEFAULT_CONTRACT_TYPE;
}

/** Returns a 30-minute meal that starts 6 hours after call or after the last meal. */
export function getDefaultMealBreak({ callTime, mealBreaks }) {
  const lastMeal = listMealIntervals({ callTime, mealBreaks }).at(-1)?.mealBreak;
  const start = addClockMinutes(
    lastMeal?.end ?? lastMeal?.start ?? callTime,
    MEAL_DEADLINE_MINUTES,
  );
  return { start, end: addClockMinutes(start, DEFAULT_MEAL_MINUTES), isPaid: false };
}

/** Returns the first date from `startDate` on which none of `shoots` is booked. */
export function findUnbookedDate(shoots, startDate) {
  const bookedDates = new Set(shoots.filter((shoot) => !shoot.isCanceled).map(({ date }) => date));
  let date = startDate;
  while (bookedDates.has(date)) {
    date = addDays(date, 1);
  }
  return date;
}
