import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { zRoleType, zUnionStatus } from '../../api/schemas';
import { useRecordForm } from '../../common/forms/useRecordForm';
import { StateField } from '../../common/states/StateField';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipField } from '../../components/form/ChipField';
import { FormSheet } from '../../components/form/FormSheet';
import { Icon } from '../../components/Icon';
import { AvailableWidthContext } from '../../components/layout/useBreakpoints';
import { useSave } from '../../components/overlay/useSave';
import { Touchable } from '../../components/Touchable';
import { useStore } from '../../hooks/useStore';
import { translateOptions } from '../../i18n/translateOptions';
import { selectProfile } from '../../store/selectors';
import { sizes, spacing } from '../../theme';

/** Returns the `form` of `SetupFields`, and `saveAnswers`, which also hides the card on Home. */
function useSetupForm() {
  const { form, saveEdit } = useRecordForm('profiles', useStore(selectProfile), {
    getValues: ({ defaultRoleType, unionStatus, workState }) => ({
      defaultRoleType,
      unionStatus,
      workState,
    }),
  });
  const saveAnswers = (answers) => saveEdit({ ...answers, isSetupDismissed: true });
  return { form, saveAnswers };
}

function SetupFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <ChipField
        control={control}
        name="defaultRoleType"
        label={t('editor.role')}
        options={translateOptions('common.roles', zRoleType.options)}
      />
      <ChipField
        control={control}
        name="unionStatus"
        label={t('editor.setup.union')}
        options={translateOptions('common.contracts', zUnionStatus.options)}
      />
      <StateField control={control} name="workState" label={t('editor.setup.state')} />
    </>
  );
}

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
      <Caption>{t('editor.setup.message')}</Caption>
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

export function SetupSheet({ onClose }) {
  const { t } = useTranslation();
  const { form, saveAnswers } = useSetupForm();
  return (
    <FormSheet
      title={t('editor.setup.title')}
      subtitle={t('editor.setup.message')}
      form={form}
      onSave={saveAnswers}
      onClose={onClose}
    >
      <SetupFields control={form.control} />
    </FormSheet>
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
