import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId, useState } from 'react';

import { importDataset, MAX_IMPORT_BYTES } from '../../services/api/datasets';
import { ApiError } from '../../services/api/errors';
import type { Dataset, ImportOptions, ImportResult } from '../../services/api/schema';
import type { PickedFile } from '../../services/device/types';
import { refreshDataset } from './datasets';

interface FileImportState {
  options: ImportOptions;
  setOptions: (options: ImportOptions) => void;
  preview: UseQueryResult<ImportResult>;
  commit: UseMutationResult<ImportResult, Error, void>;
  /** The fraction of the file that the commit has uploaded. */
  uploadProgress: number;
}

/** Previews `file` with a dry run whenever the options change, and commits it with the same options. */
export function useFileImport(dataset: Dataset, file: PickedFile): FileImportState {
  const fileId = useId();
  const [options, setOptions] = useState<ImportOptions>({});
  const [uploadProgress, setUploadProgress] = useState(0);

  const preview = useQuery({
    queryKey: ['importPreview', fileId, options],
    queryFn: ({ signal }) => {
      if ((file.size ?? 0) > MAX_IMPORT_BYTES) throw new ApiError('request_too_large');
      return importDataset({ dataset, file, options, dryRun: true, signal });
    },
    placeholderData: keepPreviousData,
    // Each fetch uploads the file, so an invalidation of all queries must not repeat it.
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
  const commit = useMutation({
    mutationFn: () => {
      setUploadProgress(0);
      return importDataset({ dataset, file, options, dryRun: false, onUploadProgress: setUploadProgress });
    },
    onSuccess: () => refreshDataset(dataset),
  });

  return { options, setOptions, preview, commit, uploadProgress };
}
