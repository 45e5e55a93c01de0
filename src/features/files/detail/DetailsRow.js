import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../../components/AppText';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../context/ServicesContext';
import { useStore } from '../../../hooks/useStore';
import { selectUploadState } from '../../../store/selectors';
import { spacing } from '../../../theme';

/** Expands to the file's whole name, its type and, once it is backed up, its remote URL. */
export function DetailsRow({ attachment }) {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const isUploaded = useStore((state) => selectUploadState(state, attachment.id) === 'done');
  const [isExpanded, setIsExpanded] = useState(false);
  const subtype = attachment.mimeType.split('/').pop();

  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        leading={<IconCircle icon="information-circle-outline" />}
        title={t('files.detail.details')}
        endIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.details}>
          <Detail label={t('files.detail.name')} value={attachment.name} />
          <Detail label={t('files.detail.type')} value={subtype.toUpperCase()} />
          {isUploaded && (
            <Detail label={t('files.detail.address')} value={apiUrl + attachment.remoteUrl} />
          )}
        </View>
      )}
    </>
  );
}

function Detail({ label, value }) {
  return (
    <View>
      <Caption>{label}</Caption>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingBottom: spacing.lg },
});
