import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme';
import { useOpenLink } from '../navigation/useOpenLink';

/** Links to the operator's privacy policy and terms of use. `children` follow in the same row. */
export function LegalLinks({ style, children }) {
  const { t } = useTranslation();
  const { legalUrls } = useServices();
  const openLink = useOpenLink();
  return (
    <View style={[styles.row, style]}>
      {Object.entries(legalUrls).map(([name, url]) => (
        <TextButton
          key={name}
          role="link"
          variant="caption"
          color="onSurfaceVariant"
          label={t(`common.legal.${name}`)}
          onPress={() => openLink(url)}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
});
