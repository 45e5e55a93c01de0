import { selectShootAttachments } from './childSelectors';
import { selectOwedDays } from './clockSelectors';
import { createListSelector, createSelector } from './createSelector';
import { compareStrings } from '../../domain/collections';
import { involvesWork } from '../../domain/pay/cancellation';

function sortNewestFirst(attachments) {
  return [...attachments].sort((first, second) =>
    compareStrings(second.createdAt, first.createdAt),
  );
}

export const selectAttachments = createSelector([(state) => state.attachments], (attachments) =>
  sortNewestFirst(Object.values(attachments)),
);

export const selectSortedShootAttachments = createSelector(
  [selectShootAttachments],
  sortNewestFirst,
);

/** `(state, clock)`: the unpaid Days that were spent at work and have no voucher attached. */
export const selectDaysWithoutVoucher = createListSelector(
  [selectOwedDays, (state) => state.attachments],
  (days, attachments) => {
    const vouchers = Object.values(attachments).filter(({ kind }) => kind === 'voucher');
    const shootIds = new Set(vouchers.map(({ shootId }) => shootId));
    return days.filter(({ shoot }) => involvesWork(shoot) && !shootIds.has(shoot.id));
  },
);
