import {
  selectDayPaymentStatus,
  selectOwedSummary,
  selectProjectedChecks,
} from '../../src/store/selectors';
import { buildPaymentFor, buildState, buildWorkedDay } from '../domain/payments/support';

const CLOCK = { today: '2027-01-19', now: Date.parse('2027-01-19T20:00:00Z') };
const FUTURE_DAY = buildWorkedDay('2027-01-28', { isWrapPlanned: true });

describe('selectOwedSummary', () => {
  test('marks a shortfall against a planned wrap as an estimate', () => {
    const day = buildWorkedDay('2027-01-12', { isWrapPlanned: true });
    const state = buildState([day], [buildPaymentFor([day], { payStubGrossCents: 100000 })]);

    expect(selectOwedSummary(state, CLOCK)).toMatchObject({ shortCents: 75000, isEstimate: true });
  });

  test('does not price a day that was paid over 12 months ago', () => {
    const day = buildWorkedDay('2025-06-02');
    const payment = buildPaymentFor([day], { receivedDate: '2025-06-12', payStubGrossCents: 100 });
    const state = buildState([day], [payment]);
    const getRateCents = jest.fn(() => 100000);
    Object.defineProperty(day.shoot, 'rateCents', { get: getRateCents });

    selectOwedSummary(state, CLOCK);

    expect(getRateCents).not.toHaveBeenCalled();
  });
});

describe('a future booking', () => {
  const state = buildState([FUTURE_DAY, buildWorkedDay('2027-01-29', { isTentative: true })], []);

  test('has a booked check, without the hold beside it', () => {
    expect(selectProjectedChecks(state, CLOCK)).toMatchObject([
      { grossCents: 175000, isEstimate: true, expectedDate: '2027-02-04' },
    ]);
  });

  test('has no payment status', () => {
    expect(selectDayPaymentStatus(state, CLOCK, FUTURE_DAY.shoot.id)).toBeNull();
  });
});
