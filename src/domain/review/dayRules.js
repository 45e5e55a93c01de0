import { findConsecutiveEmployment } from './consecutiveEmployment';
import { findDuplicateBumps, findDuplicateDays } from './duplicateRules';
import { findUndividedJobFee } from './jobFeeRules';
import { findMissingPay } from './missingPayRules';
import { findDuplicateReimbursements, findReimbursementLines } from './reimbursementRules';
import { findStaleDayType, findStaleForcedCall, findStaleOverrides } from './stalePayRules';

/** Each rule takes `(day, context)`: see reviewItems.js. */
export const DAY_RULES = [
  findDuplicateDays,
  findDuplicateBumps,
  findStaleForcedCall,
  findStaleDayType,
  findStaleOverrides,
  findMissingPay,
  findConsecutiveEmployment,
  findUndividedJobFee,
  findReimbursementLines,
  findDuplicateReimbursements,
];
