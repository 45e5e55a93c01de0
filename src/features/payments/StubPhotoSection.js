import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FileRow } from '../../common/files/FileRow';
import { FileSources } from '../../common/files/FileSources';
import { Sheet } from '../../components/overlay/Sheet';
import { RowSection } from '../../components/RowSection';
import { useStore } from '../../hooks/useStore';
import { selectPaymentAttachments } from '../../store/selectors';

/** A photo is stored at once, so it stays in Files if its check is never saved. */
export function StubPhotoSection({ paymentId }) {
  const { t } = useTranslation();
  const attachments = useStore((state) => selectPaymentAttachments(state, paymentId));
  const [isAttaching, setIsAttaching] = useState(false);
  const closeSheet = () => setIsAttaching(false);

  return (
    <>
      <RowSection
        title={t('payments.photos.title')}
        buttonProps={{ 'aria-label': t('payments.photos.add') }}
        emptyChip={{
          icon: 'camera-outline',
          label: t('common.add'),
          'aria-label': t('payments.photos.add'),
        }}
        onAdd={() => setIsAttaching(true)}
      >
        {attachments.map((attachment) => (
          <FileRow key={attachment.id} attachment={attachment} />
        ))}
      </RowSection>
      {isAttaching && (
        <Sheet title={t('payments.photos.add')} onClose={closeSheet}>
          <FileSources target={{ kind: 'pay_stub', paymentId }} onComplete={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
