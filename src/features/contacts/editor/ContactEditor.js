import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { contactFormSchema, getFormValues } from './contactForm';
import { zContactCategory } from '../../../api/schemas';
import { useRecordForm } from '../../../common/forms/useRecordForm';
import { Card } from '../../../components/Card';
import { ChipField } from '../../../components/form/ChipField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { translateOptions } from '../../../i18n/translateOptions';

/** Edits a stored `contact`, or creates one from its first fields. */
export function ContactEditor({ contact, ...screenProps }) {
  const { t } = useTranslation();
  const { form, isNew, saveEdit } = useRecordForm('contacts', contact, {
    schema: contactFormSchema,
    getValues: getFormValues,
  });
  const { control, setFocus } = form;
  const category = useWatch({ control, name: 'category' });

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
    <FormScreen
      {...screenProps}
      form={form}
      saveLabel={t('contacts.editor.save')}
      onSave={saveEdit}
    >
      <Card>
        <TextField
          {...getSingleLineProps('name', 'company')}
          placeholder={t('contacts.editor.namePlaceholder')}
          autoCapitalize="words"
          autoFocus={isNew}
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
    </FormScreen>
  );
}
