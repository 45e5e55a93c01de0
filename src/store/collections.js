import {
  zAttachment,
  zBudgetCategory,
  zContact,
  zExpense,
  zFollowUp,
  zGoal,
  zPaycheck,
  zPayment,
  zProduction,
  zProfile,
  zShoot,
  zWardrobeItem,
} from '../api/schemas';

export const RECORD_SCHEMAS = {
  profiles: zProfile,
  productions: zProduction,
  shoots: zShoot,
  paychecks: zPaycheck,
  payments: zPayment,
  expenses: zExpense,
  followUps: zFollowUp,
  wardrobeItems: zWardrobeItem,
  contacts: zContact,
  attachments: zAttachment,
  goals: zGoal,
  budgetCategories: zBudgetCategory,
};

export const COLLECTIONS = Object.keys(RECORD_SCHEMAS);
