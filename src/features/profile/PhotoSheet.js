import { useTranslation } from 'react-i18next';

import { FileSources } from '../../common/files/FileSources';
import { DeleteButton } from '../../components/DeleteButton';
import { Sheet } from '../../components/overlay/Sheet';
import { useActions } from '../../hooks/useActions';

export function PhotoSheet({ hasPhoto, onClose }) {
  const { t } = useTranslation();
  const { updateProfile } = useActions();
  return (
    <Sheet
      title={t('profile.photo.title')}
      subtitle={t('profile.photo.subtitle')}
      onClose={onClose}
    >
      <FileSources target={{ isProfilePhoto: true }} onComplete={onClose} />
      {hasPhoto && (
        <DeleteButton
          label={t('profile.photo.delete')}
          title={t('profile.photo.deleteTitle')}
          message={t('profile.photo.deleteMessage')}
          onDelete={() => updateProfile({ photoUrl: null })}
          onDeleted={onClose}
        />
      )}
    </Sheet>
  );
}
