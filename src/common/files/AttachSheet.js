import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FileSources } from './FileSources';
import { KindField } from './KindField';
import { Sheet } from '../../components/overlay/Sheet';
import { useToast } from '../../components/overlay/ToastProvider';

/** Attaches files to the shoot with `shootId`, or to none. Other props go to `FileSources`. */
export function AttachSheet({ shootId = null, defaultKind, onClose, ...sourceProps }) {
  const { t } = useTranslation();
  const showToast = useToast();
  // `defaultKind` follows the latest file, which can change while the sheet is open.
  const [initialKind] = useState(defaultKind);
  const { control } = useForm({ defaultValues: { kind: initialKind } });
  const kind = useWatch({ control, name: 'kind' });

  function handleComplete(fileCount) {
    showToast(t('files.attach.attached', { count: fileCount }));
    onClose();
  }

  return (
    <Sheet title={t('files.attach.title')} subtitle={t('files.attach.subtitle')} onClose={onClose}>
      <KindField
        control={control}
        isDocument={initialKind === 'pdf'}
        includesPayStub={initialKind === 'pay_stub'}
      />
      <FileSources target={{ kind, shootId }} onComplete={handleComplete} {...sourceProps} />
    </Sheet>
  );
}
