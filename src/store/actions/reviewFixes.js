import { mergeDuplicateDay } from './duplicateDayActions';
import { addIdleDays, editDays } from './paycheckActions';
import { deletePayment, savePayment } from './paymentActions';
import { mergeProductions } from './productionActions';
import { updateRecord } from './recordActions';
import { bookHold, deleteShoot, releaseHold, updateShoot } from './shootActions';

/** The actions that a ReviewItem's `fixes` can name. */
export const FIX_ACTIONS = {
  addIdleDays,
  bookHold,
  deletePayment,
  deleteShoot,
  editDays,
  mergeDuplicateDay,
  mergeProductions,
  releaseHold,
  savePayment,
  updateRecord,
  updateShoot,
};
