import { useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormErrorBanner } from '../../../components/common/FormErrorBanner';
import { TemplatePickerSheet } from '../../../components/common/TemplatePickerSheet';
import { Banner, Button, Card, FormScreen, FormTextField, SwitchRow } from '../../../components/ui';
import type { StaffScreenProps } from '../../../navigation/types';
import type { TemplateResponse } from '../../../services/api/schema';
import { CategoryField } from './components/CategoryField';
import { RepeatFields } from './components/RepeatFields';
import { ScopeSheet } from './components/ScopeSheet';
import { TimeFields } from './components/TimeFields';
import { useItemEditor } from './useItemEditor';

export function ScheduleItemEditScreen(): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { params } = useRoute<StaffScreenProps<'ScheduleItemEdit'>['route']>();
  const { form, isSubmitting, saveItem, deleteItem, scopeQuestion, closeScopeQuestion } =
    useItemEditor(params);
  const [isTemplatePickerOpen, setIsTemplatePickerOpen] = useState(false);
  const { control } = form;
  const { item } = params;

  /** Keeps what the user has typed: the template fills an empty title and is appended to the notes. */
  function insertTemplate(template: TemplateResponse): void {
    const { title, notes } = form.getValues();
    const options = { shouldDirty: true, shouldValidate: true };
    if (title.trim() === '') form.setValue('title', template.title, options);
    form.setValue('notes', [notes.trimEnd(), template.body].filter(Boolean).join('\n'), options);
  }

  const templateButton = (
    <Button
      variant="link"
      size="small"
      icon="file-alt"
      label={t('editor.insertTemplate')}
      onPress={() => setIsTemplatePickerOpen(true)}
    />
  );
  const footer = (
    <>
      <FormErrorBanner control={control} />
      <Button label={t('common:save')} loading={isSubmitting} onPress={saveItem} />
    </>
  );
  return (
    <FormScreen title={t(item ? 'editor.editTitle' : 'add')} footer={footer}>
      {item?.seriesId && <Banner tone="primary" icon="sync-alt" message={t('editor.seriesNotice')} />}
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        labelAccessory={templateButton}
        placeholder={t('editor.titlePlaceholder')}
        returnKeyType="done"
      />
      <Card divided>
        <TimeFields form={form} />
        {!item && <RepeatFields control={control} />}
        <Controller
          control={control}
          name="closed"
          render={({ field }) => (
            <SwitchRow
              label={t('editor.closed')}
              hint={t('editor.closedHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <CategoryField control={control} />
      <FormTextField
        control={control}
        name="notes"
        label={t('editor.notes')}
        hint={t('editor.notesHint')}
        multiline
      />
      {item && (
        <Button
          variant="dangerOutline"
          icon="trash-alt"
          label={t('editor.delete')}
          disabled={isSubmitting}
          onPress={() => void deleteItem(item)}
        />
      )}
      {isTemplatePickerOpen && (
        <TemplatePickerSheet
          categories={['schedule']}
          onPick={insertTemplate}
          onClose={() => setIsTemplatePickerOpen(false)}
        />
      )}
      {scopeQuestion && <ScopeSheet {...scopeQuestion} onClose={closeScopeQuestion} />}
    </FormScreen>
  );
}
