import { createMoneySchema } from '../../components/form/fieldSchemas';
import { i18n } from '../../i18n';

export const expenseAmountSchema = createMoneySchema({
  requiredMessage: i18n.t('common.validation.amountRequired'),
  allowsNegative: true,
}).refine((cents) => cents > 0, i18n.t('common.validation.amountNotPositive'));
