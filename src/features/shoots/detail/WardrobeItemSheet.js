import { useTranslation } from 'react-i18next';

import { zWardrobeItem } from '../../../api/schemas';
import { useRecordForm } from '../../../common/forms/useRecordForm';
import { DeleteButton } from '../../../components/DeleteButton';
import { ChipField } from '../../../components/form/ChipField';
import { createTextSchema } from '../../../components/form/fieldSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { canEarnFittingPay } from '../../../domain/pay/contracts';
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

/** Returns 'fittingHint' only if the Fitting switch changes the pay of `shoot`, which may be deleted. */
function getFittingHintName(shoot) {
  if (shoot && !canEarnFittingPay(shoot)) {
    return 'unpaidFittingHint';
  }
  // An entered `fittingMinutes` overrides the fitting flags of the items.
  return shoot?.fittingMinutes === null ? 'fittingHint' : 'enteredFittingHint';
}

/** Edits `item`, or adds one to the shoot when `item` is omitted. */
export function WardrobeItemSheet({ shootId, item, isOnlyFitting, onClose }) {
  const { t } = useTranslation();
  const { deleteRecord } = useActions();
  const hintName = useStore((state) => getFittingHintName(state.shoots[shootId]));
  const { form, saveEdit } = useRecordForm('wardrobeItems', item ?? { ...NEW_ITEM, shootId }, {
    schema: wardrobeItemSchema,
  });

  const deleteButton = item && (
    <DeleteButton
      label={t('shoots.wardrobe.delete')}
      title={t('shoots.wardrobe.deleteTitle', { name: item.name })}
      message={
        isOnlyFitting && hintName === 'fittingHint'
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
      onSave={saveEdit}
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
        hint={t(`shoots.wardrobe.${hintName}`)}
      />
    </FormSheet>
  );
}
