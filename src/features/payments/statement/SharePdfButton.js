import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildStatementHtml } from './buildStatementHtml';
import { useReviewPrompt } from './useReviewPrompt';
import { useToast } from '../../../components/overlay/ToastProvider';
import { TextButton } from '../../../components/TextButton';
import { useServices } from '../../../context/ServicesContext';
import { useStore } from '../../../hooks/useStore';
import { selectProfile } from '../../../store/selectors';

export function SharePdfButton({ check, lateFees }) {
  const { t } = useTranslation();
  const { printer, sharing } = useServices();
  const showToast = useToast();
  const senderName = useStore((state) => selectProfile(state).displayName);
  const [isSharing, setIsSharing] = useState(false);

  async function shareStatement() {
    const content = await printer.createPdf(buildStatementHtml(check, { lateFees, senderName }));
    const name = t('payments.statement.fileName', { date: check.days[0].shoot.date });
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
        label={t('payments.days.sharePdf')}
        isDisabled={isSharing}
        onPress={requestSend}
      />
      {reviewSheet}
    </>
  );
}
