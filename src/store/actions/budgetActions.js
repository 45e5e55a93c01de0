import { deriveCategoryId, planBudgetCopy } from '../../domain/planning/budget';

/** Creates a category with a derived id, so two devices that add one name create one record. */
export function addBudgetCategory(transaction, fields) {
  let index = 0;
  while (transaction.getRecord('budgetCategories', deriveCategoryId(fields, index))) {
    index += 1;
  }
  return transaction.saveRecord('budgetCategories', {
    ...fields,
    id: deriveCategoryId(fields, index),
  });
}

/** Copies the categories that `month` lacks from the latest earlier month that has a plan. */
export function copyBudget(transaction, month) {
  const { copies } = planBudgetCopy(Object.values(transaction.state.budgetCategories), month);
  for (const fields of copies) {
    transaction.createRecordIfAbsent('budgetCategories', fields);
  }
}
