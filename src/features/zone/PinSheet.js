import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRecordForm } from '../../common/forms/useRecordForm';
import { CoordinatesField } from '../../common/zone/CoordinatesField';
import {
  createCoordinatesSchema,
  formatCoordinatesInput,
} from '../../common/zone/coordinatesSchema';
import { FormSheet } from '../../components/form/FormSheet';

const pinSchema = z.object({ coordinates: createCoordinatesSchema() });

/** Edits the coordinates of `shoot`, starting from any `draft` pin. An empty field removes the pin. */
export function PinSheet({ shoot, draft, onSave, onClose }) {
  const { t } = useTranslation();
  const { form, buildEdit } = useRecordForm('shoots', shoot, {
    schema: pinSchema,
    getValues: () => ({ coordinates: formatCoordinatesInput(draft ?? shoot) }),
  });
  return (
    <FormSheet
      title={t('zone.pin.sheetTitle')}
      subtitle={shoot.locationLabel}
      form={form}
      onSave={({ coordinates }) => onSave(buildEdit(coordinates))}
      onClose={onClose}
    >
      <CoordinatesField control={form.control} name="coordinates" />
    </FormSheet>
  );
}
