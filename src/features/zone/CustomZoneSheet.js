import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CoordinatesField } from './CoordinatesField';
import { createCoordinatesSchema } from './coordinatesSchema';
import { zCustomStudioZone } from '../../api/schemas';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useConfirm } from '../../components/overlay/ConfirmProvider';
import { useSave } from '../../components/overlay/useSave';
import { parseDecimal } from '../../domain/money';
import { formatCoordinates } from '../../domain/zone/coordinates';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { i18n } from '../../i18n';
import { selectProfile } from '../../store/selectors';

const DEFAULT_RADIUS_MILES = 30;

const radiusSchema = zCustomStudioZone.shape.radiusMiles;
const customZoneSchema = z.object({
  center: createCoordinatesSchema({ requiredMessage: i18n.t('zone.custom.centerRequired') }),
  radiusMiles: z
    .string()
    .transform((text) => parseDecimal(text))
    .refine(
      (radiusMiles) => radiusSchema.safeParse(radiusMiles).success,
      i18n.t('zone.custom.invalidRadius', { maxMiles: radiusSchema.maxValue }),
    ),
});

export function CustomZoneSheet({ onClose }) {
  const { t } = useTranslation();
  const { updateProfile } = useActions();
  const saveChange = useSave();
  const confirmAction = useConfirm();
  const savedZone = useStore((state) => selectProfile(state).customStudioZone);
  const form = useForm({
    resolver: zodResolver(customZoneSchema),
    defaultValues: {
      center: savedZone ? formatCoordinates(savedZone) : '',
      radiusMiles: String(savedZone?.radiusMiles ?? DEFAULT_RADIUS_MILES),
    },
  });

  function saveZone({ center, radiusMiles }) {
    return updateProfile({ customStudioZone: { ...center, radiusMiles } });
  }

  async function removeZone() {
    const isConfirmed = await confirmAction({
      title: t('zone.custom.removeTitle'),
      message: t('zone.custom.removeMessage'),
      confirmLabel: t('zone.custom.removeConfirm'),
    });
    if (isConfirmed && (await saveChange(() => updateProfile({ customStudioZone: null })))) {
      onClose();
    }
  }

  return (
    <FormSheet
      title={t('zone.custom.title')}
      subtitle={t('zone.custom.subtitle')}
      form={form}
      saveLabel={t('zone.custom.save')}
      secondaryAction={
        savedZone && (
          <Button variant="danger" label={t('zone.custom.remove')} onPress={removeZone} />
        )
      }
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
        keyboardType="decimal-pad"
      />
    </FormSheet>
  );
}
