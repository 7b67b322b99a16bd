import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListRow, SwitchRow } from '../../../components/ui';
import type { Dataset, ImportOptions, ImportResult } from '../../../services/api/schema';
import { assignField } from '../columnAssignment';
import { ColumnList } from './ColumnList';
import { ImportCounts } from './ImportCounts';
import { RowErrorList } from './RowErrorList';
import { TruncatedList } from './TruncatedList';

interface ImportPreviewProps {
  dataset: Dataset;
  preview: ImportResult;
  options: ImportOptions;
  disabled: boolean;
  onChangeOptions: (options: ImportOptions) => void;
}

export function ImportPreview({
  dataset,
  preview,
  options,
  disabled,
  onChangeOptions,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation(['csvImport', 'csvFields']);
  // The operator's choices show at once, while the dry run for them is still in progress.
  const { columnFields, confirmedRenameRows = [] } = options;
  const columns = preview.columns.map((column, index) =>
    columnFields ? { ...column, field: columnFields[index] ?? null } : column,
  );
  const missingLabels = preview.missingFields.map((field) => t(`csvFields:${field}.label`));

  function confirmRename(row: number, isConfirmed: boolean): void {
    const otherRows = confirmedRenameRows.filter((confirmedRow) => confirmedRow !== row);
    onChangeOptions({ columnFields, confirmedRenameRows: isConfirmed ? [...otherRows, row] : otherRows });
  }

  return (
    <>
      {missingLabels.length > 0 ? (
        <Banner
          tone="warning"
          icon="hand-pointer"
          message={t('missingFields', { fields: missingLabels.join(t('fieldSeparator')) })}
        />
      ) : (
        <ImportCounts result={preview} />
      )}
      {preview.rowCount === 0 && <Banner tone="warning" message={t('noRows')} />}
      <ColumnList
        columns={columns}
        assignableFields={preview.assignableFields}
        disabled={disabled}
        // Other columns can mean other names, so confirmed renames are asked again.
        onAssign={(index, field) => onChangeOptions({ columnFields: assignField(columns, index, field) })}
      />
      <TruncatedList
        title={t('renamesTitle')}
        hint={t('renamesHint')}
        items={preview.renames}
        getKey={(rename) => rename.row}
        renderItem={({ row, studentNo, storedName, name }) => (
          <SwitchRow
            label={t('rename', { storedName, name })}
            hint={t('renameHint', { row, studentNo })}
            value={confirmedRenameRows.includes(row)}
            disabled={disabled}
            onChange={(isConfirmed) => confirmRename(row, isConfirmed)}
          />
        )}
      />
      <RowErrorList title={t('errorsTitle')} dataset={dataset} result={preview} />
      <TruncatedList
        title={t('mergesTitle')}
        hint={t('mergesHint')}
        items={preview.merges}
        getKey={(merge) => merge.name}
        renderItem={({ name, rows }) => (
          <ListRow title={name} subtitle={t('mergeRows', { rows: rows.join(t('fieldSeparator')) })} />
        )}
      />
    </>
  );
}
