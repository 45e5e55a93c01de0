import { dayRules } from './dayRules';
import { paymentRules } from './paymentRules';
import { productionRules } from './productionRules';
import { scheduleRules } from './scheduleRules';

export const review = {
  title: 'Needs a look',
  dismiss: 'It’s right',
  rules: { ...scheduleRules, ...dayRules, ...paymentRules, ...productionRules },
};
