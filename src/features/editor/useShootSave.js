import { useState } from 'react';

import { selectShootCount } from './editorSelectors';
import { RenameSheet } from './RenameSheet';
import { useEditorSave } from '../../components/form/useEditorSave';
import { normalizeText } from '../../domain/text';
import { useStore } from '../../hooks/useStore';

/**
 * Saves the fields of a `ShootEditor`. A new title for a production with other shoots is first
 * confirmed in `renameSheet`, which the caller renders.
 */
export function useShootSave({ shoot, initialProduction, hasChanges, onSave, onSaved }) {
  const productions = useStore((state) => state.productions);
  const shootCount = useStore((state) => selectShootCount(state, shoot.productionId));
  const { isSaved, saveAndLeave } = useEditorSave({ hasChanges, onSaved });
  const [renamedFields, setRenamedFields] = useState(null);

  // Typing "night desk" selects the production "Night Desk" and must not rename it.
  function restoreSavedTitle(production) {
    const isReused = production.id !== initialProduction.id && production.id in productions;
    return isReused ? { ...production, title: productions[production.id].title } : production;
  }

  function saveFields(fields, options) {
    const production = restoreSavedTitle(fields.production);
    return saveAndLeave(() => onSave({ ...fields, production }, options));
  }

  function submitFields(fields) {
    const changesSharedTitle =
      shootCount > 1 &&
      normalizeText(fields.production.title) !== normalizeText(initialProduction.title);
    return changesSharedTitle ? setRenamedFields(fields) : saveFields(fields);
  }

  const renameSheet = renamedFields && (
    <RenameSheet
      savedTitle={initialProduction.title}
      newTitle={renamedFields.production.title}
      shootCount={shootCount}
      onSelect={(options) => saveFields(renamedFields, options)}
      onClose={() => setRenamedFields(null)}
    />
  );
  return { isSaved, submitFields, renameSheet };
}
