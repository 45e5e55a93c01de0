import { useTranslation } from 'react-i18next';

import { goBack } from '../../../components/layout/goBack';
import { TextButton } from '../../../components/TextButton';
import { clearWrap } from '../../../domain/clock/clockTransitions';
import { useClockTransition } from '../../clock/useClockTransition';
import { useWrapPhase } from '../../clock/useWrapPhase';

/** Wrap takes one tap and opens the calculator, so an accidental one is undone here. */
export function UndoWrapButton({ row }) {
  const { t } = useTranslation();
  const { canUndo } = useWrapPhase(row);
  const runTransition = useClockTransition(row.shoot);

  async function undoWrap() {
    if (await runTransition(clearWrap)) {
      goBack();
    }
  }

  return canUndo && <TextButton label={t('payClock.actions.undoWrap')} onPress={undoWrap} />;
}
