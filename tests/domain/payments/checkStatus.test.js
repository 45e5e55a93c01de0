import { isRecentPayment } from '../../../src/domain/payments/checkStatus';

describe('isRecentPayment', () => {
  test.each([
    { receivedDate: '2026-01-19', isRecent: true },
    { receivedDate: '2026-01-18', isRecent: false },
  ])('returns $isRecent on 2027-01-19 for $receivedDate', ({ receivedDate, isRecent }) => {
    expect(isRecentPayment({ receivedDate }, '2027-01-19')).toBe(isRecent);
  });
});
