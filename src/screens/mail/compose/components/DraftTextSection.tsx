import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showSubmitToast } from '../../../../components/common/showSubmitToast';
import { TemplatePickerSheet } from '../../../../components/common/TemplatePickerSheet';
import { TemplateRow } from '../../../../components/common/TemplateRow';
import { Banner, Button, Card, confirmDiscard, Field } from '../../../../components/ui';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTemplates } from '../../../../hooks/useTemplates';
import type { TemplateResponse } from '../../../../services/api/schema';
import { buildCreateTemplateRequest } from '../../../../services/api/templates';
import { MailTextFields } from '../../components/MailTextFields';
import { hasText, type Draft } from '../draft';
import { replaceDraft } from '../replaceDraft';

/** The draft's subject and body, with the ways to fill them from a template and to save them as one. */
export function DraftTextSection({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation('mail');
  const form = useFormContext<Draft>();
  const isPraise = useWatch({ control: form.control, name: 'kind' }) === 'praise';
  const isEmpty = !useWatch({ control: form.control, compute: hasText });
  const praiseTemplates = useTemplates().data?.filter(({ category }) => category === 'praise') ?? [];
  const { submit, isSubmitting } = useSubmit();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function applyTemplate({ category, title, body }: TemplateResponse): void {
    void replaceDraft(form, { kind: category === 'praise' ? 'praise' : 'broadcast', subject: title, body });
  }

  async function saveAsTemplate(): Promise<void> {
    if (!(await form.trigger(['subject', 'body'], { shouldFocus: true }))) return;
    const { kind, subject, body } = form.getValues();
    const result = await submit(buildCreateTemplateRequest({ category: kind, title: subject, body }));
    showSubmitToast(result, t('saved', { ns: 'templates' }));
  }

  async function confirmClear(): Promise<void> {
    if (await confirmDiscard()) onClear();
  }

  return (
    <>
      {isPraise && (
        <Banner
          icon="heart"
          message={t('praiseNotice')}
          action={{ label: t('clearPraise'), onPress: () => form.setValue('kind', 'broadcast') }}
        />
      )}
      {isPraise && isEmpty && praiseTemplates.length > 0 && (
        <Field label={t('praiseTemplates')}>
          <Card divided>
            {praiseTemplates.map((template) => (
              <TemplateRow key={template.id} template={template} onPress={() => applyTemplate(template)} />
            ))}
          </Card>
        </Field>
      )}
      <MailTextFields
        subjectAccessory={
          <Button
            variant="link"
            icon="file-alt"
            label={t('template')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {!isEmpty && (
        <View style={styles.actions}>
          <Button
            variant="link"
            label={t('saveAsTemplate')}
            loading={isSubmitting}
            onPress={() => void saveAsTemplate()}
          />
          <Button variant="dangerLink" label={t('clearDraft')} onPress={() => void confirmClear()} />
        </View>
      )}
      {isPickerOpen && (
        <TemplatePickerSheet
          categories={isPraise ? ['praise', 'broadcast'] : ['broadcast', 'praise']}
          onPick={applyTemplate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
