import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showSubmitToast } from '../../../components/common/showSubmitToast';
import { askConfirmation, useDiscardGuard } from '../../../components/ui';
import { useSubmit } from '../../../hooks/useSubmit';
import type { StaffStackParamList } from '../../../navigation/types';
import { setFormError } from '../../../services/api/errorMessages';
import {
  buildCreateItemRequest,
  buildDeleteItemRequest,
  buildUpdateItemRequest,
} from '../../../services/api/schedule';
import type { ScheduleItemResponse } from '../../../services/api/schema';
import type { QueueRequest } from '../../../services/sync/queueEntry';
import { getDatePart } from '../../../utils/calendarDates';
import type { ScopeQuestion } from './components/ScopeSheet';
import {
  createItemSchema,
  toItemUpdate,
  getItemValues,
  getNewItemValues,
  type ItemFormValues,
  toItemFields,
} from './itemForm';

interface ItemEditor {
  form: UseFormReturn<ItemFormValues>;
  isSubmitting: boolean;
  saveItem: () => void;
  deleteItem: (item: ScheduleItemResponse) => Promise<void>;
  /** Set while a change to a series waits for the user to choose its scope. */
  scopeQuestion: ScopeQuestion | null;
  closeScopeQuestion: () => void;
}

export function useItemEditor(params: StaffStackParamList['ScheduleItemEdit']): ItemEditor {
  const { t } = useTranslation(['schedule', 'common']);
  const { submit, isSubmitting } = useSubmit();
  const [scopeQuestion, setScopeQuestion] = useState<ScopeQuestion | null>(null);
  const defaultValues = params.item ? getItemValues(params.item) : getNewItemValues(params.start);
  const form = useForm({ defaultValues, mode: 'onChange', resolver: zodResolver(createItemSchema()) });
  const closeScreen = useDiscardGuard(form.formState.isDirty && !isSubmitting);

  async function submitAndClose(request: QueueRequest, savedMessage?: string): Promise<void> {
    const result = await submit(request);
    if (result.status === 'refused') return setFormError(form, result.error);
    showSubmitToast(result, savedMessage);
    closeScreen();
  }

  async function saveValues(values: ItemFormValues): Promise<void> {
    const { item } = params;
    const fields = toItemFields(values);
    if (!item) {
      return submitAndClose(
        buildCreateItemRequest({ ...fields, repeatUntil: values.repeats ? values.repeatUntil : null }),
      );
    }
    const changes = toItemUpdate(toItemFields(defaultValues), fields);
    if (Object.keys(changes).length === 0) return closeScreen();
    if (item.seriesId === null) return submitAndClose(buildUpdateItemRequest(item, changes, 'this'));
    setScopeQuestion({
      action: 'save',
      date: getDatePart(item.start),
      onChoose: (scope) => void submitAndClose(buildUpdateItemRequest(item, changes, scope)),
    });
  }

  async function deleteItem(item: ScheduleItemResponse): Promise<void> {
    const onChoose: ScopeQuestion['onChoose'] = (scope) =>
      void submitAndClose(buildDeleteItemRequest(item, scope), t('editor.deleted'));
    if (item.seriesId !== null)
      return setScopeQuestion({ action: 'delete', date: getDatePart(item.start), onChoose });
    const isConfirmed = await askConfirmation({
      title: t('editor.deleteTitle', { title: item.title }),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (isConfirmed) onChoose('this');
  }

  return {
    form,
    isSubmitting: isSubmitting || form.formState.isSubmitting,
    saveItem: () => void form.handleSubmit(saveValues)(),
    deleteItem,
    scopeQuestion,
    closeScopeQuestion: () => setScopeQuestion(null),
  };
}
