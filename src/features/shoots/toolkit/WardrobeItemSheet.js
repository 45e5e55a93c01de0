import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { deleteWardrobeItem, saveWardrobeItem } from './wardrobeActions';
import { zWardrobeItem } from '../../../api/schemas';
import { Button } from '../../../components/Button';
import { ChipField } from '../../../components/form/ChipField';
import { createTextSchema } from '../../../components/form/fieldSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { pickChangedValues } from '../../../components/form/pickChangedValues';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { useSave } from '../../../components/overlay/useSave';
import { useActions } from '../../../hooks/useActions';
import { i18n } from '../../../i18n';

const SOURCES = zWardrobeItem.shape.source.options;
const NEW_ITEM = { name: '', source: 'mine', fitting: false };

const wardrobeItemSchema = zWardrobeItem.pick({ source: true, fitting: true }).extend({
  name: createTextSchema({ requiredMessage: i18n.t('toolkit.wardrobe.nameRequired') }),
});

/** Edits `item`, or adds one to the shoot when `item` is omitted. */
export function WardrobeItemSheet({ shootId, item, isOnlyFitting, onClose }) {
  const { t } = useTranslation();
  const { runTransaction } = useActions();
  const saveChange = useSave();
  const confirmAction = useConfirm();
  const form = useForm({
    resolver: zodResolver(wardrobeItemSchema),
    defaultValues: item ?? NEW_ITEM,
  });
  const { dirtyFields } = useFormState({ control: form.control });

  function saveItem(values) {
    const fields = item
      ? { id: item.id, ...pickChangedValues(values, dirtyFields) }
      : { shootId, ...values };
    return runTransaction((transaction) => saveWardrobeItem(transaction, fields));
  }

  async function deleteItem() {
    const isConfirmed = await confirmAction({
      title: t('toolkit.wardrobe.deleteTitle', { name: item.name }),
      message: isOnlyFitting
        ? t('toolkit.wardrobe.deleteLastFittingMessage')
        : t('toolkit.wardrobe.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    const writeChange = () =>
      runTransaction((transaction) => deleteWardrobeItem(transaction, item));
    if (isConfirmed && (await saveChange(writeChange))) {
      onClose();
    }
  }

  return (
    <FormSheet
      title={item ? t('toolkit.wardrobe.edit') : t('toolkit.wardrobe.add')}
      form={form}
      secondaryAction={
        item && (
          <Button variant="danger" label={t('toolkit.wardrobe.delete')} onPress={deleteItem} />
        )
      }
      onSave={saveItem}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('toolkit.wardrobe.name')}
        placeholder={t('toolkit.wardrobe.namePlaceholder')}
        autoComplete="off"
      />
      <ChipField
        control={form.control}
        name="source"
        label={t('toolkit.wardrobe.source')}
        options={SOURCES.map((value) => ({ value, label: t(`toolkit.wardrobe.sources.${value}`) }))}
      />
      <SwitchField
        control={form.control}
        name="fitting"
        label={t('toolkit.wardrobe.fitting')}
        hint={t('toolkit.wardrobe.fittingHint')}
      />
    </FormSheet>
  );
}
