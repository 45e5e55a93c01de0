import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/form/Field';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { useSave } from '../../../components/overlay/useSave';
import { Section } from '../../../components/Section';
import {
  getDefaultChoice,
  getMergeIds,
  listMergeConflicts,
  mergeContacts,
} from '../../../domain/contacts/mergeContacts';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { useActions } from '../../../hooks/useActions';
import { i18n } from '../../../i18n';
import { ContactAvatar } from '../ContactAvatar';
import { ContactValues } from '../ContactValues';
import { describeCategory, describeContact } from '../describeContact';

function formatValue(field, value) {
  return field === 'category' ? describeCategory(value) : value;
}

function formatNote(field, value) {
  return i18n.t(`contacts.merge.unchosenValues.${field}`, { value: formatValue(field, value) });
}

/** Previews and saves a merge. Where values conflict, the actor chooses. */
export function MergeSheet({ target, source, regionCode, onBeforeMerge, onClose }) {
  const { t } = useTranslation();
  const { saveContactMerge } = useActions();
  const saveChange = useSave();
  const [choices, setChoices] = useState({});
  const [isSaving, setIsSaving] = useState(false);
  const mergeOptions = { choices, formatNote, regionCode };
  const conflicts = listMergeConflicts(target, source, regionCode);
  const { contact: mergedContact } = mergeContacts(target, source, mergeOptions);

  async function confirmMerge() {
    const contactIds = [target.id, source.id];
    setIsSaving(true);
    onBeforeMerge?.(getMergeIds(contactIds).keptId);
    const isMerged = await saveChange(
      () => saveContactMerge(contactIds, mergeOptions),
      t('contacts.merge.merged'),
    );
    setIsSaving(false);
    if (isMerged) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('contacts.merge.title')}
      subtitle={
        conflicts.length > 0 ? t('contacts.merge.conflictHint') : t('contacts.merge.noConflictHint')
      }
      onClose={onClose}
    >
      {conflicts.map(({ field, targetValue, sourceValue }) => (
        <Field key={field} label={t(`contacts.fields.${field}`)}>
          <ChipGroup
            label={t(`contacts.fields.${field}`)}
            options={[
              { value: 'target', label: formatValue(field, targetValue) },
              { value: 'source', label: formatValue(field, sourceValue) },
            ]}
            value={choices[field] ?? getDefaultChoice(field, target, source)}
            onChange={(choice) => setChoices({ ...choices, [field]: choice })}
          />
        </Field>
      ))}
      {mergedContact ? (
        <MergePreview contact={mergedContact} />
      ) : (
        <Banner
          tone="error"
          icon="alert-circle"
          message={t('contacts.merge.notesTooLong', { maxLength: MAX_NOTE_LENGTH })}
        />
      )}
      <Button
        label={t('contacts.merge.confirm')}
        isDisabled={isSaving || !mergedContact}
        onPress={confirmMerge}
      />
    </Sheet>
  );
}

function MergePreview({ contact }) {
  const { t } = useTranslation();
  const header = (
    <ListRow
      leading={<ContactAvatar contact={contact} />}
      title={contact.name}
      subtitle={describeContact(contact)}
    />
  );
  return (
    <Section title={t('contacts.merge.preview')}>
      <ContactValues contact={contact} header={header} />
    </Section>
  );
}
