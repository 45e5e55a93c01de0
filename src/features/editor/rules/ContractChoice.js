import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zContractType } from '../../../api/schemas';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { ChipRow } from '../../../components/ChipRow';
import { getBaseContractType, isContractCached } from '../../../domain/shoots/payTerms';
import { getStateContractType } from '../../../domain/shoots/shootDefaults';
import { useStore } from '../../../hooks/useStore';
import { translateOptions } from '../../../i18n/translateOptions';
import { selectRates } from '../../../store/selectors';
import { spacing } from '../../../theme';

const BASE_CONTRACT_TYPES = ['non_union', 'sag_aftra', 'standard'];

/** Chooses the rules of `shoot`, then their variant, among the contracts on this device. */
export function ContractChoice({ shoot, onChange }) {
  const { t } = useTranslation();
  const rates = useStore(selectRates);
  const { contractType, workState } = shoot;
  const baseType = getBaseContractType(contractType);
  const isCached = (type) => isContractCached(rates, type);
  const variants = zContractType.options
    .filter((type) => getBaseContractType(type) === baseType)
    .filter(isCached);

  function selectBaseType(type) {
    onChange(type === baseType ? contractType : getStateContractType(rates, type, workState));
  }

  return (
    <View style={styles.choice}>
      <ChipGroup
        label={t('payRules.title')}
        options={translateOptions('common.contracts', BASE_CONTRACT_TYPES.filter(isCached))}
        value={baseType}
        onChange={selectBaseType}
      />
      {variants.length > 1 && (
        <ChipRow role="radiogroup" aria-label={t('payRules.variant')}>
          {variants.map((variant) => (
            <Chip
              key={variant}
              role="radio"
              aria-checked={variant === contractType}
              label={t(`payRules.variants.${variant}`)}
              icon={variant === contractType ? 'checkmark' : undefined}
              tone={variant === contractType ? 'primary' : 'neutral'}
              onPress={() => onChange(variant)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { marginVertical: -spacing.xs },
});
