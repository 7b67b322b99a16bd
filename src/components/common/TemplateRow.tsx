import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TemplateResponse } from '../../services/api/schema';
import { colors } from '../../styles/theme';
import { Badge, ListRow, Text } from '../ui';

interface TemplateRowProps {
  template: TemplateResponse;
  padded?: boolean;
  selected?: boolean;
  onPress: () => void;
}

export function TemplateRow({ template, ...rowProps }: TemplateRowProps): ReactElement {
  const { t } = useTranslation('templates');
  // The longest line says more about a template than its greeting does.
  const excerpt = template.body.split('\n').sort((a, b) => b.length - a.length)[0];
  return (
    <ListRow
      {...rowProps}
      title={template.title}
      subtitle={
        <Text variant="caption" color={colors.textSecondary} numberOfLines={1}>
          {excerpt}
        </Text>
      }
      trailing={template.inUse && <Badge label={t('inUse')} tone="success" icon="check" />}
    />
  );
}
