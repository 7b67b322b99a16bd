import type { UseFormReturn } from 'react-hook-form';

import { askConfirmation } from '../../../components/ui';
import { i18n } from '../../../i18n';
import { hasText, type Draft } from './draft';

/** Applies `changes` to the draft. Asks first if that would overwrite typed text. */
export async function replaceDraft(form: UseFormReturn<Draft>, changes: Partial<Draft>): Promise<void> {
  const isConfirmed =
    !hasText(form.getValues()) ||
    (await askConfirmation({
      title: i18n.t('replaceTitle', { ns: 'mail' }),
      message: i18n.t('replaceMessage', { ns: 'mail' }),
      confirmLabel: i18n.t('replace', { ns: 'mail' }),
      destructive: true,
    }));
  if (isConfirmed) form.reset({ ...form.getValues(), ...changes });
}
