import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CoordinatesField } from './CoordinatesField';
import { zCustomStudioZone } from '../../api/schemas';
import { DeleteButton } from '../../components/DeleteButton';
import { createDecimalSchema } from '../../components/form/fieldSchemas';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { formatCoordinates } from '../../domain/zone/coordinates';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { i18n } from '../../i18n';
import { createCoordinatesSchema } from '../../shared/zone/coordinatesSchema';
import { selectProfile } from '../../store/selectors';

const DEFAULT_RADIUS_MILES = 30;

const radiusSchema = zCustomStudioZone.shape.radiusMiles;
const customZoneSchema = z.object({
  center: createCoordinatesSchema({ requiredMessage: i18n.t('zone.custom.centerRequired') }),
  radiusMiles: createDecimalSchema(
    radiusSchema,
    i18n.t('zone.custom.invalidRadius', { maxMiles: radiusSchema.maxValue }),
  ),
});

export function CustomZoneSheet({ onClose }) {
  const { t } = useTranslation();
  const { updateProfile } = useActions();
  const savedZone = useStore((state) => selectProfile(state).customStudioZones[0]);
  const form = useForm({
    resolver: zodResolver(customZoneSchema),
    defaultValues: {
      center: savedZone ? formatCoordinates(savedZone) : '',
      radiusMiles: String(savedZone?.radiusMiles ?? DEFAULT_RADIUS_MILES),
    },
  });

  function saveZone({ center, radiusMiles }) {
    const zone = { id: 'custom', name: t('zone.names.custom'), ...center, radiusMiles };
    return updateProfile({ customStudioZones: [zone] });
  }

  const deleteButton = savedZone && (
    <DeleteButton
      label={t('zone.custom.remove')}
      title={t('zone.custom.removeTitle')}
      message={t('zone.custom.removeMessage')}
      confirmLabel={t('zone.custom.removeConfirm')}
      onDelete={() => updateProfile({ customStudioZones: [] })}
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
      onSave={saveZone}
      onClose={onClose}
    >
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
        hint={t('zone.custom.radiusHint')}
        inputMode="decimal"
      />
    </FormSheet>
  );
}
