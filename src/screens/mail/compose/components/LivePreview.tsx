import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollContent, SectionTitle, Skeleton } from '../../../../components/ui';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { hasText, type Draft } from '../draft';
import { usePreview } from '../usePreview';
import { PreviewContent } from './PreviewContent';

const PREVIEW_DELAY_MS = 300;

export function LivePreview(): ReactElement {
  const { t } = useTranslation('mail');
  const draft = useDebouncedValue(useWatch({ compute: (values: Draft) => values }), PREVIEW_DELAY_MS);
  const { data, isPending } = usePreview(draft);
  if (!hasText(draft))
    return <EmptyState icon="envelope-open-text" title={t('preview')} message={t('previewHint')} />;
  return (
    <ScrollContent>
      <SectionTitle muted title={t('preview')} />
      {isPending ? <Skeleton height={240} /> : <PreviewContent draft={draft} preview={data} />}
    </ScrollContent>
  );
}
