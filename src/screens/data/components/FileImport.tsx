import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, FormScreen, SkeletonList } from '../../../components/ui';
import type { Dataset } from '../../../services/api/schema';
import type { PickedFile } from '../../../services/device/types';
import { useFileImport } from '../useFileImport';
import { CommitFooter } from './CommitFooter';
import { FileCard } from './FileCard';
import { ImportCounts } from './ImportCounts';
import { ImportPreview } from './ImportPreview';
import { PreviewError } from './PreviewError';
import { RowErrorList } from './RowErrorList';

interface FileImportProps {
  dataset: Dataset;
  file: PickedFile;
  onPickFile: () => void;
  onDone: () => void;
}

/** The import screen from the choice of a file to the result. */
export function FileImport({ dataset, file, onPickFile, onDone }: FileImportProps): ReactElement {
  const { t } = useTranslation(['csvImport', 'data', 'common']);
  const { options, setOptions, preview, commit, uploadProgress } = useFileImport(dataset, file);
  const title = t(`data:${dataset}.import`);

  if (commit.isSuccess) {
    return (
      <FormScreen title={title} footer={<Button label={t('common:done')} onPress={onDone} />}>
        <Card>
          <EmptyState compact icon="check" tone="success" title={t('done')} message={file.name} />
        </Card>
        <ImportCounts result={commit.data} />
        <RowErrorList title={t('skippedTitle')} dataset={dataset} result={commit.data} />
      </FormScreen>
    );
  }

  const footer = preview.data && (
    <CommitFooter
      preview={preview.data}
      isPreviewStale={preview.isFetching}
      isCommitting={commit.isPending}
      uploadProgress={uploadProgress}
      error={commit.error}
      onCommit={() => commit.mutate()}
    />
  );
  return (
    <FormScreen title={title} footer={footer}>
      <FileCard
        name={file.name}
        preview={preview.data}
        isChecking={preview.isFetching}
        disabled={commit.isPending}
        onChange={onPickFile}
      />
      {preview.isPending && <SkeletonList rowCount={5} />}
      {preview.isError && (
        <PreviewError error={preview.error} onRetry={() => void preview.refetch()} onPickFile={onPickFile} />
      )}
      {preview.data && (
        <ImportPreview
          dataset={dataset}
          preview={preview.data}
          options={options}
          disabled={commit.isPending}
          onChangeOptions={setOptions}
        />
      )}
    </FormScreen>
  );
}
