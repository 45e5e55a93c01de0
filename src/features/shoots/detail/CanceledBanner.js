import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';

export function CanceledBanner({ shoot, onChangePay }) {
  const { t } = useTranslation();
  const bannerProps = shoot.isTentative
    ? { title: t('shoots.canceled.releasedTitle'), message: t('shoots.canceled.releasedMessage') }
    : {
        title: t('shoots.canceled.title'),
        message: t(`shoots.canceled.messages.${shoot.cancellationPayPct}`),
        actions: [{ label: t('shoots.canceled.changePay'), onPress: onChangePay }],
      };

  return <Banner tone="plain" icon="close-circle" {...bannerProps} />;
}
