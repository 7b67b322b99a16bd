import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { CACHE_KEY_PREFIX, createStoredValue, logStorageError } from '../../../services/storage/storedValue';
import { createSendableDraftSchema, draftSchema, EMPTY_DRAFT, type Draft } from './draft';

const storedDraft = createStoredValue(
  `${CACHE_KEY_PREFIX}mailDraft`,
  z.object({ messageId: z.string(), draft: draftSchema }),
);

export interface DraftForm {
  form: UseFormReturn<Draft>;
  isLoaded: boolean;
  /** Changes with every edit, and only then: sending one draft twice creates one message, even after a restart. */
  getMessageId: () => string;
  clearDraft: () => void;
}

/** Returns the compose form, whose values are stored on the device as they change. */
export function useDraftForm(): DraftForm {
  const form = useForm<Draft>({
    defaultValues: EMPTY_DRAFT,
    resolver: zodResolver(createSendableDraftSchema()),
  });
  const messageId = useRef('');
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void storedDraft
      .load()
      .catch(logStorageError)
      .then((stored) => {
        form.reset(stored?.draft ?? EMPTY_DRAFT);
        messageId.current = stored?.messageId ?? randomUUID();
        setIsLoaded(true);
      });
  }, [form]);

  useEffect(() => {
    if (!isLoaded) return;
    let previousJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        if (json === previousJson) return;
        previousJson = json;
        messageId.current = randomUUID();
        storedDraft.save({ messageId: messageId.current, draft: values }).catch(logStorageError);
      },
    });
  }, [form, isLoaded]);

  function clearDraft(): void {
    form.reset(EMPTY_DRAFT);
    // The subscription has ended if the app was locked while the message was being sent.
    storedDraft.clear().catch(logStorageError);
  }

  return { form, isLoaded, getMessageId: () => messageId.current, clearDraft };
}
