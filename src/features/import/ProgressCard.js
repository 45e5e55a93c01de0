import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { KeyAmount, KeyCard } from '../../components/KeyCard';
import { ProgressBar } from '../../components/ProgressBar';
import { PERCENT } from '../../domain/arithmetic';

export function ProgressCard({ label, progress }) {
  const { t } = useTranslation();
  const percent = Math.floor(progress * PERCENT);
  return (
    <KeyCard>
      <View>
        <AppText variant="caption" color="onSurfaceInverseVariant">
          {label}
        </AppText>
        <KeyAmount>{t('importer.percent', { percent })}</KeyAmount>
      </View>
      <ProgressBar label={label} percent={percent} trackColor="inverseContainer" />
    </KeyCard>
  );
}
