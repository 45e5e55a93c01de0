import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CoordinatesField } from '../../common/zone/CoordinatesField';
import {
  createCoordinatesSchema,
  formatCoordinatesInput,
} from '../../common/zone/coordinatesSchema';
import { FormSheet } from '../../components/form/FormSheet';

const pinSchema = z.object({ coordinates: createCoordinatesSchema() });

/** Takes typed or pasted coordinates for a shoot. An empty field removes the pin. */
export function PinSheet({ shoot, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(pinSchema),
    defaultValues: { coordinates: formatCoordinatesInput(shoot) },
  });
  return (
    <FormSheet
      title={t('zone.pin.sheetTitle')}
      subtitle={shoot.locationLabel}
      form={form}
      onSave={({ coordinates }) => onSave(coordinates)}
      onClose={onClose}
    >
      <CoordinatesField control={form.control} name="coordinates" />
    </FormSheet>
  );
}
