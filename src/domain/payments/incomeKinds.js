// Each payment's `kind` satisfies exactly one of `isWages`, `isOtherIncome` and `isReimbursement`.

import { isPerformer } from '../pay/contracts';

const COMMERCIAL_FEE_KINDS = ['holding_fee', 'use_fee'];

/** Returns true for pay for days worked. Only such a payment has days. */
export function isWages({ kind }) {
  return kind === 'wages';
}

/** Returns true for per diem or a reimbursement that arrived alone. It has no gross. */
export function isReimbursement({ kind }) {
  return kind === 'reimbursement';
}

/** Returns true for taxable income without days: a residual, a commercial's fee or anything else. */
export function isOtherIncome(payment) {
  return !isWages(payment) && !isReimbursement(payment);
}

export function isCommercialFee({ kind }) {
  return COMMERCIAL_FEE_KINDS.includes(kind);
}

/** Returns true for pay for the reuse of earlier work: a residual, a holding fee or a use fee. */
export function isReusePay(payment) {
  return payment.kind === 'residual' || isCommercialFee(payment);
}

/** Returns true if `shoot` can earn holding and use fees: a performer's day on a union commercial. */
export function earnsCommercialFees({ contractType, roleType }) {
  return contractType === 'sag_aftra_commercial' && isPerformer(roleType);
}
