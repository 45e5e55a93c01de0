import { useState } from 'react';

import { GoalProgress } from './GoalProgress';
import { GoalPrompt } from './GoalPrompt';
import { GoalSheet } from './GoalSheet';
import { useGoalSummary } from './useGoalSummary';
import { useProAccess } from '../../../common/subscription/useProAccess';
import { Card } from '../../../components/Card';
import { useSave } from '../../../components/overlay/useSave';
import { useActions } from '../../../hooks/useActions';

/** The current month's goal. It stays readable without Pro. */
export function GoalCard() {
  const summary = useGoalSummary();
  const { saveRecord } = useActions();
  const { requirePro } = useProAccess();
  const saveChange = useSave();
  const [isEditing, setIsEditing] = useState(false);

  function saveTarget(targetCents) {
    return saveRecord('goals', { id: summary.month, targetCents });
  }

  function openEditor() {
    setIsEditing(requirePro());
  }

  function keepSuggestedTarget() {
    if (requirePro()) {
      saveChange(() => saveTarget(summary.suggestedTargetCents));
    }
  }

  return (
    <Card>
      {summary.progress ? (
        <GoalProgress summary={summary} onEdit={openEditor} />
      ) : (
        <GoalPrompt summary={summary} onEdit={openEditor} onKeep={keepSuggestedTarget} />
      )}
      {isEditing && (
        <GoalSheet summary={summary} onSave={saveTarget} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}
