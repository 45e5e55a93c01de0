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
import { formatCoordinates } from '../../domain/zone/coordinates';

/** A text field for typed, pasted or current coordinates: see `createCoordinatesSchema`. */
export function CoordinatesField({ control, name, label, hint, onChange }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  const { field } = useController({ control, name });

  function changeText(text) {
    field.onChange(text);
    onChange?.(text);
  }

  const { locateDevice, isLocating, failure } = useCurrentLocation((coordinates) =>
    changeText(formatCoordinates(coordinates)),
  );

  async function pasteCoordinates() {
    const text = await clipboard.readText().catch(() => '');
    if (text) {
      changeText(text.trim());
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
      <TextButton
        icon="locate-outline"
        label={t('zone.location.action')}
        aria-busy={isLocating}
        isDisabled={isLocating}
        onPress={locateDevice}
        style={styles.locateButton}
      />
      {failure ? <LocationFailureBanner failure={failure} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  locateButton: { alignSelf: 'flex-start' },
});
