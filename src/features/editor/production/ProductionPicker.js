import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { ProductionSuggestions } from './ProductionSuggestions';
import { Caption } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipScroller } from '../../../components/ChipScroller';
import { TextField } from '../../../components/form/TextField';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { selectNearestProductions } from '../editorSelectors';

const MAX_CHIP_WIDTH = 220;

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

function CopyFromChips({ selectedId, onSelect }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const productions = useStore((state) => selectNearestProductions(state, today));

  function renderChip(production) {
    const { id, title } = production;
    return (
      <View key={id} style={{ maxWidth: MAX_CHIP_WIDTH * fontScale }}>
        <Chip
          label={title}
          aria-label={t('editor.production.copyFromLabel', { title })}
          icon={id === selectedId ? 'checkmark' : 'copy-outline'}
          tone="primary"
          onPress={() => onSelect(production)}
        />
      </View>
    );
  }

  if (productions.length === 0) {
    return null;
  }
  return (
    <ChipScroller>
      <Caption aria-hidden>{t('editor.production.copyFrom')}</Caption>
      {productions.map(renderChip)}
    </ChipScroller>
  );
}
