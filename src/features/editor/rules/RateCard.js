import { useTranslation } from 'react-i18next';

import { describeMissedScale } from './summarizePayRules';
import { RateFields } from '../../../common/rates/RateFields';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { formatMoneyInput } from '../../../domain/money';
import { findSuggestedScaleCents, getAllowedUnits } from '../../../domain/shoots/payTerms';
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
    if (contractType !== shoot.contractType) {
      autofill.enterQuoteContract(contractType);
    }
  }

  return (
    <Card>
      <RateFields
        form={form}
        allowedUnits={getAllowedUnits(shoot)}
        hint={rateSource && t(`editor.rate.sources.${rateSource}`, { role })}
        onChange={handleRateChange}
      />
      <ScaleBanner
        shoot={shoot}
        onUseScale={(cents) => autofill.enterValue('rate', formatMoneyInput(cents))}
      />
    </Card>
  );
}

/** Warns of a rate below union scale, and offers to replace it with scale. */
function ScaleBanner({ shoot, onUseScale }) {
  const { t } = useTranslation();
  const rates = useStore(selectRates);
  const message = describeMissedScale(rates, shoot);
  if (message === null) {
    return null;
  }
  const scaleCents = findSuggestedScaleCents(rates, shoot);
  const action = { label: t('editor.rate.useScale'), onPress: () => onUseScale(scaleCents) };
  return <Banner tone="primary" message={message} actions={scaleCents !== null && [action]} />;
}
