import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { TextButton } from '../../../components/TextButton';
import { useServices } from '../../../context/ServicesContext';
import { useRequest } from '../../../hooks/useRequest';
import { useSession } from '../../../hooks/useSession';
import { useStore } from '../../../hooks/useStore';
import { spacing, typography } from '../../../theme';

const ICON_SIZE = 32;
const CONDITION_ICONS = {
  clear: { name: 'sunny-outline', color: 'onPrimaryContainer' },
  partly_cloudy: { name: 'partly-sunny-outline', color: 'onPrimaryContainer' },
  cloudy: { name: 'cloudy-outline', color: 'onSurfaceVariant' },
  rain: { name: 'rainy-outline', color: 'onInfoContainer' },
  storm: { name: 'thunderstorm-outline', color: 'onInfoContainer' },
  snow: { name: 'snow-outline', color: 'onInfoContainer' },
};

/** The forecast for a shoot with a pin. It renders nothing when the app has no weather service. */
export function WeatherCard({ shootId }) {
  const { weather } = useServices();
  const shoot = useStore((state) => state.shoots[shootId]);
  if (!weather || !shoot) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <WeatherContent shoot={shoot} />
    </Card>
  );
}

function WeatherContent({ shoot }) {
  const { t } = useTranslation();
  const isOnline = useSession((session) => session.isOnline);
  if (!isOnline) {
    return <WeatherNotice icon="cloud-offline-outline" message={t('common.unavailableOffline')} />;
  }
  return <WeatherForecast shoot={shoot} />;
}

function WeatherForecast({ shoot: { date, lat, lng } }) {
  const { t } = useTranslation();
  const { weather } = useServices();
  const fetchForecast = () => weather.getForecast({ date, lat, lng });
  const key = [date, lat, lng].join();
  const { status, response: forecast, retryRequest } = useRequest(fetchForecast, { key });
  if (status === 'loading') {
    return (
      <SkeletonGroup label={t('shoots.weather.loading')}>
        <Skeleton width={ICON_SIZE} height={ICON_SIZE} />
        <Skeleton width="50%" height={typography.screenTitle.fontSize} />
        <Skeleton height={typography.screenTitle.fontSize} />
      </SkeletonGroup>
    );
  }
  if (status === 'failed') {
    return (
      <WeatherNotice icon="alert-circle-outline" message={t('shoots.weather.error')}>
        <TextButton label={t('common.retry')} onPress={retryRequest} style={styles.retryButton} />
      </WeatherNotice>
    );
  }
  if (!forecast) {
    return <WeatherNotice message={t('shoots.weather.noResult')} />;
  }
  return (
    <View accessible>
      <Icon size={ICON_SIZE} {...CONDITION_ICONS[forecast.condition]} />
      <AppText variant="screenTitle" style={styles.heading}>
        {t('shoots.weather.temperature', { degrees: forecast.highFahrenheit })}
      </AppText>
      <Caption>{t(`shoots.weather.conditions.${forecast.condition}`)}</Caption>
      <Caption>{t('shoots.weather.details', { ...forecast, context: forecast.condition })}</Caption>
    </View>
  );
}

function WeatherNotice({ icon = 'partly-sunny-outline', message, children }) {
  const { t } = useTranslation();
  return (
    <View>
      <Icon name={icon} size={ICON_SIZE} color="onSurfaceVariant" />
      <AppText variant="bodyStrong" style={styles.heading}>
        {t('shoots.weather.title')}
      </AppText>
      <Caption>{message}</Caption>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  heading: { marginTop: spacing.xxs },
  retryButton: { justifyContent: 'flex-start', marginTop: -spacing.sm, marginBottom: -spacing.md },
});
