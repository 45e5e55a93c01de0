import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SetupFields, useSetupForm } from './setup/SetupFields';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { AvailableWidthContext } from '../../components/layout/useBreakpoints';
import { useSave } from '../../components/overlay/useSave';
import { Touchable } from '../../components/Touchable';
import { useStore } from '../../hooks/useStore';
import { selectProfile } from '../../store/selectors';
import { sizes, spacing } from '../../theme';

/** Asks for the defaults of new shoots, until the actor answers or dismisses it on any device. */
export function SetupCard() {
  const { t } = useTranslation();
  const saveChange = useSave();
  const { isSetupDismissed } = useStore(selectProfile);
  const { form, saveAnswers } = useSetupForm();
  const { width: windowWidth } = useWindowDimensions();
  const availableWidth = use(AvailableWidthContext) ?? windowWidth;

  function submitAnswers(answers) {
    return saveChange(() => saveAnswers(answers), t('editor.setup.saved'));
  }

  if (isSetupDismissed) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="sectionTitle" style={styles.title}>
          {t('editor.setup.title')}
        </AppText>
        <Touchable
          aria-label={t('editor.setup.dismiss')}
          onPress={() => saveChange(() => saveAnswers({}))}
          style={styles.dismissButton}
        >
          <Icon name="close" color="onSurfaceVariant" />
        </Touchable>
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('editor.setup.message')}
      </AppText>
      {/* A smaller width reduces the padding of the chips, so four roles fit in the card. */}
      <AvailableWidthContext value={availableWidth - spacing.lg}>
        <SetupFields control={form.control} />
      </AvailableWidthContext>
      <Button
        variant="secondary"
        label={t('common.save')}
        onPress={form.handleSubmit(submitAnswers)}
        style={styles.saveButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.lg },
  title: { flex: 1 },
  dismissButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    margin: -spacing.md,
  },
  saveButton: { marginTop: spacing.xs },
});
