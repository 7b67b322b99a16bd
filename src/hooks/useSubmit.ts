import { useCallback, useEffect, useRef, useState } from 'react';

import { submitRequest, type SubmitResult } from '../services/sync/queue';
import type { QueueRequest } from '../services/sync/queueEntry';

interface Submitter {
  submit: <TResponse>(request: QueueRequest<TResponse>) => Promise<SubmitResult<TResponse>>;
  isSubmitting: boolean;
}

/**
 * The write path of every form. `submit` stores the request in the offline queue and never rejects. It resolves as:
 *
 * - `saved`: the server accepted it. `data` is the response body, and the request's topics are being refetched.
 *   `data` is undefined for a duplicate tap and for a delete of a row that was already gone.
 * - `waiting`: the server is unreachable or took over 15 seconds. The request is sent later, and a later refusal
 *   goes to the staff list. Close the form and say that the edit is waiting.
 * - `refused`: nothing was saved or queued. Keep the form open and show `error`.
 *
 * @example
 * const result = await submit(buildCreateStudentRequest(values));
 * if (result.status === 'refused') return setFormError(form, result.error);
 * showSubmitToast(result, t('saved'));
 * navigation.goBack();
 */
export function useSubmit(): Submitter {
  const [pendingCount, setPendingCount] = useState(0);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const submit = useCallback(async <TResponse>(request: QueueRequest<TResponse>) => {
    setPendingCount((count) => count + 1);
    const result = await submitRequest(request, () => isMounted.current);
    setPendingCount((count) => count - 1);
    return result;
  }, []);

  return { submit, isSubmitting: pendingCount > 0 };
}
