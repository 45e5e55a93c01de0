import { useTranslation } from 'react-i18next';

import { useUndoWrap } from '../../../common/times/useUndoWrap';
import { goBack } from '../../../components/layout/goBack';
import { TextButton } from '../../../components/TextButton';

/** Wrap takes one tap and opens the calculator, so an accidental one is undone here. */
export function UndoWrapButton({ day }) {
  const { t } = useTranslation();
  const undoWrap = useUndoWrap(day);

  async function undoAndLeave() {
    if (await undoWrap()) {
      goBack();
    }
  }

  return undoWrap && <TextButton label={t('payClock.actions.undoWrap')} onPress={undoAndLeave} />;
}
