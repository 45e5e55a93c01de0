import { getContractTerms, isPerformer } from './contracts';

/** The percentages of scale that the low-budget agreements pay, highest first. */
export const BUDGET_TIER_PCTS = [65, 35, 20];

const RULES_BY_TIER_PCT = { 20: { mealPenaltyStepsCents: [2500] } };

export function hasBudgetTiers({ contractType, roleType }) {
  return getContractTerms(contractType).hasBudgetTiers && isPerformer(roleType);
}

/** Returns the shoot's tier, or null if it has none or its contract and role have no tiers. */
export function getBudgetTierPct(shoot) {
  return hasBudgetTiers(shoot) ? (shoot.budgetTierPct ?? null) : null;
}

/** Returns the pay rules in which the shoot's tier differs from its contract. */
export function getBudgetTierRules(shoot) {
  return RULES_BY_TIER_PCT[getBudgetTierPct(shoot)] ?? {};
}
