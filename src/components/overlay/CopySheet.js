import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Sheet } from './Sheet';
import { useToast } from './ToastProvider';
import { EqualRow } from '../layout/EqualRow';

const TEXT_PROPS = {
  phone: { variant: 'screenTitle', align: 'center' },
  email: { variant: 'bodyStrong', align: 'center' },
  draft: { variant: 'caption' },
};

/**
 * Shows `text` for copying, on a device that has no app to open it with.
 * @param {{ textType: keyof typeof TEXT_PROPS }} props
 */
export function CopySheet({ text, textType, copyLabel, secondaryAction, ...sheetProps }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();

  function copyText() {
    clipboard.copyText(text).then(
      () => showToast(t('common.copied')),
      () => showToast(t('common.copyFailed'), 'error'),
    );
  }

  return (
    <Sheet {...sheetProps}>
      <Card>
        <AppText selectable {...TEXT_PROPS[textType]}>
          {text}
        </AppText>
      </Card>
      <EqualRow>
        {secondaryAction}
        <Button label={copyLabel} onPress={copyText} />
      </EqualRow>
    </Sheet>
  );
}
