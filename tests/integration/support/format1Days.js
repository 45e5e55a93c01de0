import * as fc from 'fast-check';

import { addClockMinutes, getMinuteOfDay, MINUTES_PER_DAY } from '../../../src/domain/dates';
import { deriveId } from '../../../src/domain/derivedId';
import { validateShootTimes } from '../../../src/domain/times/timeValidation';
import {
  buildFormat1Line,
  buildFormat1Record,
  FORMAT_1_USER,
  getFormat1Texts,
} from '../../support/format1';

const { rateTable } = JSON.parse(getFormat1Texts()[`${FORMAT_1_USER.id}/metadata/rates`]);
const MS_PER_HALF_HOUR = 1_800_000;
// The nights on which the clocks change in the United States and in Britain, and ordinary ones.
const DATES = ['2026-03-07', '2026-03-08', '2026-10-24', '2026-10-31', '2026-11-01', '2026-06-15'];
const LINE_KINDS = {
  base: 'base',
  overtime: 'overtime',
  meal_penalty_0: 'meal_penalty',
  meal_penalty_1: 'meal_penalty',
  mileage: 'mileage',
  adjustment_0: 'adjustment',
  custom_kit: 'other',
};

const chooseInteger = (min, max) => fc.noBias(fc.integer({ min, max }));
const rareFlag = chooseInteger(0, 9).map((value) => value === 0);
const rarelyNull = (arbitrary) => fc.option(arbitrary, { freq: 8 });

function buildTimes({ callMinute, segmentMinutes, hasWrap, isMealPaid }) {
  const callTime = addClockMinutes('00:00', callMinute);
  let elapsedMinutes = 0;
  const advanceTime = (minutes) => addClockMinutes(callTime, (elapsedMinutes += minutes));
  const mealBreaks = segmentMinutes.slice(1).map(([workMinutes, mealMinutes]) => ({
    start: advanceTime(workMinutes),
    end: advanceTime(mealMinutes),
    isPaid: isMealPaid,
  }));
  const wrapTime = hasWrap ? advanceTime(segmentMinutes[0][0]) : null;
  const wrapsNextDay = hasWrap && getMinuteOfDay(callTime) + elapsedMinutes >= MINUTES_PER_DAY;
  return { callTime, mealBreaks, wrapTime, wrapsNextDay };
}

const timesArbitrary = fc
  .record({
    callMinute: chooseInteger(0, MINUTES_PER_DAY - 1),
    segmentMinutes: fc.array(fc.tuple(chooseInteger(60, 520), chooseInteger(15, 90)), {
      minLength: 1,
      maxLength: 3,
    }),
    hasWrap: rareFlag.map((isRare) => !isRare),
    isMealPaid: rareFlag,
  })
  .map(buildTimes);

const shootArbitrary = fc
  .record({
    times: timesArbitrary,
    rateRow: fc.constantFrom(...rateTable),
    date: fc.constantFrom(...DATES),
    timeZone: fc.constantFrom('America/Los_Angeles', 'US/Eastern', 'Europe/London', 'Asia/Kolkata'),
    rateCents: chooseInteger(1500, 320000),
    rateUnit: fc.constantFrom('daily', 'daily', 'hourly'),
    dayType: fc.constantFrom('regular', 'sixth_day', 'seventh_day', 'holiday'),
    isForcedCall: fc.boolean(),
    isCanceled: rareFlag,
    fittingMinutes: fc.constantFrom(0, 0, 60, 120, 137),
    inZone: fc.constantFrom(null, true, false),
    milesOutside: chooseInteger(0, 999).map((tenths) => tenths / 10),
    adjustments: fc.array(
      fc.record({ amountCents: chooseInteger(-5001, 20001), isBaseRateAdjustment: fc.boolean() }),
      { maxLength: 2 },
    ),
  })
  .map(({ times, rateRow: { contractType, roleType, ...rules }, adjustments, ...fields }) =>
    buildFormat1Record('shoots', {
      ...fields,
      ...times,
      contractType,
      roleType,
      payRules: { ...rules, scaleRateCents: 128300 },
      adjustments: adjustments.map((item, index) => ({
        ...item,
        id: String(index),
        label: 'Bump',
      })),
    }),
  )
  .filter((shoot) => validateShootTimes(shoot).length === 0);

const lineArbitrary = fc
  .record({
    id: fc.constantFrom(...Object.keys(LINE_KINDS)),
    amountCents: chooseInteger(1, 90000),
    isEdited: fc.boolean(),
  })
  .map(({ id, amountCents, isEdited }) => {
    const edit =
      id === 'custom_kit'
        ? { calculatedCents: null, label: 'Kit' }
        : isEdited && { calculatedCents: 0 };
    return buildFormat1Line({ id, kind: LINE_KINDS[id], amountCents, ...edit });
  });

const versionArbitrary = fc.record({ halfHourCount: chooseInteger(-20, 100), isDeleted: rareFlag });

const dayArbitrary = fc.record({
  fieldsByCollection: fc.record({
    shoots: rarelyNull(shootArbitrary),
    paychecks: rarelyNull(
      fc.record({
        payLines: fc.uniqueArray(lineArbitrary, { selector: (line) => line.id, maxLength: 3 }),
        // Mostly far below the recalculation, so that the dismissed amount reveals every cent of it.
        grossCents: fc.constantFrom(100, 100, 100, 175000),
        isExpectedDateEdited: fc.boolean(),
      }),
    ),
    paycheckPayments: rarelyNull(
      fc.record({
        receivedDate: rarelyNull(fc.constant('2026-11-20')),
        receivedCents: fc.constantFrom(null, 75),
        payStubGrossCents: fc.constantFrom(null, 50, 96, 100, 170000),
        isShortfallDismissed: fc.boolean(),
      }),
    ),
    wardrobeItems: rarelyNull(fc.record({ fitting: fc.boolean() })),
  }),
  versions: fc.array(versionArbitrary, { minLength: 1, maxLength: 4 }),
});

/** Generates the format 1 records of `dayCount` days by collection, the same on every run. */
export function generateFormat1Days(dayCount) {
  const records = { shoots: [], paychecks: [], paycheckPayments: [], wardrobeItems: [] };
  const days = fc.sample(dayArbitrary, { numRuns: dayCount, seed: 1 });
  days.forEach(({ fieldsByCollection, versions }, dayIndex) => {
    const id = deriveId('format1Day', dayIndex);
    const midnight = Date.parse(fieldsByCollection.shoots?.date ?? DATES[0]);
    Object.entries(fieldsByCollection).forEach(([collection, fields], index) => {
      // Records without a version of their own changed together with the shoot.
      const { halfHourCount, isDeleted } = versions[index] ?? versions[0];
      const updatedAt = new Date(midnight + halfHourCount * MS_PER_HALF_HOUR).toISOString();
      const template =
        collection === 'wardrobeItems'
          ? { shootId: id, name: 'Suit', source: 'mine' }
          : buildFormat1Record(collection);
      if (fields) {
        records[collection].push({
          ...template,
          ...fields,
          id,
          updatedAt,
          deletedAt: isDeleted ? updatedAt : null,
        });
      }
    });
  });
  return records;
}
