// The methods of `useActions()`: see createActions. Other exports of these files are helpers.
export { bookDays, editShoot, updateBooking } from './bookingActions';
export { addBudgetCategory, copyBudget } from './budgetActions';
export {
  applyClockTap,
  confirmShootTimes,
  saveCallAndCheckIn,
  saveTimesEdit,
} from './clockActions';
export { markContactsDistinct, saveContactMerge, setProductionLink } from './contactActions';
export { addCommissions, saveExpense } from './expenseActions';
export {
  completeFileTransfer,
  queueAttachment,
  queueProfilePhoto,
  requeueLocalFiles,
  updatePendingFile,
} from './fileActions';
export { saveFollowUp } from './followUpActions';
export { importBatch, undoImportBatch } from './importActions';
export { applyNotificationPress } from './notificationActions';
export { savePaycheck } from './paycheckActions';
export {
  assignInvoiceNumber,
  deletePayment,
  dismissShortfall,
  restoreShortfall,
  savePayment,
  savePaymentEdit,
  setCheckDueDate,
} from './paymentActions';
export { mergeProductions } from './productionActions';
export { deleteCustomZone, saveCustomZone, updateProfile } from './profileActions';
export {
  deleteRecord,
  saveFormEdit,
  saveRecord,
  setDeviceValue,
  updateRecord,
} from './recordActions';
export { answerReviewItem, undoReviewAnswer } from './reviewActions';
export {
  bookHold,
  cancelShoot,
  deleteShoot,
  releaseHold,
  restoreShoot,
  updateShoot,
} from './shootActions';
export { saveNextCall, saveWrapTimes } from './wrapActions';
export { measureShootDistance, restorePin, savePin } from './zoneActions';
