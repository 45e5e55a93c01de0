import { createContext, use, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from './Sheet';

const ConfirmContext = createContext(null);

/**
 * Returns a function that asks a question in a sheet and resolves with the answer. The default
 * `Button` variants are those of a destructive action.
 * @returns {(question: { title: string, message: string, confirmLabel: string, cancelLabel?: string,
 *   confirmVariant?: string, cancelVariant?: string }) => Promise<boolean>}
 */
export function useConfirm() {
  return use(ConfirmContext);
}

export function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);

  function requestConfirmation(question) {
    return new Promise((resolve) => setRequest({ ...question, resolve }));
  }

  function answerRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Sheet title={request.title} onClose={() => answerRequest(false)}>
          <AppText color="onSurfaceVariant">{request.message}</AppText>
          <Button
            variant={request.confirmVariant ?? 'danger'}
            label={request.confirmLabel}
            onPress={() => answerRequest(true)}
          />
          <Button
            variant={request.cancelVariant ?? 'secondary'}
            label={request.cancelLabel ?? t('common.cancel')}
            onPress={() => answerRequest(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
