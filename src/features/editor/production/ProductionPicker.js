import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CopyFromChips } from './CopyFromChips';
import { ProductionSuggestions } from './ProductionSuggestions';
import { TextField } from '../../../components/form/TextField';

/** The title field. Shows suggestions during a search, and otherwise recent productions to copy. */
export function ProductionPicker({ control, autofill, isNew }) {
  const { t } = useTranslation();
  const title = useWatch({ control, name: 'production.title' });
  const [isSearching, setIsSearching] = useState(false);
  const hasQuery = isSearching && title.trim() !== '';

  function handleChangeText() {
    setIsSearching(true);
    autofill.recordEntry('production.title');
  }

  function endSearch() {
    setIsSearching(false);
    Keyboard.dismiss();
  }

  function copyProduction(production) {
    autofill.enterValue('production.title', production.title);
    endSearch();
  }

  function selectCredit(credit) {
    autofill.selectCredit(credit);
    endSearch();
  }

  return (
    <>
      <TextField
        control={control}
        name="production.title"
        label={t('editor.production.title')}
        placeholder={t('editor.production.titlePlaceholder')}
        icon="search-outline"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={handleChangeText}
        onSubmitEditing={endSearch}
      />
      {hasQuery && (
        <ProductionSuggestions
          query={title.trim()}
          onSelectProduction={copyProduction}
          onSelectCredit={selectCredit}
        />
      )}
      {isNew && !hasQuery && (
        <CopyFromChips selectedId={autofill.production?.id} onSelect={copyProduction} />
      )}
    </>
  );
}
