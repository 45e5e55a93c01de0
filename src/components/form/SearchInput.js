import { useTranslation } from 'react-i18next';

import { Input } from './Input';
import { InputButton } from './InputButton';

export function SearchInput({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const clearButton = (
    <InputButton
      icon="close-circle"
      label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={value === '' ? null : clearButton}
      {...inputProps}
    />
  );
}
