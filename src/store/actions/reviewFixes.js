import { mergeDuplicateDay } from './duplicateDayActions';
import { addIdleDays, editDays } from './paycheckActions';
import { deletePayment, savePayment } from './paymentActions';
import { mergeProductions } from './productionActions';
import { updateRecord } from './recordActions';
import { bookHold, deleteShoot, releaseHold, updateShoot } from './shootActions';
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
  deletePayment,
  deleteShoot,
  editDays,
  mergeDuplicateDay,
  mergeProductions,
  releaseHold,
  savePayment,
  saveWrapTimes,
  updateRecord,
  updateShoot,
};
