import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TWO_COLUMN_MAX_WIDTH } from '../../components/common/TwoColumns';
import { Screen, showToast } from '../../components/ui';
import type { StaffScreenProps } from '../../navigation/types';
import { useDevice } from '../../services/device/DeviceContext';
import type { PickedFile } from '../../services/device/types';
import { FileImport } from './components/FileImport';
import { ImportGuide } from './components/ImportGuide';

export function ImportScreen({ navigation, route }: StaffScreenProps<'Import'>): ReactElement {
  const { dataset } = route.params;
  const { t } = useTranslation(['csvImport', 'data']);
  const { files } = useDevice();
  const [selection, setSelection] = useState<{ file: PickedFile; index: number } | null>(null);

  async function pickFile(): Promise<void> {
    try {
      const file = await files.pickCsvFile();
      if (file) setSelection((previous) => ({ file, index: (previous?.index ?? 0) + 1 }));
    } catch {
      showToast({ message: t('pickFailed'), tone: 'danger' });
    }
  }

  if (selection) {
    return (
      <FileImport
        // The column choices and confirmed renames belong to one file.
        key={selection.index}
        dataset={dataset}
        file={selection.file}
        onPickFile={() => void pickFile()}
        onDone={() => navigation.goBack()}
      />
    );
  }
  return (
    <Screen title={t(`data:${dataset}.import`)} scroll maxWidth={TWO_COLUMN_MAX_WIDTH}>
      <ImportGuide dataset={dataset} onPickFile={() => void pickFile()} />
    </Screen>
  );
}
