import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { findFieldError } from './authErrors';
import { ApiError } from '../../api/ApiError';

function buildFailure(error, retryRequest) {
  return { error, failedAt: Date.now(), retryRequest };
}

/**
 * Runs one account request at a time. A rejected value becomes an error on its field in `form`; any
 * other error becomes `failure`, which `FailureBanner` shows.
 * @param {import('react-hook-form').UseFormReturn} [form]
 * @returns {{ pendingName: ?string, failure: ?object,
 *   sendRequest: (name: string, operation: () => Promise<unknown>) => Promise<void> }} `pendingName`
 *   is the running request's `name`, so that only its own button shows progress.
 */
export function useAuthRequest(form) {
  const [pendingName, setPendingName] = useState(null);
  const [failure, setFailure] = useState(null);
  const isPendingRef = useRef(false);

  function showError(error, retryRequest) {
    if (!(error instanceof ApiError)) {
      console.error(error);
    }
    const fieldError = findFieldError(error);
    if (fieldError && form?.getValues(fieldError.name) !== undefined) {
      form.setError(fieldError.name, { message: fieldError.message }, { shouldFocus: true });
    } else {
      Keyboard.dismiss();
      setFailure(buildFailure(error, retryRequest));
    }
  }

  async function sendRequest(name, operation) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setPendingName(name);
    setFailure(null);
    await operation().catch((error) => showError(error, () => sendRequest(name, operation)));
    isPendingRef.current = false;
    setPendingName(null);
  }

  return { pendingName, failure, sendRequest };
}
