import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachSheet } from '../../common/files/AttachSheet';
import { FileRow } from '../../common/files/FileRow';
import { RowSection } from '../../components/RowSection';
import { getDefaultShootKind } from '../../domain/files';
import { getShootStatus } from '../../domain/shoots/shootStatus';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useStore } from '../../hooks/useStore';
import { selectSortedShootAttachments } from '../../store/selectors';

export function ShootFilesSection({ shootId, title }) {
  const { t } = useTranslation();
  const attachments = useStore((state) => selectSortedShootAttachments(state, shootId));
  const [isAttaching, setIsAttaching] = useState(false);
  const openSheet = () => setIsAttaching(true);
  const defaultKind = useClockSelector(({ shoots }, clock) => {
    const isWrapped = shootId in shoots && getShootStatus(shoots[shootId], clock) === 'wrapped';
    return getDefaultShootKind(attachments, { now: clock.now, isWrapped });
  });

  return (
    <>
      <RowSection
        title={title ?? t('files.shoot.title')}
        buttonProps={{ 'aria-label': t('files.shoot.add') }}
        emptyRow={{
          icon: 'document-attach-outline',
          title: t('files.shoot.emptyTitle'),
          subtitle: t('files.shoot.emptyMessage'),
        }}
        onAdd={openSheet}
      >
        {attachments.map((attachment) => (
          <FileRow key={attachment.id} attachment={attachment} />
        ))}
      </RowSection>
      {isAttaching && (
        <AttachSheet
          shootId={shootId}
          defaultKind={defaultKind}
          onClose={() => setIsAttaching(false)}
        />
      )}
    </>
  );
}
