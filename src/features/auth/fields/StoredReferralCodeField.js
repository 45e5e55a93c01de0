import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReferralCodeField } from '../../../common/account/ReferralCodeField';
import { TextButton } from '../../../components/TextButton';
import { useClient } from '../../../hooks/useClient';
import { spacing } from '../../../theme';

/**
 * The `referralCode` of `form`. Its text is stored on the device, so that every sign-up screen and
 * identity provider sends it.
 * @param {{ isCollapsible?: boolean }} props Shows a link instead, until there is a code to show.
 */
export function StoredReferralCodeField({ form, isCollapsible = false }) {
  const { t } = useTranslation();
  const { auth } = useClient();
  const isFocused = useIsFocused();
  const [hasStoredCode, setHasStoredCode] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const { control, setValue } = form;

  useEffect(() => {
    if (isFocused) {
      auth.readReferralCode().then((referralCode) => {
        setValue('referralCode', referralCode);
        setHasStoredCode(referralCode !== '');
      });
    }
  }, [auth, isFocused, setValue]);

  if (isCollapsible && !isExpanded && !hasStoredCode) {
    return (
      <TextButton
        icon="gift-outline"
        label={t('auth.fields.referralCodePrompt')}
        style={styles.prompt}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <ReferralCodeField
      control={control}
      autoFocus={isExpanded}
      onChangeText={auth.saveReferralCode}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: -spacing.md },
});
