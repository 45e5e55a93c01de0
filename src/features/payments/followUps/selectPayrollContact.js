/** Returns a payroll contact of the production that has an email address, or null. */
export function selectPayrollContact(state, productionId) {
  const isMatch = ({ category, email, productionIds }) =>
    category === 'payroll' && email !== null && productionIds.includes(productionId);
  return Object.values(state.contacts).find(isMatch) ?? null;
}
