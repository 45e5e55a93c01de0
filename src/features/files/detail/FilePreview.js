import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MissingFileState, PREVIEW_HEIGHT } from './MissingFileState';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { useTheme } from '../../../context/ThemeContext';
import { isPdf } from '../../../domain/files';
import { LocalImage } from '../LocalImage';

const PDF_ICON_DIAMETER = 96;

export function FilePreview({ attachment, localFile, onOpen }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cardProps = {
    'aria-label': t('files.detail.openLabel', { name: attachment.name }),
    onPress: onOpen,
  };

  if (localFile.uri === null) {
    return (
      <Card style={styles.frame}>
        <MissingFileState localFile={localFile} />
      </Card>
    );
  }
  if (isPdf(attachment)) {
    return (
      <Card {...cardProps} style={styles.preview}>
        <IconCircle icon="document-text-outline" tone="info" diameter={PDF_ICON_DIAMETER} />
        <AppText variant="sectionTitle">{t('files.detail.pdfDocument')}</AppText>
      </Card>
    );
  }
  return (
    <Card
      {...cardProps}
      style={[styles.frame, styles.preview, { backgroundColor: colors.surfaceInverse }]}
    >
      <LocalImage uri={localFile.uri} contentFit="contain" />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, overflow: 'hidden' },
  preview: { height: PREVIEW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
