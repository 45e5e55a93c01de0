import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InteractiveZoneMap } from './mapView/InteractiveZoneMap';
import { PinActions } from './PinActions';
import { usePinEditor } from './usePinEditor';
import { useZoneScene } from './useZoneScene';
import { ZoneSummary } from './ZoneSummary';
import { useRetainedSelector } from '../../common/forms/useRecordForm';
import { NotFoundScreen } from '../../common/navigation/NotFoundScreen';
import { ProLockedState } from '../../common/subscription/ProLockedState';
import { useProAccess } from '../../common/subscription/useProAccess';
import { CustomZoneSheet } from '../../common/zone/CustomZoneSheet';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useLayoutSize } from '../../components/layout/useLayoutSize';
import { useSave } from '../../components/overlay/useSave';
import { useTheme } from '../../context/ThemeContext';
import { calculateZoneFields } from '../../domain/zone/studioZone';
import { formatMilesOutside, getZoneStatus, hasMileageRate } from '../../domain/zone/zoneStatus';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { selectCustomZones, selectDay } from '../../store/selectors';
import { radius, shadows, sizes, spacing } from '../../theme';

export function ZoneScreen({ shootId }) {
  const day = useRetainedSelector((state) => selectDay(state, shootId));
  return day ? <DayZone day={day} /> : <NotFoundScreen />;
}

function DayZone({ day }) {
  const { t } = useTranslation();
  const { hasPro } = useProAccess({ promptsOnOpen: true });
  const { size, handleLayout } = useLayoutSize();
  const [selectedZoneId, setSelectedZoneId] = useState(null);
  const [sheetProps, setSheetProps] = useState(null);
  const editor = usePinEditor(day.shoot);
  const { zones, zone, scene } = useZoneScene(editor.shoot, selectedZoneId);
  const isCustomZone = useStore(selectCustomZones).includes(zone);
  const status = getZoneStatus(editor.shoot);
  const getZoneName = ({ id, name }) => name ?? t([`zone.names.${id}`, 'zone.title']);
  // A new key resets the camera, so a saved pin or another zone is fitted again.
  const cameraKey = JSON.stringify([day.shoot.lat, day.shoot.lng, scene.origin, zone]);

  return (
    <Screen>
      <ScreenHeader
        title={t('zone.title')}
        subtitle={zone && t('zone.subtitle', { name: getZoneName(zone), count: zone.radiusMiles })}
        action={
          isCustomZone && (
            <IconButton
              icon="options-outline"
              label={t('zone.custom.edit')}
              onPress={() => setSheetProps({ zone })}
            />
          )
        }
      />
      <View testID="map-area" onLayout={handleLayout} style={styles.mapArea}>
        {hasPro && size && (
          <InteractiveZoneMap key={cameraKey} scene={scene} size={size} onTap={editor.moveDraft} />
        )}
        {!hasPro && (
          <ScrollView contentContainerStyle={styles.locked}>
            <ProLockedState title={t('zone.locked.title')} message={t('zone.locked.message')} />
          </ScrollView>
        )}
      </View>
      <ZonePanel>
        <ZoneSummary shoot={editor.shoot} savedDay={day} hasMap={hasPro} />
        {!editor.isEditing && <OutdatedDistanceBanner shoot={day.shoot} zones={zones} />}
        {status === 'no_coordinates' && hasPro && (
          <ChipGroup
            label={t('zone.title')}
            options={zones.map((option) => ({ value: option.id, label: getZoneName(option) }))}
            value={zone.id}
            onChange={setSelectedZoneId}
          />
        )}
        {status === 'no_zone' && hasMileageRate(day.shoot) && !editor.isEditing && (
          <Button label={t('zone.custom.action')} onPress={() => setSheetProps({ zone: null })} />
        )}
        <PinActions editor={editor} hasMap={hasPro} />
      </ZonePanel>
      {sheetProps && <CustomZoneSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}

/** The panel under the map. It scrolls when large text or a small screen leaves too little room. */
function ZonePanel({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <ScrollView alwaysBounceVertical={false}>
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

/**
 * Offers to update the stored distance of `shoot` if `zones` give a different one. That happens when
 * the zones change after the day is paid, or while another device sets its pin.
 */
function OutdatedDistanceBanner({ shoot, zones }) {
  const { t } = useTranslation();
  const { measureShootDistance } = useActions();
  const saveChange = useSave();
  const measuredShoot = { ...shoot, ...calculateZoneFields(shoot, zones) };
  if (measuredShoot.milesOutside === shoot.milesOutside) {
    return null;
  }

  const updateDistance = () =>
    saveChange(() => measureShootDistance(shoot.id), t('zone.outdated.updated'));
  return (
    <Banner
      message={t(`zone.outdated.${getZoneStatus(measuredShoot)}`, {
        miles: formatMilesOutside(measuredShoot),
      })}
      actions={[{ label: t('zone.outdated.update'), onPress: updateDistance }]}
    />
  );
}

const styles = StyleSheet.create({
  mapArea: { flex: 1, minHeight: 120 },
  locked: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  panel: {
    ...shadows.floating,
    maxHeight: '55%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
  },
});
