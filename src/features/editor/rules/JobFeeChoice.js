import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { ChipField } from '../../../components/form/ChipField';
import { formatMoney, formatMoneyInput } from '../../../domain/money';
import { listRateUnits } from '../../../domain/pay/contracts';
import { divideJobFee, needsFeeScope } from '../../../domain/shoots/jobFee';
import { parseRateQuote } from '../../../domain/shoots/rateQuote';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/**
 * Asks whether the flat rate of several new days is for each or for all. Offers such a fee in place
 * of a three-day rate that the contract does not have.
 */
export function JobFeeChoice({ form, shoot }) {
  const { t } = useTranslation();
  const { control } = form;
  const [dates, feeScope] = useWatch({ control, name: ['dates', 'feeScope'] });
  const { rateUnit, rateCents } = shoot;
  const count = dates.length;

  function convertToJobFee() {
    const quote = parseRateQuote(form.getValues('rate'));
    if (quote) {
      form.setValue('rate', formatMoneyInput(quote.rateCents));
    }
    form.setValue('feeScope', 'job');
    form.setValue('rateUnit', 'flat', SET_VALUE_OPTIONS);
  }

  const isNewShoot = shoot.id === undefined;
  if (isNewShoot && rateUnit === 'three_day' && !listRateUnits(shoot).includes(rateUnit)) {
    const action = { label: t('payRules.rate.jobFee.accept'), onPress: convertToJobFee };
    return <Banner tone="primary" message={t('payRules.rate.jobFee.offer')} actions={[action]} />;
  }
  if (!needsFeeScope({ rateUnit, dates })) {
    return null;
  }
  const shares = feeScope === 'job' && rateCents !== null ? divideJobFee(rateCents, count) : null;
  return (
    <ChipField
      control={control}
      name="feeScope"
      label={t('payRules.rate.jobFee.label')}
      hint={
        shares &&
        t('payRules.rate.jobFee.hint', {
          amount: formatMoney(shares[0].rateCents),
          context: rateCents % count === 0 ? undefined : 'uneven',
        })
      }
      options={['day', 'job'].map((value) => ({
        value,
        label: t(`payRules.rate.jobFee.${value}`, { count }),
      }))}
    />
  );
}
