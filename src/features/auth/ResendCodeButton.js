import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { TextButton } from '../../components/TextButton';

// A new code invalidates the previous one, so resending is disabled while the mail is in transit.
const COOLDOWN_MS = 30_000;

/**
 * Requests another code and clears the form's `code` field.
 * @param {{ form: object, request: object, onResend: () => Promise<unknown> }} props `request` is
 *   the screen's `useAuthRequest` result.
 */
export function ResendCodeButton({ form, request, onResend }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isInCooldown, setIsInCooldown] = useState(false);

  useEffect(() => {
    if (!isInCooldown) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsInCooldown(false), COOLDOWN_MS);
    return () => clearTimeout(timeoutId);
  }, [isInCooldown]);

  async function resendCode() {
    await onResend();
    form.resetField('code');
    setIsInCooldown(true);
    showToast(t('auth.code.resent'));
  }

  return (
    <TextButton
      icon={isInCooldown ? 'checkmark' : 'refresh'}
      label={isInCooldown ? t('auth.code.sent') : t('auth.code.resend')}
      isDisabled={isInCooldown || request.pendingName === 'resend'}
      onPress={() => request.sendRequest('resend', resendCode)}
    />
  );
}
