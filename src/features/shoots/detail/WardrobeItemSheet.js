import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zWardrobeItem } from '../../../api/schemas';
import { DeleteButton } from '../../../components/DeleteButton';
import { ChipField } from '../../../components/form/ChipField';
import { createTextSchema } from '../../../components/form/fieldSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { pickChangedFields } from '../../../domain/collections';
import { RECORD_DEFAULTS } from '../../../domain/recordDefaults';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { i18n } from '../../../i18n';
import { translateOptions } from '../../../i18n/translateOptions';

const SOURCES = zWardrobeItem.shape.source.options;
const NEW_ITEM = { ...RECORD_DEFAULTS.wardrobeItems, name: '' };

const wardrobeItemSchema = zWardrobeItem.pick({ source: true, fitting: true }).extend({
  name: createTextSchema({ requiredMessage: i18n.t('shoots.wardrobe.nameRequired') }),
});

/** Edits `item`, or adds one to the shoot when `item` is omitted. */
export function WardrobeItemSheet({ shootId, item, isOnlyFitting, onClose }) {
  const { t } = useTranslation();
  const { saveRecord, updateRecord, deleteRecord } = useActions();
  // A typed fitting time is paid whatever the items' flags are.
  const hasTypedFitting = useStore((state) => state.shoots[shootId]?.fittingMinutes !== null);
  const [initialItem] = useState(item);
  const form = useForm({
    resolver: zodResolver(wardrobeItemSchema),
    defaultValues: item ?? NEW_ITEM,
  });

  function saveItem(values) {
    return item
      ? updateRecord('wardrobeItems', item.id, pickChangedFields(values, initialItem))
      : saveRecord('wardrobeItems', { shootId, ...values });
  }

  const deleteButton = item && (
    <DeleteButton
      label={t('shoots.wardrobe.delete')}
      title={t('shoots.wardrobe.deleteTitle', { name: item.name })}
      message={
        isOnlyFitting && !hasTypedFitting
          ? t('shoots.wardrobe.deleteLastFittingMessage')
          : t('shoots.wardrobe.deleteMessage')
      }
      onDelete={() => deleteRecord('wardrobeItems', item.id)}
      onDeleted={onClose}
    />
  );

  return (
    <FormSheet
      title={item ? t('shoots.wardrobe.edit') : t('shoots.wardrobe.add')}
      form={form}
      secondaryAction={deleteButton}
      onSave={saveItem}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('shoots.wardrobe.name')}
        placeholder={t('shoots.wardrobe.namePlaceholder')}
        autoComplete="off"
      />
      <ChipField
        control={form.control}
        name="source"
        label={t('shoots.wardrobe.source')}
        options={translateOptions('shoots.wardrobe.sources', SOURCES)}
      />
      <SwitchField
        control={form.control}
        name="fitting"
        label={t('shoots.wardrobe.fitting')}
        hint={t(
          hasTypedFitting ? 'shoots.wardrobe.typedFittingHint' : 'shoots.wardrobe.fittingHint',
        )}
      />
    </FormSheet>
  );
}
