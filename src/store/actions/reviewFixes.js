import { mergeDuplicateDay } from './duplicateDayActions';
import { addIdleDays, editDays } from './paycheckActions';
import { savePayment } from './paymentActions';
import { mergeProductions } from './productionActions';
import { bookHold, releaseHold } from './shootActions';
import { saveWrapTimes } from './wrapActions';

/** @param {{ shootId: string, dates: string[] }[]} gaps The parameters of `addIdleDays` for each. */
function addIdleGaps(transaction, gaps) {
  gaps.forEach(({ shootId, dates }) => addIdleDays(transaction, shootId, dates));
}

/** The actions that a ReviewItem's `fixes` can name. */
export const FIX_ACTIONS = {
  addIdleDays,
  addIdleGaps,
  bookHold,
  editDays,
  mergeDuplicateDay,
  mergeProductions,
  releaseHold,
  savePayment,
  saveWrapTimes,
};
