import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PinSheet } from './PinSheet';
import { LocationFailureBanner } from '../../common/zone/LocationFailureBanner';
import { useCurrentLocation } from '../../common/zone/useCurrentLocation';
import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EqualRow } from '../../components/layout/EqualRow';
import { useSave } from '../../components/overlay/useSave';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme';

/** The ways to set a shoot's coordinates. `editor` is the result of `usePinEditor`. */
export function PinActions({ editor, hasMap }) {
  const { t } = useTranslation();
  const saveChange = useSave();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { shoot, draft, isEditing, startEditing, stopEditing, saveCoordinates } = editor;
  const savePin = (coordinates) =>
    saveChange(() => saveCoordinates(coordinates), t('zone.pin.saved'));
  const { locateDevice, isLocating, failure } = useCurrentLocation(savePin);
  const openSheet = () => setIsSheetOpen(true);

  return (
    <>
      {failure && !isEditing ? <LocationFailureBanner failure={failure} /> : null}
      {editor.canUndo && !isEditing && (
        <HintRow
          hint={t(shoot.lat === null ? 'zone.pin.removed' : 'zone.pin.undoHint')}
          icon="arrow-undo-outline"
          label={t('zone.undo')}
          onPress={() => saveChange(editor.undoMove, t('zone.pin.undone'))}
        />
      )}
      {isEditing ? (
        <>
          <HintRow hint={t('zone.pin.moveHint')} label={t('zone.pin.type')} onPress={openSheet} />
          <EqualRow>
            <Button variant="secondary" label={t('common.cancel')} onPress={stopEditing} />
            <Button label={t('zone.pin.save')} isDisabled={!draft} onPress={() => savePin(draft)} />
          </EqualRow>
        </>
      ) : (
        <EqualRow>
          <Button
            variant="secondary"
            icon="locate-outline"
            label={t('zone.location.action')}
            isLoading={isLocating}
            onPress={locateDevice}
          />
          {hasMap && shoot.inZone !== null ? (
            <Button
              variant="secondary"
              icon="location-outline"
              label={t('zone.pin.move')}
              onPress={startEditing}
            />
          ) : (
            <Button
              variant="secondary"
              icon="create-outline"
              label={t('zone.pin.type')}
              onPress={openSheet}
            />
          )}
        </EqualRow>
      )}
      {isSheetOpen && (
        <PinSheet
          shoot={editor.savedShoot}
          draft={draft}
          onSave={editor.saveEdit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function HintRow({ hint, ...buttonProps }) {
  return (
    <View style={styles.hintRow}>
      <Caption style={styles.hint}>{hint}</Caption>
      <TextButton {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  hintRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  hint: { flex: 1, paddingVertical: spacing.md },
});
