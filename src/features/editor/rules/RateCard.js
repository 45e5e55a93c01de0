import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContractChoice } from './ContractChoice';
import { PayRulesSheet } from './PayRulesSheet';
import { describeMissedScale, describeRateResult, summarizePayRules } from './summarizePayRules';
import { RateFields } from '../../../common/rates/RateFields';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { formatMoneyInput } from '../../../domain/money';
import { findSuggestedScaleCents, getAllowedUnits } from '../../../domain/shoots/payTerms';
import { getQuoteContractType } from '../../../domain/shoots/shootDefaults';
import { useStore } from '../../../hooks/useStore';
import { selectRates } from '../../../store/selectors';

export function RateCard({ form, autofill, shoot }) {
  const { t } = useTranslation();
  const rates = useStore(selectRates);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { rateSource } = autofill;
  const role = t(`common.roles.${shoot.roleType}`).toLowerCase();
  const contract = t(`common.contracts.${shoot.contractType}`);
  const result = describeRateResult(shoot);
  const summary = summarizePayRules(shoot);

  function enterContract(contractType) {
    autofill.enterValue('contractType', contractType);
  }

  function handleRateChange() {
    autofill.recordEntry('rate');
    const contractType = getQuoteContractType(form.getValues('rate'), shoot, rates);
    if (contractType !== shoot.contractType) {
      autofill.enterQuoteContract(contractType);
    }
  }

  return (
    <Card style={styles.card}>
      <ContractChoice shoot={shoot} onChange={enterContract} />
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
      <View>
        <Divider />
        <ListRow
          title={result}
          subtitle={summary}
          aria-label={t('payRules.rowLabel', { contract, result, summary })}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <PayRulesSheet
          shoot={shoot}
          onChangeContract={enterContract}
          onChangeOverrides={(overrides) => autofill.enterValue('ruleOverrides', overrides)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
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

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
});
