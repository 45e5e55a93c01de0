import { useTranslation } from 'react-i18next';

import { JobFeeChoice } from './JobFeeChoice';
import { ScaleChoice } from './ScaleChoice';
import { RateFields } from '../../../common/rates/RateFields';
import { Card } from '../../../components/Card';
import { formatMoneyInput } from '../../../domain/money';
import { isUnionContract } from '../../../domain/pay/contracts';
import { findSuggestedScaleCents, getAllowedUnits } from '../../../domain/shoots/payTerms';
import { getScaleUnit } from '../../../domain/shoots/rateQuote';
import { getQuoteContractType } from '../../../domain/shoots/shootDefaults';
import { useStore } from '../../../hooks/useStore';
import { selectRates } from '../../../store/selectors';

export function RateCard({ form, autofill, shoot }) {
  const { t } = useTranslation();
  const rates = useStore(selectRates);
  const { rateSource } = autofill;
  const role = t(`common.roles.${shoot.roleType}`).toLowerCase();

  function handleRateChange() {
    autofill.recordEntry('rate');
    const contractType = getQuoteContractType(form.getValues('rate'), shoot, rates);
    if (contractType === shoot.contractType) {
      return;
    }
    if (isUnionContract(contractType)) {
      autofill.enterValue('contractType', contractType);
    } else {
      autofill.enterQuoteContract(contractType);
    }
  }

  return (
    <Card>
      <RateFields
        form={form}
        allowedUnits={getAllowedUnits(shoot)}
        scaleCents={findSuggestedScaleCents(rates, { ...shoot, ...getScaleUnit(shoot) })}
        hint={rateSource && t(`editor.rate.sources.${rateSource}`, { role })}
        onChange={handleRateChange}
      />
      <JobFeeChoice form={form} shoot={shoot} />
      <ScaleChoice
        shoot={shoot}
        onChangeTier={(tierPct) => autofill.enterValue('budgetTierPct', tierPct)}
        onChangeRate={(cents) => autofill.enterValue('rate', formatMoneyInput(cents))}
      />
    </Card>
  );
}
