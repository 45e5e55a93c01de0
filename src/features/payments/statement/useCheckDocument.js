import { useTranslation } from 'react-i18next';

import { buildInvoiceHtml } from './buildInvoiceHtml';
import { buildStatementHtml } from './buildStatementHtml';
import { buildInvoiceEmail, buildPayrollEmail } from './payrollEmail';
import { isPaidByInvoice } from '../../../domain/payments/invoices';
import { useActions } from '../../../hooks/useActions';
import { useSession } from '../../../hooks/useSession';
import { useStore } from '../../../hooks/useStore';
import { selectProfile } from '../../../store/selectors';

/**
 * Prepares what the actor sends about `check`: an invoice if its production pays by invoice, or else
 * a statement. Preparing an invoice stores its number.
 */
export function useCheckDocument(check, lateFees) {
  const { t } = useTranslation();
  const { assignInvoiceNumber } = useActions();
  const { displayName, invoiceDetails } = useStore(selectProfile);
  const isInvoice = isPaidByInvoice(check.production);
  const email = useSession((session) => session.account.email);
  // An invoice must identify its sender, also when the profile has no name.
  const senderName = isInvoice ? displayName || email : displayName;
  const options = { lateFees, senderName, senderDetails: invoiceDetails };
  const assignNumber = () => assignInvoiceNumber(check.days.map(({ shoot }) => shoot.id));

  /** Resolves with the PDF's file `name` and its `markup`. */
  async function preparePdf() {
    if (!isInvoice) {
      const name = t('payments.statement.fileName', { date: check.days[0].shoot.date });
      return { name, markup: buildStatementHtml(check, options) };
    }
    const invoiceNumber = await assignNumber();
    return {
      name: t('payments.invoice.fileName', { number: invoiceNumber }),
      markup: buildInvoiceHtml(check, { ...options, invoiceNumber }),
    };
  }

  /** Resolves with the email's `subject` and `body`. */
  async function prepareEmail() {
    return isInvoice
      ? buildInvoiceEmail(check, { ...options, invoiceNumber: await assignNumber() })
      : buildPayrollEmail(check, options);
  }

  return { isInvoice, preparePdf, prepareEmail };
}
