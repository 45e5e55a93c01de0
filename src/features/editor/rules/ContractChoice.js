import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zContractType } from '../../../api/schemas';
import { AppText, Caption } from '../../../components/AppText';
import { Field } from '../../../components/form/Field';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { getBaseContractType, isContractCached } from '../../../domain/shoots/payTerms';
import { getStateContractType } from '../../../domain/shoots/shootDefaults';
import { useStore } from '../../../hooks/useStore';
import { selectRates } from '../../../store/selectors';
import { sizes, spacing } from '../../../theme';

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

  const variantGroup = variants.length > 1 && (
    <View role="radiogroup" aria-label={t('payRules.variant')} style={styles.variants}>
      {variants.map((variant) => (
        <ContractOption
          key={variant}
          label={t(`payRules.variants.${variant}`)}
          hint={t(`payRules.variantHints.${variant}`)}
          isSelected={variant === contractType}
          onPress={() => onChange(variant)}
        />
      ))}
    </View>
  );

  return (
    <Field label={t('payRules.title')}>
      <View role="radiogroup" aria-label={t('payRules.title')}>
        {BASE_CONTRACT_TYPES.filter(isCached).map((type) => (
          <Fragment key={type}>
            <ContractOption
              label={t(`common.contracts.${type}`)}
              hint={t(`payRules.contractHints.${type}`)}
              isSelected={type === baseType}
              onPress={() => selectBaseType(type)}
            />
            {type === baseType && variantGroup}
          </Fragment>
        ))}
      </View>
    </Field>
  );
}

function ContractOption({ label, hint, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.option}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
      />
      <View style={styles.text}>
        <AppText variant={isSelected ? 'bodyStrong' : 'body'}>{label}</AppText>
        <Caption>{hint}</Caption>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  variants: { paddingLeft: spacing.xxl + spacing.sm },
});
