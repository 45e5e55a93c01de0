import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowUpSheet } from './FollowUpSheet';
import { Button } from '../../../components/Button';
import { EqualRow } from '../../../components/layout/EqualRow';
import { CopySheet } from '../../../components/overlay/CopySheet';
import { useToast } from '../../../components/overlay/ToastProvider';
import { TextButton } from '../../../components/TextButton';
import { useServices } from '../../../context/ServicesContext';
import { canContactUnion } from '../../../domain/payments/checkStatus';
import { useStore } from '../../../hooks/useStore';
import { selectPayrollContact } from '../../../store/selectors';
import { formatEmailText } from '../statement/payrollEmail';
import { useCheckDocument } from '../statement/useCheckDocument';
import { useReviewPrompt } from '../statement/useReviewPrompt';

const UNION_PHONE = '855-724-2387';

/** Opens the dialer or a mail draft, then offers to log the follow-up. */
export function FollowUpButtons({ check, lateFees, today }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();
  const { isInvoice, prepareEmail } = useCheckDocument(check, lateFees);
  const payrollContact = useStore((state) => selectPayrollContact(state, check.production.id));
  const [fallback, setFallback] = useState(null);
  const [offeredMethod, setOfferedMethod] = useState(null);
  const recipientsByMethod = { call: 'union', email: isInvoice ? 'production' : 'payroll' };
  const closeOffer = () => setOfferedMethod(null);

  /** Offers `fallbackText` for copying if it is set, and otherwise offers to log the follow-up. */
  function openNextSheet(method, fallbackText) {
    setFallback(fallbackText && { method, text: fallbackText });
    setOfferedMethod(fallbackText ? null : method);
  }

  async function callUnion() {
    const isOpened = await links.openDialer(UNION_PHONE);
    openNextSheet('call', isOpened ? null : UNION_PHONE);
  }

  async function emailPayroll() {
    const email = await prepareEmail();
    const draft = { to: payrollContact?.email ?? null, ...email };
    const isOpened = await links.openMail(draft);
    openNextSheet('email', isOpened ? null : formatEmailText(draft));
  }

  const { requestSend, reviewSheet } = useReviewPrompt(check, 'email', () =>
    emailPayroll().catch(() => showToast(t('payments.contact.email.failed'), 'error')),
  );

  return (
    <>
      <EqualRow>
        {canContactUnion(check) && (
          <Button
            variant="inverse"
            icon="call-outline"
            label={t('payments.contact.callUnion')}
            onPress={callUnion}
          />
        )}
        <Button
          variant="inverse"
          icon="mail-outline"
          label={t(isInvoice ? 'payments.invoice.email' : 'payments.contact.emailPayroll')}
          onPress={requestSend}
        />
      </EqualRow>
      {reviewSheet}
      {fallback && (
        <CopySheet
          title={t(`payments.contact.${fallback.method}.title`)}
          subtitle={t(`payments.contact.${fallback.method}.message`)}
          text={fallback.text}
          textType={fallback.method === 'call' ? 'phone' : 'draft'}
          copyLabel={t(`payments.contact.${fallback.method}.copy`)}
          secondaryAction={
            <Button
              variant="secondary"
              label={t('payments.followUps.add')}
              onPress={() => openNextSheet(fallback.method, null)}
            />
          }
          onClose={() => setFallback(null)}
        />
      )}
      {offeredMethod !== null && (
        <FollowUpSheet
          title={t(`payments.followUps.offers.${offeredMethod}`)}
          followUp={{
            shootId: check.days[0].shoot.id,
            method: offeredMethod,
            recipient: recipientsByMethod[offeredMethod],
          }}
          today={today}
          secondaryAction={
            <TextButton
              variant="bodyStrong"
              label={t('payments.followUps.declineOffer')}
              onPress={closeOffer}
            />
          }
          onClose={closeOffer}
        />
      )}
    </>
  );
}
