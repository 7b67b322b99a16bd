import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTemplates } from '../../hooks/useTemplates';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { TemplateCategory, TemplateResponse } from '../../services/api/schema';
import { Card, EmptyState, ErrorState, Section, Sheet, SkeletonList } from '../ui';
import { TemplateRow } from './TemplateRow';

interface TemplatePickerSheetProps {
  /** Listed in this order. */
  categories: TemplateCategory[];
  onPick: (template: TemplateResponse) => void;
  onClose: () => void;
}

export function TemplatePickerSheet({ categories, onPick, onClose }: TemplatePickerSheetProps): ReactElement {
  const { t } = useTranslation('templates');
  const { data, error, refetch } = useTemplates();

  function renderCategory(category: TemplateCategory): ReactElement {
    const templates = (data ?? []).filter((template) => template.category === category);
    return (
      <Section key={category} muted title={t(`categories.${category}`)}>
        <Card divided>
          {templates.length === 0 && <EmptyState compact icon="file-alt" title={t('emptyCategory')} />}
          {templates.map((template) => (
            <TemplateRow
              key={template.id}
              template={template}
              onPress={() => {
                onClose();
                onPick(template);
              }}
            />
          ))}
        </Card>
      </Section>
    );
  }

  return (
    <Sheet title={t('pick')} onClose={onClose}>
      {data && categories.map(renderCategory)}
      {!data && !error && <SkeletonList rowCount={4} />}
      {!data && error && (
        <ErrorState compact message={getErrorMessage(error)} onRetry={() => void refetch()} />
      )}
    </Sheet>
  );
}
