/**
 * Returns the received checks dated in `period`. It calculates no pay for other periods.
 * @param {object[]} payments Dated payments.
 * @param {number | string} period A year or a 'YYYY-MM' month.
 */
export function listReceivedChecks(payments, ledger, period) {
  return payments
    .filter(({ receivedDate }) => receivedDate.startsWith(`${period}-`))
    .map((payment) => ledger.getCheck(payment));
}

/**
 * Divides a ReceivedCheck into `{ check, day, grossCents, receivedCents, reimbursedCents }` for each
 * of its days. Income without a day is one share whose `day` is null.
 */
export function listCheckShares(check) {
  const allocations = check.allocations.length > 0 ? check.allocations : [{ ...check, day: null }];
  return allocations.map(({ day, grossCents, receivedCents, reimbursedCents }) => ({
    check,
    day,
    grossCents,
    receivedCents,
    reimbursedCents,
  }));
}
