import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../../common/pay/formatDuration';
import { DraftActionButton } from '../../../common/payItems/DraftActionButton';
import { fittingSchema } from '../../../common/payItems/itemSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { EqualRow } from '../../../components/layout/EqualRow';
import { splitDuration } from '../../../domain/dateFormat';
import { getLineRemovalChanges } from '../../../domain/pay/payEdits';

const FIELD_NAMES = ['hours', 'minutes'];

export function FittingSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const { fittingMinutes, payRules } = draft.day.shoot;
  const paidMinutes = draft.pay.payLines.find(({ id }) => id === 'fitting')?.quantities.minutes;
  const currentMinutes = fittingMinutes || paidMinutes;
  const { hours, minutes } = splitDuration(currentMinutes ?? payRules.fittingMinimumMinutes);
  const removalChanges = currentMinutes && getLineRemovalChanges('fitting', draft.day);
  const form = useForm({
    resolver: zodResolver(fittingSchema),
    defaultValues: { hours: String(hours), minutes: String(minutes) },
  });

  function saveDuration(changes) {
    // An unchanged duration is not stored, so that it is still derived from the role and times.
    if (changes.fittingMinutes !== currentMinutes) {
      draft.recalculateLine('fitting', changes);
    }
  }

  const removeButton = removalChanges && (
    <DraftActionButton
      variant="danger"
      label={t('pay.lineEditor.remove')}
      onAction={() => draft.recalculateLine('fitting', removalChanges)}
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
      onSave={saveDuration}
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
