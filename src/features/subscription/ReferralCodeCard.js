import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InverseCaption, KeyCard } from '../../components/KeyCard';
import { EqualRow } from '../../components/layout/EqualRow';
import { useToast } from '../../components/overlay/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme';

export function ReferralCodeCard({ code }) {
  const { t } = useTranslation();
  const { clipboard, sharing } = useServices();
  const showToast = useToast();
  const showFailure = () => showToast(t('subscription.referrals.shareFailed'), 'error');

  function copyCode() {
    clipboard.copyText(code).then(() => showToast(t('subscription.referrals.copied')), showFailure);
  }

  function shareCode() {
    sharing.shareText(t('subscription.referrals.invitation', { code })).catch(showFailure);
  }

  return (
    <KeyCard>
      <View style={styles.text}>
        <InverseCaption>{t('subscription.referrals.codeLabel')}</InverseCaption>
        <AppText
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          variant="keyAmount"
          color="inverseAccent"
          style={styles.code}
        >
          {code}
        </AppText>
        <AppText color="onSurfaceInverse">{t('subscription.referrals.reward')}</AppText>
      </View>
      <EqualRow>
        <Button
          variant="inverse"
          icon="copy-outline"
          label={t('subscription.referrals.copy')}
          onPress={copyCode}
        />
        <Button
          icon="share-outline"
          label={t('subscription.referrals.share')}
          onPress={shareCode}
        />
      </EqualRow>
    </KeyCard>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, marginBottom: spacing.xs },
  code: { letterSpacing: spacing.xs },
});
