import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { contactFormSchema, getFormValues } from './contactForm';
import { zContactCategory } from '../../../api/schemas';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipField } from '../../../components/form/ChipField';
import { TextField } from '../../../components/form/TextField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { useSave } from '../../../components/overlay/useSave';
import { translateOptions } from '../../../i18n/translateOptions';

/**
 * The form of a new or saved contact.
 * @param {(fields: object) => Promise<unknown>} props.onSave
 * @param {() => void} props.onSaved Leaves the screen.
 */
export function ContactEditor({ title, subtitle, initialContact, onSave, onSaved }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: getFormValues(initialContact),
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const category = useWatch({ control, name: 'category' });
  const saveChange = useSave();
  const { isLeaving, leaveScreen } = useDiscardGuard(isDirty);

  async function saveContact(fields) {
    if (await saveChange(() => onSave(fields))) {
      leaveScreen(onSaved);
    }
  }

  function getSingleLineProps(name, nextName) {
    return {
      control,
      name,
      label: t(`contacts.fields.${name}`),
      // Autofill would offer the actor's own details.
      autoComplete: 'off',
      autoCorrect: false,
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextName),
    };
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={title} subtitle={subtitle} isModal />}
      footer={
        <Button
          label={t('contacts.editor.save')}
          isDisabled={isSubmitting || isLeaving}
          onPress={handleSubmit(saveContact)}
        />
      }
    >
      <Card>
        <TextField
          {...getSingleLineProps('name', 'company')}
          placeholder={t('contacts.editor.namePlaceholder')}
          autoCapitalize="words"
          autoFocus={!initialContact.name}
        />
        <TextField {...getSingleLineProps('company', 'phone')} autoCapitalize="words" />
        <ChipField
          control={control}
          name="category"
          label={t('contacts.fields.category')}
          hint={category === 'payroll' ? t('contacts.editor.payrollHint') : undefined}
          options={translateOptions('contacts.categories', zContactCategory.options)}
        />
      </Card>
      <Card>
        <TextField {...getSingleLineProps('phone', 'email')} icon="call-outline" inputMode="tel" />
        <TextField
          {...getSingleLineProps('email', 'notes')}
          icon="mail-outline"
          inputMode="email"
          autoCapitalize="none"
        />
        <TextField
          control={control}
          name="notes"
          label={t('contacts.fields.notes')}
          placeholder={t('contacts.editor.notesPlaceholder')}
          multiline
        />
      </Card>
    </ScrollScreen>
  );
}
