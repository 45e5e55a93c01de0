import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContractChoice } from './ContractChoice';
import { PayRulesSheet } from './PayRulesSheet';
import { describeMissedScale, describeRateResult, summarizePayRules } from './summarizePayRules';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { getQuoteContractType } from '../../../domain/shoots/shootDefaults';
import { useStore } from '../../../hooks/useStore';
import { RateFields } from '../../../shared/rates/RateFields';
import { selectRates } from '../../../store/selectors';
import { getAllowedUnits } from '../shootForm';

export function RateCard({ form, autofill, shoot }) {
  const { t } = useTranslation();
  const rates = useStore(selectRates);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { rateSource } = autofill;
  const role = t(`common.roles.${shoot.roleType}`).toLowerCase();
  const contract = t(`common.contracts.${shoot.contractType}`);
  const scaleNote = describeMissedScale(rates, shoot);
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
      {scaleNote ? <Banner tone="primary" message={scaleNote} /> : null}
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

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
});
