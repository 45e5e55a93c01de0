import {
  listRecordReviewItems,
  selectReviewContext,
  selectReviewItems,
} from '../../src/store/selectors';
import { buildState, DEFAULT_CLOCK } from '../support/buildState';
import { buildDay, buildProduction, buildRecords } from '../support/factories';

const PRODUCTION = buildProduction();
// Martin Luther King Jr. Day of each year.
const RECENT_HOLIDAY = { date: '2027-01-18', contractType: 'sag_aftra' };
const OLD_HOLIDAY = { date: '2025-01-20', contractType: 'sag_aftra' };

function buildProductionState(dayOverrides) {
  const days = dayOverrides.map((overrides) => buildDay({ production: PRODUCTION, ...overrides }));
  return buildState(buildRecords(days));
}

function listItems(ruleId, dayOverrides) {
  const items = selectReviewItems(buildProductionState(dayOverrides), DEFAULT_CLOCK);
  return items.filter((item) => item.ruleId === ruleId);
}

function listItemDates(ruleId, shoots) {
  const dayOverrides = shoots.map((shoot) => ({ shoot }));
  return listItems(ruleId, dayOverrides).map(({ days }) => days.map(({ shoot }) => shoot.date));
}

describe('selectReviewItems', () => {
  test("groups a production's days without times by week, the latest first", () => {
    const shoots = ['2027-01-04', '2027-01-10', '2027-01-11'].map((date) => ({ date }));

    expect(listItemDates('missing_times', shoots)).toEqual([
      ['2027-01-11'],
      ['2027-01-04', '2027-01-10'],
    ]);
  });

  test('gives a day with planned times an item of its own', () => {
    const shoots = [
      { date: '2027-01-11' },
      { date: '2027-01-12', wrapTime: '12:00', isWrapPlanned: true },
    ];

    expect(listItemDates('missing_times', shoots)).toEqual([['2027-01-12'], ['2027-01-11']]);
  });

  test('asks about only the days of a hold that are before today', () => {
    const shoots = ['2027-01-15', '2027-01-18', '2027-01-19'].map((date) => ({
      date,
      isTentative: true,
    }));

    expect(listItemDates('passed_hold', shoots)).toEqual([['2027-01-15', '2027-01-18']]);
  });

  test.each([
    { name: 'an unpaid day of any age', payment: undefined, expectedCount: 1 },
    { name: 'a day paid 12 months ago', payment: { receivedDate: '2026-01-19' }, expectedCount: 1 },
    { name: 'a day paid earlier', payment: { receivedDate: '2026-01-18' }, expectedCount: 0 },
  ])('lists $expectedCount items for $name', ({ payment, expectedCount }) => {
    const day = { shoot: OLD_HOLIDAY, paycheck: {}, payment };

    expect(listItems('holiday', [day])).toHaveLength(expectedCount);
  });

  test('omits an item that format 2 stored as a dismissed suggestion', () => {
    const day = {
      shoot: RECENT_HOLIDAY,
      paycheck: { dismissedSuggestions: ['holiday'] },
    };

    expect(listItems('holiday', [day])).toEqual([]);
  });

  test('keeps its result from one minute to the next', () => {
    const state = buildProductionState([{ shoot: { date: '2027-01-11' } }]);
    const items = selectReviewItems(state, DEFAULT_CLOCK);

    const nextClock = { ...DEFAULT_CLOCK, now: DEFAULT_CLOCK.now + 60_000 };

    expect(selectReviewItems(state, nextClock)).toBe(items);
  });
});

describe('listRecordReviewItems', () => {
  test('lists only the items of the given shoots', () => {
    const days = ['2027-01-04', '2027-01-12'].map((date) =>
      buildDay({ production: PRODUCTION, shoot: { date } }),
    );
    const context = selectReviewContext(buildState(buildRecords(days)), DEFAULT_CLOCK);

    const items = listRecordReviewItems(context, { shootIds: [days[0].shoot.id] });

    expect(items.map((item) => item.days[0].shoot.date)).toEqual(['2027-01-04']);
  });

  test("lists the later check that may hold a short check's missing pay", () => {
    const days = [
      { date: '2026-12-08', receivedDate: '2026-12-15', payStubGrossCents: 165000 },
      { date: '2026-12-16', receivedDate: '2026-12-23', payStubGrossCents: 185000 },
    ].map(({ date, ...payment }) => buildDay({ production: PRODUCTION, shoot: { date }, payment }));
    const context = selectReviewContext(buildState(buildRecords(days)), DEFAULT_CLOCK);

    const items = listRecordReviewItems(context, { paymentId: days[0].payments[0].id });

    expect(items.map(({ ruleId }) => ruleId)).toEqual(['unlinked_remainder']);
  });
});
