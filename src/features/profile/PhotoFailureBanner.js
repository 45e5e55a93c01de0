import { useTranslation } from 'react-i18next';

import { useUpload } from '../../common/files/useUpload';
import { Banner } from '../../components/Banner';
import { useStore } from '../../hooks/useStore';
import { selectProfilePhotoId } from '../../store/selectors';

export function PhotoFailureBanner() {
  const { t } = useTranslation();
  const { failureReason, retryUpload } = useUpload(useStore(selectProfilePhotoId));
  if (!failureReason) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      title={t('profile.photo.failed')}
      message={failureReason}
      actions={[{ label: t('common.retry'), onPress: retryUpload }]}
    />
  );
}
