import { multiplyCents } from '../arithmetic';

/** Adds `monthlyCents` to the recurring plans, and sorts them by it, before the lifetime plan. */
export function rankPlans(plans) {
  const recurringPlans = plans
    .filter((plan) => plan.months)
    .map((plan) => ({ ...plan, monthlyCents: multiplyCents(plan.priceCents, [], plan.months) }))
    .sort((first, second) => first.monthlyCents - second.monthlyCents);
  return [...recurringPlans, ...plans.filter((plan) => !plan.months)];
}
