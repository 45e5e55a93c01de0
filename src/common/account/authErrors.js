import { i18n } from '../../i18n';

const FIELD_NAMES_BY_CODE = {
  invalid_credentials: 'password',
  email_taken: 'email',
  email_already_verified: 'email',
  email_from_provider: 'email',
  unknown_referral_code: 'referralCode',
  own_referral_code: 'referralCode',
  already_referred: 'referralCode',
  already_paid: 'referralCode',
  invalid_code: 'code',
  code_expired: 'code',
};

export function getErrorMessage(error) {
  return i18n.t([`auth.errors.${error.code}`, 'auth.errors.unknown']);
}

/** Returns `{ name, message }` when the server rejected one field's value, and otherwise null. */
export function findFieldError(error) {
  if (error.code === 'validation_failed') {
    const name = error.body.detail[0].loc.at(-1);
    return { name, message: i18n.t(`auth.invalidFields.${name}`) };
  }
  const name = FIELD_NAMES_BY_CODE[error.code];
  return name ? { name, message: getErrorMessage(error) } : null;
}
