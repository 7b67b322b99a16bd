import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormErrorBanner } from '../../../components/common/FormErrorBanner';
import { showSubmitToast } from '../../../components/common/showSubmitToast';
import { Button, Footer, ScrollContent } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { useSubmit } from '../../../hooks/useSubmit';
import { setFormError } from '../../../services/api/errorMessages';
import { buildSendMessageRequest } from '../../../services/api/messages';
import { colors, sizes, spacing } from '../../../styles/theme';
import { AudienceField } from './components/AudienceField';
import { DraftTextSection } from './components/DraftTextSection';
import { LivePreview } from './components/LivePreview';
import { PreviewSheet } from './components/PreviewSheet';
import { RecipientSummary } from './components/RecipientSummary';
import { toAudience, type Draft } from './draft';
import type { DraftForm } from './useDraftForm';

interface ComposeViewProps {
  draftForm: DraftForm;
  onSent: () => void;
}

export function ComposeView({ draftForm, onSent }: ComposeViewProps): ReactElement {
  const { t } = useTranslation('mail');
  const { isTablet } = useLayout();
  const { form, getMessageId, clearDraft } = draftForm;
  const { submit, isSubmitting } = useSubmit();
  const [validDraft, setValidDraft] = useState<Draft | null>(null);

  const openPreview = form.handleSubmit((draft) => setValidDraft(draft));

  async function sendDraft(draft: Draft): Promise<void> {
    const result = await submit(
      buildSendMessageRequest({ ...draft, id: getMessageId(), audience: toAudience(draft.audience) }),
    );
    setValidDraft(null);
    if (result.status === 'refused') return setFormError(form, result.error);
    showSubmitToast(
      result,
      t('queued', { count: result.status === 'saved' ? result.data?.recipientCount : 0 }),
    );
    clearDraft();
    onSent();
  }

  return (
    <FormProvider {...form}>
      <View style={styles.panes}>
        <ScrollContent maxWidth={sizes.formMaxWidth}>
          <FormErrorBanner control={form.control} />
          <AudienceField />
          <DraftTextSection onClear={clearDraft} />
        </ScrollContent>
        {isTablet && (
          <View style={styles.previewPane}>
            <LivePreview />
          </View>
        )}
      </View>
      <Footer>
        <View style={styles.footer}>
          <RecipientSummary />
          <Button label={t('preview')} trailingIcon="chevron-right" onPress={() => void openPreview()} />
        </View>
      </Footer>
      {validDraft && (
        <PreviewSheet
          draft={validDraft}
          isSending={isSubmitting}
          onSend={() => void sendDraft(validDraft)}
          onClose={() => setValidDraft(null)}
        />
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  previewPane: { width: '42%', borderLeftWidth: 1, borderLeftColor: colors.border },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
