import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ui';
import { buildDownloadRequest } from '../services/api/datasets';
import type { Dataset } from '../services/api/schema';
import { useDevice } from '../services/device/DeviceContext';
import { useDates } from './useDates';

interface CsvDownload {
  shareDownload: (path: string, fileName: string) => void;
  isDownloading: boolean;
}

/** Downloads a CSV file from the API and opens the share sheet. A failure is shown as a toast. */
export function useCsvDownload(): CsvDownload {
  const { t } = useTranslation('data');
  const { files } = useDevice();
  const [isDownloading, setIsDownloading] = useState(false);

  function shareDownload(path: string, fileName: string): void {
    setIsDownloading(true);
    files
      .shareCsvDownload({ fileName, ...buildDownloadRequest(path) })
      .catch(() => showToast({ message: t('downloadFailed'), tone: 'danger' }))
      .finally(() => setIsDownloading(false));
  }

  return { shareDownload, isDownloading };
}

export function useCsvExport(dataset: Dataset): { exportCsv: () => void; isExporting: boolean } {
  const { toDateKey } = useDates();
  const { shareDownload, isDownloading } = useCsvDownload();
  return {
    exportCsv: () => shareDownload(`/export/${dataset}`, `kitayo-${dataset}-${toDateKey(Date.now())}.csv`),
    isExporting: isDownloading,
  };
}
