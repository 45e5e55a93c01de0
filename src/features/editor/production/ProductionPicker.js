import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ProductionSuggestions } from './ProductionSuggestions';
import { Caption } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipScroller } from '../../../components/ChipScroller';
import { InputButton } from '../../../components/form/InputButton';
import { TextField } from '../../../components/form/TextField';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { selectNearestProductions } from '../editorSelectors';

const MAX_CHIP_WIDTH = 220;

/** Returns the text that turned `previousText` into `text`, added at one end or in its place. */
function getInsertedText(previousText, text) {
  if (text.startsWith(previousText)) {
    return text.slice(previousText.length);
  }
  return text.endsWith(previousText) ? text.slice(0, -previousText.length) : text;
}

/**
 * The title field. Shows suggestions during a search, and otherwise recent productions to copy.
 * @param {{ paste?: object }} props The result of `useMessagePaste`, for a new shoot.
 */
export function ProductionPicker({ form, autofill, paste }) {
  const { t } = useTranslation();
  const { control } = form;
  const title = useWatch({ control, name: 'production.title' });
  const [isSearching, setIsSearching] = useState(false);
  const hasQuery = isSearching && title.trim() !== '';
  const canCopy = paste && !hasQuery && (paste.message === null || title === '');

  function handleChangeText(text) {
    const insertedText = getInsertedText(title, text).trim();
    const isBulkInsert = text.length > title.length + 1;
    if (isBulkInsert && paste?.isMessage(insertedText)) {
      form.setValue('production.title', title, { shouldDirty: true });
      setIsSearching(false);
      paste.pasteMessage(insertedText);
    } else {
      setIsSearching(true);
      autofill.enterValue('production.title', text.replaceAll('\n', ' '));
    }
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
        // A single-line input would remove the line breaks of a pasted message.
        multiline
        // A phone's input grows with its text, and `rows` would hide the rest of a long title.
        rows={Platform.select({ web: 1 })}
        submitBehavior="blurAndSubmit"
        // React Native for Web reads this older name of `submitBehavior`.
        blurOnSubmit
        style={styles.title}
        trailing={
          paste?.message && (
            <InputButton
              icon="clipboard-outline"
              label={t('editor.paste.again')}
              onPress={paste.pasteClipboard}
            />
          )
        }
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
      {canCopy && <CopyFromChips selectedId={autofill.production?.id} onSelect={copyProduction} />}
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
          icon={id === selectedId ? 'checkmark' : undefined}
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

const styles = StyleSheet.create({
  title: { minHeight: 0, alignSelf: 'center', textAlignVertical: 'center' },
});
