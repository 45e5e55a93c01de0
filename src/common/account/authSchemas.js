import { z } from 'zod';

import { zEmailAuthRequest } from '../../api/schemas';
import { createTextSchema } from '../../components/form/fieldSchemas';
import { CODE_LENGTH } from '../../domain/account/emailCode';
import { removeInvisibleCharacters } from '../../domain/text';
import { i18n } from '../../i18n';

export const MIN_PASSWORD_LENGTH = zEmailAuthRequest.shape.password.minLength;
const MAX_PASSWORD_LENGTH = zEmailAuthRequest.shape.password.maxLength;

// The pattern is lenient: the server validates the address, and its 422 error shows on this field.
const email = z.preprocess(
  removeInvisibleCharacters,
  createTextSchema({ requiredMessage: i18n.t('auth.validation.emailRequired') }).regex(
    z.regexes.unicodeEmail,
    i18n.t('auth.invalidFields.email'),
  ),
);

const password = z
  .string()
  .min(1, i18n.t('auth.validation.passwordRequired'))
  .min(
    MIN_PASSWORD_LENGTH,
    i18n.t('auth.validation.passwordTooShort', { minLength: MIN_PASSWORD_LENGTH }),
  )
  .max(
    MAX_PASSWORD_LENGTH,
    i18n.t('common.validation.tooLong', { maxLength: MAX_PASSWORD_LENGTH }),
  );

const code = z.string().length(CODE_LENGTH, i18n.t('auth.invalidFields.code'));

export const referralCodeSchema = z.string().transform(removeInvisibleCharacters);
export const emailFormSchema = z.object({ email });
export const codeFormSchema = z.object({ code });
export const signInSchema = z.object({ email, password });
export const signUpSchema = z.object({ email, password, referralCode: referralCodeSchema });
export const newPasswordSchema = z.object({ code, password });
