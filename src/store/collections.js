import {
  zAttachment,
  zBudgetCategory,
  zContact,
  zFollowUp,
  zGoal,
  zPaycheck,
  zPaycheckPayment,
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
  paycheckPayments: zPaycheckPayment,
  followUps: zFollowUp,
  wardrobeItems: zWardrobeItem,
  contacts: zContact,
  attachments: zAttachment,
  goals: zGoal,
  budgetCategories: zBudgetCategory,
};

export const COLLECTIONS = Object.keys(RECORD_SCHEMAS);
