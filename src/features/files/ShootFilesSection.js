import { useTranslation } from 'react-i18next';

import { AttachSheet } from '../../common/files/AttachSheet';
import { FileRow } from '../../common/files/FileRow';
import { AddChip } from '../../components/AddChip';
import { useOpenSheet } from '../../components/overlay/SheetProvider';
import { RowSection } from '../../components/RowSection';
import { getDefaultShootKind } from '../../domain/files';
import { getShootStatus } from '../../domain/shoots/shootStatus';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useStore } from '../../hooks/useStore';
import { selectSortedShootAttachments } from '../../store/selectors';

function ShootAttachSheet({ shootId, onClose }) {
  const defaultKind = useClockSelector((state, clock) => {
    const shoot = state.shoots[shootId];
    const isWrapped = shoot !== undefined && getShootStatus(shoot, clock) === 'wrapped';
    const attachments = selectSortedShootAttachments(state, shootId);
    return getDefaultShootKind(attachments, { now: clock.now, isWrapped });
  });

  return <AttachSheet shootId={shootId} defaultKind={defaultKind} onClose={onClose} />;
}

export function ShootFilesSection({ shootId }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const attachments = useStore((state) => selectSortedShootAttachments(state, shootId));

  return (
    <RowSection
      title={t('files.shoot.title')}
      buttonProps={{ 'aria-label': t('files.shoot.add') }}
      onAdd={() => openSheet(ShootAttachSheet, { shootId })}
    >
      {attachments.map((attachment) => (
        <FileRow key={attachment.id} attachment={attachment} />
      ))}
    </RowSection>
  );
}

/** Attaches a shoot's first file. */
export function AddFileChip({ shootId }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const hasFiles = useStore((state) => selectSortedShootAttachments(state, shootId).length > 0);

  if (hasFiles) {
    return null;
  }
  return (
    <AddChip
      icon="camera-outline"
      label={t('files.shoot.chip')}
      aria-label={t('files.shoot.add')}
      onPress={() => openSheet(ShootAttachSheet, { shootId })}
    />
  );
}
