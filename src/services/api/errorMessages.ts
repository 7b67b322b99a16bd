import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';

import { i18n } from '../../i18n';
import { type ApiErrorCode, toApiError } from './errors';

/** Returns the user-facing text for any caught error. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(toApiError(error).code);
}

/** Returns the user-facing text for an error code; a code from a newer server gets the generic text. */
export function getErrorCodeMessage(code: string): string {
  const key = i18n.exists(code, { ns: 'errors' }) ? (code as ApiErrorCode) : 'unknown_error';
  return i18n.t(key, { ns: 'errors' });
}

/**
 * Shows `error` on the form field that the API named. If the form has no such field, the message is set on
 * `formState.errors.root`, which the form must display.
 */
export function setFormError<TValues extends FieldValues>(
  form: Pick<UseFormReturn<TValues>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const { code, field } = toApiError(error);
  const fieldError = { type: code, message: getErrorCodeMessage(code) };
  const value: unknown = field === null ? undefined : get(form.getValues(), field);
  if (value === undefined || Array.isArray(value)) form.setError('root', fieldError);
  else form.setError(field as Path<TValues>, fieldError, { shouldFocus: true });
}
