import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EqualRow } from '../../../components/layout/EqualRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { useToast } from '../../../components/overlay/ToastProvider';
import { useServices } from '../../../context/ServicesContext';

const TEXT_PROPS = {
  call: { variant: 'screenTitle', align: 'center' },
  email: { variant: 'caption' },
};

/**
 * Shows the number or the draft on a device that has no app for it.
 * @param {{ method: 'call' | 'email', text: string }} props
 */
export function CopyFallbackSheet({ method, text, onLog, onClose }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();

  function copyText() {
    clipboard.copyText(text).then(
      () => showToast(t('payments.contact.copied')),
      () => showToast(t('payments.contact.copyFailed'), 'error'),
    );
  }

  return (
    <Sheet
      title={t(`payments.contact.${method}.title`)}
      subtitle={t(`payments.contact.${method}.message`)}
      onClose={onClose}
    >
      <Card>
        <AppText selectable {...TEXT_PROPS[method]}>
          {text}
        </AppText>
      </Card>
      <EqualRow>
        <Button variant="secondary" label={t('payments.followUps.add')} onPress={onLog} />
        <Button label={t(`payments.contact.${method}.copy`)} onPress={copyText} />
      </EqualRow>
    </Sheet>
  );
}
