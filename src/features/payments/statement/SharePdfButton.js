import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCheckDocument } from './useCheckDocument';
import { useReviewPrompt } from './useReviewPrompt';
import { useToast } from '../../../components/overlay/ToastProvider';
import { TextButton } from '../../../components/TextButton';
import { useServices } from '../../../context/ServicesContext';

export function SharePdfButton({ check, lateFees }) {
  const { t } = useTranslation();
  const { printer, sharing } = useServices();
  const showToast = useToast();
  const { isInvoice, preparePdf } = useCheckDocument(check, lateFees);
  const [isSharing, setIsSharing] = useState(false);

  async function shareStatement() {
    const { name, markup } = await preparePdf();
    const content = await printer.createPdf(markup);
    await sharing.shareFile({ name, mimeType: 'application/pdf', content });
  }

  function startSharing() {
    setIsSharing(true);
    shareStatement()
      .catch(() => showToast(t('payments.days.shareFailed'), 'error'))
      .finally(() => setIsSharing(false));
  }

  const { requestSend, reviewSheet } = useReviewPrompt(check, 'pdf', startSharing);

  return (
    <>
      <TextButton
        label={t(isInvoice ? 'payments.invoice.sharePdf' : 'payments.days.sharePdf')}
        isDisabled={isSharing}
        onPress={requestSend}
      />
      {reviewSheet}
    </>
  );
}
