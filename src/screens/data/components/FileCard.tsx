import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, Card, ListRow } from '../../../components/ui';
import type { ImportResult } from '../../../services/api/schema';

interface FileCardProps {
  name: string;
  preview: ImportResult | undefined;
  isChecking: boolean;
  disabled: boolean;
  onChange: () => void;
}

export function FileCard({ name, preview, isChecking, disabled, onChange }: FileCardProps): ReactElement {
  const { t } = useTranslation(['csvImport', 'common']);
  const summary = preview && t('fileSummary', { count: preview.rowCount, encoding: preview.encoding });
  return (
    <Card divided>
      <ListRow
        title={name}
        subtitle={isChecking ? t('checking') : summary}
        leading={<Avatar icon="file-csv" tone="success" />}
        trailing={<Button variant="link" label={t('common:change')} disabled={disabled} onPress={onChange} />}
      />
    </Card>
  );
}
