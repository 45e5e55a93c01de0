import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

const STATE_STYLES = {
  pending: { tone: 'neutral', icon: 'cloud-upload-outline' },
  uploading: { tone: 'info', icon: 'cloud-upload-outline' },
  done: { tone: 'success', icon: 'cloud-done-outline' },
  failed: { tone: 'error', icon: 'alert-circle' },
  canceled: { tone: 'neutral', icon: 'close-circle-outline' },
};

export function UploadBadge({ uploadState, percent }) {
  const { t } = useTranslation();
  return (
    <Badge
      {...STATE_STYLES[uploadState]}
      label={t(`files.upload.badges.${uploadState}`, { percent })}
    />
  );
}
