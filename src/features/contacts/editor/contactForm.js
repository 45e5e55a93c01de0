import { z } from 'zod';

import { zContactCategory } from '../../../api/schemas';
import { createNullableTextSchema, createTextSchema } from '../../../components/form/fieldSchemas';
import { extractAddress } from '../../../domain/contacts/extractAddress';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { i18n } from '../../../i18n';

// One number, then an extension or menu keys: any further digit ("after 6") would be dialed too.
const PHONE_PATTERN =
  /^[\s(+]*(\d[\s()./\u2010-\u2015\u2212-]*){3,18}((,\s*)?(ext[a-z]*|x|[#,;])\W*\d[\d,;#*]*\)?)?$/i;

// Dot-separated parts on both sides of the @. Any non-ASCII character counts as a letter.
const EMAIL_PATTERN =
  /^[^\s@.,;:<>()"]+(\.[^\s@.,;:<>()"]+)*@([a-z\d\u00a1-\uffff-]+\.)+[a-z\u00a1-\uffff][a-z\d\u00a1-\uffff-]+$/i;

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
