import { useEffect, useRef, useState } from 'react';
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

  const download = useRef<AbortController>(null);
  // The share sheet gives access to the file, so it must not open after the app was locked.
  useEffect(() => () => download.current?.abort(), []);

  function shareDownload(path: string, fileName: string): void {
    download.current = new AbortController();
    const { signal } = download.current;
    setIsDownloading(true);
    files
      .shareCsvDownload({ fileName, signal, ...buildDownloadRequest(path) })
      .catch(() => {
        if (!signal.aborted) showToast({ message: t('downloadFailed'), tone: 'danger' });
      })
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
