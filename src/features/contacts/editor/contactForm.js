import { z } from 'zod';

import { zContactCategory } from '../../../api/schemas';
import { createNullableTextSchema, createTextSchema } from '../../../components/form/fieldSchemas';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { removeInvisibleCharacters } from '../../../domain/text';
import { i18n } from '../../../i18n';

// One number and an optional extension: any further digit ("after 6") would be dialed too.
const PHONE_PATTERN =
  /^[\s(+]*(\d[\s()./\u2010-\u2015-]*){3,18}((,\s*)?(ext[a-z]*|x|[#,;])\W*\d+\)?)?$/i;

// Mail apps copy an address as "Dana Cole <dana@example.com>", and browsers copy its link.
const NAMED_ADDRESS_PATTERN = /^[^<>@]*<([^<>]+)>\s*$/;
const LINK_SCHEME_PATTERN = /^\s*(mailto|tel):/i;

function extractAddress(text) {
  return removeInvisibleCharacters(text)
    .replace(NAMED_ADDRESS_PATTERN, '$1')
    .replace(LINK_SCHEME_PATTERN, '');
}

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
  email: createPatternSchema(z.regexes.unicodeEmail, i18n.t('contacts.editor.invalidEmail')),
  notes: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
});

/** Returns the form's text for each field of `contact`, with '' for a null or missing value. */
export function getFormValues(contact) {
  return Object.fromEntries(
    Object.keys(contactFormSchema.shape).map((field) => [field, contact[field] ?? '']),
  );
}
