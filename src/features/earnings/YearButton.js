import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OptionSheet } from '../../components/overlay/OptionSheet';
import { TextButton } from '../../components/TextButton';

/** A header's choice among `years`. Hidden when there is only one. */
export function YearButton({ years, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  if (years.length <= 1) {
    return null;
  }
  return (
    <>
      <TextButton
        icon="caret-down"
        label={String(value)}
        aria-label={t('earnings.yearButton', { year: value })}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('expenses.year')}
          options={years.map((year) => ({ value: year, label: String(year) }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexDirection: 'row-reverse' } });
