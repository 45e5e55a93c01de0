import { deletePayment, savePayment } from './paymentActions';
import { mergeProductions } from './productionActions';
import { updateRecord } from './recordActions';
import { bookHold, deleteShoot, releaseHold, updateShoot } from './shootActions';

/** The actions that a ReviewItem's `fixes` can name. */
export const FIX_ACTIONS = {
  bookHold,
  deletePayment,
  deleteShoot,
  mergeProductions,
  releaseHold,
  savePayment,
  updateRecord,
  updateShoot,
};
