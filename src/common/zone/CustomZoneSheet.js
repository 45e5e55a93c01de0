import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CoordinatesField } from './CoordinatesField';
import { createCoordinatesSchema } from './coordinatesSchema';
import { zCustomStudioZone, zProfile } from '../../api/schemas';
import { Banner } from '../../components/Banner';
import { DeleteButton } from '../../components/DeleteButton';
import { createDecimalSchema, createTextSchema } from '../../components/form/fieldSchemas';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/overlay/Sheet';
import { getMaxItemCount } from '../../domain/limits';
import { normalizeText } from '../../domain/text';
import { formatCoordinates } from '../../domain/zone/coordinates';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { i18n } from '../../i18n';
import { selectCustomZones } from '../../store/selectors';

const DEFAULT_RADIUS_MILES = 30;
const MAX_ZONE_COUNT = getMaxItemCount(zProfile.shape.customStudioZones);

function isNameUsed(name, zones) {
  return zones.some((zone) => normalizeText(zone.name) === normalizeText(name));
}

/** "Your zone", then "Your zone 2" */
function findUnusedName(zones) {
  let name = i18n.t('zone.custom.defaultName');
  for (let number = 2; isNameUsed(name, zones); number += 1) {
    name = i18n.t('zone.custom.numberedName', { number });
  }
  return name;
}

function createZoneSchema(otherZones) {
  const radiusSchema = zCustomStudioZone.shape.radiusMiles;
  return z.object({
    name: createTextSchema()
      .refine((name) => !isNameUsed(name, otherZones), i18n.t('zone.custom.duplicateName'))
      .transform((name) => name || findUnusedName(otherZones)),
    center: createCoordinatesSchema({ requiredMessage: i18n.t('zone.custom.centerRequired') }),
    radiusMiles: createDecimalSchema(
      radiusSchema,
      i18n.t('zone.custom.invalidRadius', { maxMiles: radiusSchema.maxValue }),
    ),
  });
}

/** Edits `zone`, or adds a zone when it is null. */
export function CustomZoneSheet({ zone = null, onClose }) {
  const { t } = useTranslation();
  const zones = useStore(selectCustomZones);
  // Read once, so that the sheet does not change between a save and its closing.
  const [otherZones] = useState(() => zones.filter(({ id }) => id !== zone?.id));

  if (!zone && otherZones.length >= MAX_ZONE_COUNT) {
    return (
      <Sheet title={t('zone.custom.title')} onClose={onClose}>
        <Banner message={t('zone.custom.limit', { maxCount: MAX_ZONE_COUNT })} />
      </Sheet>
    );
  }
  return <ZoneFormSheet zone={zone} otherZones={otherZones} onClose={onClose} />;
}

function ZoneFormSheet({ zone, otherZones, onClose }) {
  const { t } = useTranslation();
  const { saveCustomZone, deleteCustomZone } = useActions();
  const form = useForm({
    resolver: zodResolver(createZoneSchema(otherZones)),
    defaultValues: {
      name: zone?.name ?? '',
      center: zone ? formatCoordinates(zone) : '',
      radiusMiles: String(zone?.radiusMiles ?? DEFAULT_RADIUS_MILES),
    },
  });

  const deleteButton = zone && (
    <DeleteButton
      label={t('zone.custom.remove')}
      title={t('zone.custom.removeTitle', { name: zone.name })}
      message={t('zone.custom.effect')}
      confirmLabel={t('zone.custom.removeConfirm')}
      onDelete={() => deleteCustomZone(zone.id)}
      onDeleted={onClose}
    />
  );

  return (
    <FormSheet
      title={t('zone.custom.title')}
      subtitle={t('zone.custom.subtitle')}
      form={form}
      saveLabel={t('zone.custom.save')}
      secondaryAction={deleteButton}
      onSave={({ center, ...fields }) => saveCustomZone({ ...fields, ...center }, zone)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('zone.custom.name')}
        placeholder={findUnusedName(otherZones)}
        autoCapitalize="words"
        autoComplete="off"
      />
      <CoordinatesField
        control={form.control}
        name="center"
        label={t('zone.custom.center')}
        hint={t('zone.custom.centerHint')}
      />
      <TextField
        control={form.control}
        name="radiusMiles"
        label={t('zone.custom.radius')}
        hint={t('zone.custom.effect')}
        inputMode="decimal"
      />
    </FormSheet>
  );
}
