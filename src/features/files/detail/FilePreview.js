import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MissingFileState, PREVIEW_HEIGHT } from './MissingFileState';
import { LocalImage } from '../../../common/files/LocalImage';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { useTheme } from '../../../context/ThemeContext';
import { isPdf } from '../../../domain/files';

const ICON_DIAMETER = 96;

export function FilePreview({ attachment, localFile, onOpen }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [hasDecodeFailed, setHasDecodeFailed] = useState(false);

  if (localFile.uri === null) {
    return (
      <Card style={styles.frame}>
        <MissingFileState localFile={localFile} />
      </Card>
    );
  }
  if (isPdf(attachment) || hasDecodeFailed) {
    const icon = hasDecodeFailed ? 'image-outline' : 'document-text-outline';
    return (
      <Card onPress={onOpen} style={styles.preview}>
        <IconCircle icon={icon} tone="info" diameter={ICON_DIAMETER} />
        <AppText variant="sectionTitle" align="center">
          {hasDecodeFailed ? t('files.detail.noPreview') : t('files.detail.pdfDocument')}
        </AppText>
      </Card>
    );
  }
  return (
    <Card
      aria-label={t('files.detail.openLabel', { name: attachment.name })}
      onPress={onOpen}
      style={[styles.frame, styles.preview, { backgroundColor: colors.surfaceInverse }]}
    >
      <LocalImage
        uri={localFile.uri}
        contentFit="contain"
        onError={() => setHasDecodeFailed(true)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, overflow: 'hidden' },
  preview: { height: PREVIEW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
