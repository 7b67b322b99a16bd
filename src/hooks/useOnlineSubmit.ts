import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { setFormError } from '../services/api/errorMessages';

/**
 * Returns the submit handler of a form whose request is never queued, such as a sign-in. The handler validates,
 * runs `send` unless a call is in progress, and shows a failure on the form.
 */
export function useOnlineSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => Promise<void>,
): () => void {
  const isSending = useRef(false);
  return () => {
    if (isSending.current) return;
    isSending.current = true;
    void form
      .handleSubmit((values) => send(values).catch((error: unknown) => setFormError(form, error)))()
      .finally(() => {
        isSending.current = false;
      });
  };
}
