import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

/** Opens or closes a list's search field. */
export function SearchButton({ label, isOpen, onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isOpen ? 'close' : 'search-outline'}
      label={isOpen ? t('common.closeSearch') : label}
      onPress={onPress}
    />
  );
}
