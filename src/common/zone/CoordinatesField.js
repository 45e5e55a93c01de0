import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LocationFailureBanner } from './LocationFailureBanner';
import { useCurrentLocation } from './useCurrentLocation';
import { InputButton } from '../../components/form/InputButton';
import { TextField } from '../../components/form/TextField';
import { useToast } from '../../components/overlay/ToastProvider';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { formatCoordinates, parseCoordinates } from '../../domain/zone/coordinates';
import { findMapLink } from '../../domain/zone/mapLink';
import { spacing } from '../../theme';

/** A text field for typed, pasted or current coordinates: see `createCoordinatesSchema`. */
export function CoordinatesField({ control, name, label, hint, onChange }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  const { field } = useController({ control, name });
  const [replacement, setReplacement] = useState(null);
  const canUndo = replacement?.to === field.value && replacement.from !== field.value;

  function changeText(text) {
    field.onChange(text);
    onChange?.(text);
  }

  function replaceText(text) {
    // After several replacements in a row, an undo restores the text from before the first.
    setReplacement({ from: canUndo ? replacement.from : field.value, to: text });
    changeText(text);
  }

  const { locateDevice, isLocating, failure } = useCurrentLocation((coordinates) =>
    replaceText(formatCoordinates(coordinates)),
  );

  async function pasteCoordinates() {
    const text = await clipboard.readText().catch(() => '');
    if (text) {
      // A map link is replaced by its coordinates, because the field is too narrow to show a URL.
      const coordinates = findMapLink(text) && parseCoordinates(text).coordinates;
      replaceText(coordinates ? formatCoordinates(coordinates) : text.trim());
    } else {
      showToast(t('zone.coordinates.nothingToPaste'), 'error');
    }
  }

  return (
    <View>
      <TextField
        control={control}
        name={name}
        label={label ?? t('zone.coordinates.label')}
        hint={hint ?? t('zone.coordinates.hint')}
        placeholder={t('zone.coordinates.placeholder')}
        icon="navigate-outline"
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={onChange}
        trailing={
          <InputButton
            icon="clipboard-outline"
            label={t('zone.coordinates.paste')}
            onPress={pasteCoordinates}
          />
        }
      />
      <View style={styles.actions}>
        <TextButton
          icon="locate-outline"
          label={t('zone.location.action')}
          aria-busy={isLocating}
          isDisabled={isLocating}
          onPress={locateDevice}
        />
        {canUndo && (
          <TextButton
            icon="arrow-undo-outline"
            label={t('zone.undo')}
            onPress={() => changeText(replacement.from)}
          />
        )}
      </View>
      {failure ? <LocationFailureBanner failure={failure} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl },
});
