import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zRateUnit } from '../../api/schemas';
import { ChipGroup } from '../../components/ChipGroup';
import { MoneyField } from '../../components/form/MoneyField';
import { useIsStacked } from '../../components/layout/useIsStacked';
import { translateOptions } from '../../i18n/translateOptions';
import { spacing } from '../../theme';

/** @param {{ rateSource: ?string }} props Where an auto-loaded rate came from; null when typed. */
export function RateFields({ control, rateSource, onChange }) {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const roleType = useWatch({ control, name: 'roleType' });
  const { field: unitField } = useController({ control, name: 'rateUnit' });
  const role = t(`common.roles.${roleType}`).toLowerCase();

  function changeUnit(rateUnit) {
    if (rateUnit === unitField.value) {
      return;
    }
    unitField.onChange(rateUnit);
    onChange();
  }

  const unitChoice = (
    <View style={styles.units}>
      <ChipGroup
        label={t('shoots.rate.unitLabel')}
        options={translateOptions('shoots.rate.units', zRateUnit.options)}
        value={unitField.value}
        onChange={changeUnit}
      />
    </View>
  );

  return (
    <>
      <MoneyField
        control={control}
        name="rate"
        label={t('shoots.rate.label')}
        hint={rateSource && t(`shoots.rate.sources.${rateSource}`, { role })}
        trailing={!isStacked && unitChoice}
        onChangeText={onChange}
      />
      {isStacked && unitChoice}
    </>
  );
}

const styles = StyleSheet.create({
  units: { paddingRight: spacing.xs + spacing.xxs },
});
