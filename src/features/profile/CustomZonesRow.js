import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomZoneSheet } from '../../common/zone/CustomZoneSheet';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { RowGroup } from '../../components/RowGroup';
import { SheetRow } from '../../components/SheetRow';
import { useStore } from '../../hooks/useStore';
import { joinDetails } from '../../i18n/joinDetails';
import { selectCustomZones } from '../../store/selectors';

/** Profile's row for the actor's own studio zones. */
export function CustomZonesRow() {
  const { t } = useTranslation();
  const zones = useStore(selectCustomZones);
  return (
    <SheetRow
      icon="map-outline"
      title={t('zone.custom.listTitle')}
      subtitle={joinDetails(zones.map(({ name }) => name)) || t('zone.custom.emptyHint')}
      maxSubtitleLines={1}
      renderSheet={(closeSheet) => <ZoneListSheet zones={zones} onClose={closeSheet} />}
    />
  );
}

function ZoneListSheet({ zones, onClose }) {
  const { t } = useTranslation();
  const [isFirstZone] = useState(zones.length === 0);
  const [formProps, setFormProps] = useState(null);

  if (isFirstZone) {
    return <CustomZoneSheet onClose={onClose} />;
  }
  if (formProps) {
    return <CustomZoneSheet {...formProps} onClose={() => setFormProps(null)} />;
  }
  return (
    <Sheet
      title={t('zone.custom.listTitle')}
      subtitle={t('zone.custom.listHint')}
      onClose={onClose}
    >
      {zones.length > 0 && (
        <RowGroup>
          {zones.map((zone) => (
            <ListRow
              key={zone.id}
              title={zone.name}
              subtitle={t('zone.custom.radiusCaption', { miles: zone.radiusMiles })}
              hasChevron
              onPress={() => setFormProps({ zone })}
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('zone.custom.add')}
        onPress={() => setFormProps({ zone: null })}
      />
    </Sheet>
  );
}
