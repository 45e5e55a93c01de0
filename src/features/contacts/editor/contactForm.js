import { z } from 'zod';

import { zContactCategory } from '../../../api/schemas';
import { createNullableTextSchema, createTextSchema } from '../../../components/form/fieldSchemas';
import { EMAIL_PATTERN, extractAddress, PHONE_PATTERN } from '../../../domain/contacts/addresses';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { i18n } from '../../../i18n';

function createPatternSchema(pattern, message) {
  return z.preprocess(
    extractAddress,
    createNullableTextSchema().refine((text) => text === null || pattern.test(text), message),
  );
}

export const contactFormSchema = z.object({
  name: createTextSchema({ requiredMessage: i18n.t('common.validation.nameRequired') }),
  category: zContactCategory,
  company: createNullableTextSchema(),
  phone: createPatternSchema(PHONE_PATTERN, i18n.t('contacts.editor.invalidPhone')),
  email: createPatternSchema(EMAIL_PATTERN, i18n.t('contacts.editor.invalidEmail')),
  notes: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
});

/** Returns the form's text for each field of `contact`, with '' for a null or missing value. */
export function getFormValues(contact) {
  return Object.fromEntries(
    Object.keys(contactFormSchema.shape).map((field) => [field, contact[field] ?? '']),
  );
}
