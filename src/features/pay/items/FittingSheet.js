import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftActionButton } from './DraftActionButton';
import { fittingSchema } from './itemSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { EqualRow } from '../../../components/layout/EqualRow';
import { splitDuration } from '../../../domain/dateFormat';
import { formatDuration } from '../../../shared/pay/formatDuration';

const FIELD_NAMES = ['hours', 'minutes'];

export function FittingSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const { fittingMinutes, payRules } = draft.shoot;
  const { hours, minutes } = splitDuration(fittingMinutes || payRules.fittingMinimumMinutes);
  const form = useForm({
    resolver: zodResolver(fittingSchema),
    defaultValues: { hours: String(hours), minutes: String(minutes) },
  });

  function changeFitting(changes) {
    draft.recalculateLine('fitting', changes);
  }

  const removeButton = fittingMinutes > 0 && (
    <DraftActionButton
      variant="danger"
      label={t('pay.lineEditor.remove')}
      onAction={() => changeFitting({ fittingMinutes: 0 })}
      onClose={onClose}
    />
  );

  return (
    <FormSheet
      title={t('pay.fitting.title')}
      subtitle={t('pay.fitting.minimum', {
        duration: formatDuration(payRules.fittingMinimumMinutes),
      })}
      form={form}
      saveLabel={t('common.done')}
      secondaryAction={removeButton}
      onSave={changeFitting}
      onClose={onClose}
    >
      <EqualRow>
        {FIELD_NAMES.map((name) => (
          <TextField
            key={name}
            control={form.control}
            name={name}
            label={t(`pay.fitting.${name}`)}
            inputMode="decimal"
            selectTextOnFocus
          />
        ))}
      </EqualRow>
    </FormSheet>
  );
}
