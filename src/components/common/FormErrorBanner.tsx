import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Banner } from '../ui';

/** Shows the error that `setFormError` could not assign to a field. */
export function FormErrorBanner<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}
