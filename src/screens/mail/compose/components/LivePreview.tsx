import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollContent, SectionTitle, Skeleton } from '../../../../components/ui';
import { hasText, type Draft } from '../draft';
import { usePreview } from '../usePreview';
import { PreviewContent } from './PreviewContent';

export function LivePreview({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('mail');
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
